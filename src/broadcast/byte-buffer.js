/** A reusable byte array that grows as needed. Its content is the first `length` of `bytes`. */
export class ByteBuffer {
    constructor() {
        this.bytes = new Uint8Array(0)
        this.length = 0
    }

    append(chunk) {
        const newLength = this.length + chunk.length
        if (newLength > this.bytes.length) {
            const largerBytes = new Uint8Array(2 * newLength)
            largerBytes.set(this.bytes)
            this.bytes = largerBytes
        }
        this.bytes.set(chunk, this.length)
        this.length = newLength
    }

    dropFirst(byteCount) {
        this.bytes.set(this.bytes.subarray(byteCount, this.length))
        this.length -= byteCount
    }
}
