import { concatenateBytes } from '../common/bytes.js'
import { PACKET_SIZE, SYNC_BYTE } from './packet.js'

// A lone 0x47 is common in payloads, so sync needs five in a row at packet spacing (ISO/IEC 13818-1, annex G.1).
const SYNC_SEARCH_SPAN = 4 * PACKET_SIZE

function isSyncOffset(bytes, offset) {
    for (let distance = 0; distance <= SYNC_SEARCH_SPAN; distance += PACKET_SIZE) {
        if (bytes[offset + distance] !== SYNC_BYTE) return false
    }
    return true
}

// Hot path. The constants are copied because Metro compiles each use of an import to a getter call.
function findRunEnd(bytes, startOffset) {
    const packetSize = PACKET_SIZE
    const syncByte = SYNC_BYTE
    const lastPacketOffset = bytes.length - packetSize
    let offset = startOffset
    while (offset <= lastPacketOffset && bytes[offset] === syncByte) offset += packetSize
    return offset
}

/** Turns chunks of any size into runs of whole packets, reported as `onPackets(bytes, startOffset, endOffset)`. */
export class PacketAligner {
    constructor(onPackets) {
        this.onPackets = onPackets
        this.partialPacket = new Uint8Array(PACKET_SIZE)
        this.syncLossCount = 0
        this.reset()
    }

    reset() {
        this.isSynchronized = false
        this.partialLength = 0
        this.unsynchronizedBytes = new Uint8Array(0)
    }

    push(chunk) {
        let remainingBytes = chunk
        while (remainingBytes !== null) {
            remainingBytes = this.isSynchronized ? this.emitPackets(remainingBytes) : this.findSync(remainingBytes)
        }
    }

    /** Returns the bytes from the first packet boundary on, or null if more input is needed. */
    findSync(chunk) {
        const bytes = this.unsynchronizedBytes.length > 0 ? concatenateBytes([this.unsynchronizedBytes, chunk]) : chunk
        for (let offset = 0; offset + SYNC_SEARCH_SPAN < bytes.length; offset++) {
            if (isSyncOffset(bytes, offset)) {
                this.reset()
                this.isSynchronized = true
                return bytes.subarray(offset)
            }
        }
        this.unsynchronizedBytes = new Uint8Array(bytes.subarray(-SYNC_SEARCH_SPAN))
        return null
    }

    /** Returns the bytes after a loss of sync, or null if the whole chunk was consumed. */
    emitPackets(chunk) {
        const startOffset = this.partialLength > 0 ? this.fillPartialPacket(chunk) : 0
        const endOffset = findRunEnd(chunk, startOffset)
        if (endOffset > startOffset) this.onPackets(chunk, startOffset, endOffset)
        if (endOffset === chunk.length) return null

        const remainingBytes = chunk.subarray(endOffset)
        if (remainingBytes[0] !== SYNC_BYTE) {
            this.isSynchronized = false
            this.syncLossCount++
            return remainingBytes
        }
        this.partialPacket.set(remainingBytes)
        this.partialLength = remainingBytes.length
        return null
    }

    /** Returns the number of bytes consumed from `chunk`. */
    fillPartialPacket(chunk) {
        const head = chunk.subarray(0, PACKET_SIZE - this.partialLength)
        this.partialPacket.set(head, this.partialLength)
        this.partialLength = (this.partialLength + head.length) % PACKET_SIZE
        if (this.partialLength === 0) this.onPackets(this.partialPacket, 0, PACKET_SIZE)
        return head.length
    }
}
