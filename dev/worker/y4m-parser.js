const FRAME_MARKER_SIZE = 'FRAME\n'.length

/** Splits a YUV4MPEG2 stream into I420 frames. Its header line must arrive within one chunk. */
export class Y4mParser {
    constructor(onFrame) {
        this.onFrame = onFrame
        this.size = null
        this.frameBytes = null
        this.filledLength = 0
    }

    push(chunk) {
        let bytes = this.size ? chunk : this.parseHeader(chunk)
        while (bytes.length > 0) {
            this.frameBytes ??= new Uint8Array(FRAME_MARKER_SIZE + 1.5 * this.size.width * this.size.height)
            const head = bytes.subarray(0, this.frameBytes.length - this.filledLength)
            this.frameBytes.set(head, this.filledLength)
            this.filledLength += head.length
            bytes = bytes.subarray(head.length)
            if (this.filledLength < this.frameBytes.length) return

            this.onFrame({ ...this.size, pixels: this.frameBytes.subarray(FRAME_MARKER_SIZE) })
            this.frameBytes = null
            this.filledLength = 0
        }
    }

    /** Returns the bytes after the header. */
    parseHeader(chunk) {
        const headerLength = chunk.indexOf(0x0a) + 1
        const [, width, height] = /W(\d+) H(\d+)/.exec(new TextDecoder().decode(chunk.slice(0, headerLength)))
        this.size = { width: Number(width), height: Number(height) }
        return chunk.subarray(headerLength)
    }
}
