import { readUint16 } from '../../common/bytes.js'
import { ByteBuffer } from '../byte-buffer.js'
import { ContinuityChecker } from '../continuity-checker.js'
import {
    CONTINUITY_COUNTER_MASK,
    getPayloadOffset,
    PACKET_HEADER_SIZE,
    PACKET_SIZE,
    PAYLOAD_FLAG,
    PAYLOAD_UNIT_START_FLAG,
    SCRAMBLING_MASK,
} from '../packet.js'
import { PES_PREFIX_SIZE } from './pes.js'

// Above any broadcast picture; bounds memory if a PID never starts a new PES packet.
const MAX_PES_SIZE = 4 * 1024 * 1024

/** Collects the packets of one PID into PES packets. The bytes passed to `onPes` are valid only during the call. */
export class PesAssembler {
    constructor(onPes) {
        this.onPes = onPes
        this.buffer = new ByteBuffer()
        this.reset()
    }

    reset() {
        this.continuity = new ContinuityChecker()
        this.discardPes()
        this.consecutiveScrambledCount = 0
    }

    discardPes() {
        this.buffer.length = 0
        this.remainingPayloadSize = 0
    }

    /** Consumes the packet at `packetOffset` and those that directly continue it. Returns the offset after them. */
    consumePackets(bytes, packetOffset, endOffset) {
        const secondPacketOffset = packetOffset + PACKET_SIZE
        if (bytes[packetOffset + 3] & SCRAMBLING_MASK) {
            this.consecutiveScrambledCount++
            return secondPacketOffset
        }
        this.consecutiveScrambledCount = 0

        const payloadOffset = getPayloadOffset(bytes, packetOffset)
        if (bytes[packetOffset + 1] & PAYLOAD_UNIT_START_FLAG) {
            this.emitPes()
            const declaredLength = readUint16(bytes, payloadOffset + 4)
            this.remainingPayloadSize = declaredLength === 0 ? Infinity : PES_PREFIX_SIZE + declaredLength
        }

        const runEndOffset = this.findRunEnd(bytes, packetOffset, endOffset)
        if (this.remainingPayloadSize > 0) {
            const skippedHeaderSize = ((runEndOffset - secondPacketOffset) / PACKET_SIZE) * PACKET_HEADER_SIZE
            this.remainingPayloadSize -= runEndOffset - payloadOffset - skippedHeaderSize
            this.buffer.append(bytes.subarray(packetOffset, runEndOffset))
            if (this.remainingPayloadSize <= 0 || this.buffer.length > MAX_PES_SIZE) this.emitPes()
        }
        return runEndOffset
    }

    /** Emits the PES packet in progress, complete or not. */
    emitPes() {
        const { bytes, length } = this.buffer
        this.discardPes()
        if (length > 0) this.onPes(bytes.subarray(0, length))
    }

    // Hot path: nearly all packets are payload-only continuations, and each costs three comparisons here.
    findRunEnd(bytes, packetOffset, endOffset) {
        const pidHighByte = bytes[packetOffset + 1] & ~PAYLOAD_UNIT_START_FLAG
        const pidLowByte = bytes[packetOffset + 2]
        // Local copies, because Metro compiles each use of an import to a getter call.
        const packetSize = PACKET_SIZE
        const payloadFlag = PAYLOAD_FLAG
        const counterMask = CONTINUITY_COUNTER_MASK

        let counter = this.continuity.lastCounter + 1
        let offset = packetOffset + packetSize
        while (
            offset < endOffset &&
            bytes[offset + 3] === (payloadFlag | (counter & counterMask)) &&
            bytes[offset + 2] === pidLowByte &&
            bytes[offset + 1] === pidHighByte
        ) {
            counter++
            offset += packetSize
        }
        this.continuity.lastCounter = (counter - 1) & counterMask
        return offset
    }
}
