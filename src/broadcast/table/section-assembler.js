import { concatenateBytes, readUint32 } from '../../common/bytes.js'
import { ContinuityChecker } from '../continuity-checker.js'
import { getPayloadOffset, PACKET_SIZE, PAYLOAD_UNIT_START_FLAG } from '../packet.js'
import { computeCrc32, CRC_SIZE, parseSection, readLength, SECTION_PREFIX_SIZE } from './section.js'

const STUFFING_TABLE_ID = 0xff
const MIN_SECTION_SIZE = 12

/** Collects the packets of one PID into sections. `onSection` receives each valid one, except an immediate repeat. */
export class SectionAssembler {
    constructor(onSection) {
        this.onSection = onSection
        this.reset()
    }

    reset() {
        this.continuity = new ContinuityChecker()
        this.pendingBytes = null
        this.lastCrc = null
    }

    /** Consumes one packet and returns the offset of the next. */
    consumePackets(bytes, packetOffset, _endOffset, hasGap) {
        const nextOffset = packetOffset + PACKET_SIZE
        const payload = bytes.subarray(getPayloadOffset(bytes, packetOffset), nextOffset)
        if (hasGap) this.pendingBytes = null

        if (bytes[packetOffset + 1] & PAYLOAD_UNIT_START_FLAG) {
            const sectionOffset = 1 + payload[0]
            this.continueSection(payload, 1, sectionOffset)
            this.emitSections(payload.subarray(sectionOffset))
        } else {
            this.continueSection(payload, 0, payload.length)
        }
        return nextOffset
    }

    continueSection(payload, startOffset, endOffset) {
        if (this.pendingBytes === null) return
        this.emitSections(concatenateBytes([this.pendingBytes, payload.subarray(startOffset, endOffset)]))
    }

    emitSections(bytes) {
        this.pendingBytes = null
        let offset = 0
        while (offset < bytes.length && bytes[offset] !== STUFFING_TABLE_ID) {
            const endOffset = offset + SECTION_PREFIX_SIZE + readLength(bytes, offset + 1)
            if (endOffset > bytes.length) {
                this.pendingBytes = new Uint8Array(bytes.subarray(offset))
                return
            }
            this.emitSection(bytes, offset, endOffset)
            offset = endOffset
        }
    }

    emitSection(bytes, startOffset, endOffset) {
        const crc = readUint32(bytes, endOffset - CRC_SIZE)
        if (crc === this.lastCrc || endOffset - startOffset < MIN_SECTION_SIZE) return

        const sectionBytes = new Uint8Array(bytes.subarray(startOffset, endOffset))
        if (computeCrc32(sectionBytes) !== 0) return
        this.lastCrc = crc
        const section = parseSection(sectionBytes)
        if (section.isCurrent) this.onSection(section)
    }
}
