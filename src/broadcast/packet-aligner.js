import { ByteBuffer } from './byte-buffer.js'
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
function findRunEnd(bytes, startOffset, endOffset) {
    const packetSize = PACKET_SIZE
    const syncByte = SYNC_BYTE
    const lastPacketOffset = endOffset - packetSize
    let offset = startOffset
    while (offset <= lastPacketOffset && bytes[offset] === syncByte) offset += packetSize
    return offset
}

/**
 * Turns chunks of any size into runs of whole packets, reported as `onPackets(bytes, startOffset, endOffset)`.
 * `bytes` is valid only during the call.
 */
export class PacketAligner {
    constructor(onPackets) {
        this.onPackets = onPackets
        this.buffer = new ByteBuffer()
        this.isSynchronized = false
        this.syncLossCount = 0
    }

    reset() {
        this.buffer.length = 0
        this.isSynchronized = false
    }

    push(chunk) {
        this.buffer.append(chunk)
        const { bytes, length } = this.buffer
        let offset = 0
        while (offset + (this.isSynchronized ? PACKET_SIZE : SYNC_SEARCH_SPAN + 1) <= length) {
            this.isSynchronized ||= isSyncOffset(bytes, offset)
            offset = this.isSynchronized ? this.emitRun(bytes, offset, length) : offset + 1
        }
        this.buffer.dropFirst(offset)
    }

    /** Returns the offset after the run. */
    emitRun(bytes, startOffset, endOffset) {
        const runEndOffset = findRunEnd(bytes, startOffset, endOffset)
        if (runEndOffset > startOffset) {
            this.onPackets(bytes, startOffset, runEndOffset)
        } else {
            this.isSynchronized = false
            this.syncLossCount++
        }
        return runEndOffset
    }
}
