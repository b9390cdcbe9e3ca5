import { concatenateBytes } from '../../common/bytes.js'
import {
    getNextContinuityCounter,
    MAX_PAYLOAD_SIZE,
    PACKET_HEADER_SIZE,
    PACKET_SIZE,
    PAYLOAD_FLAG,
    writePacketHeader,
} from '../packet.js'
import { computeCrc32, CRC_SIZE } from './section.js'

const SYNTAX_HEADER_SIZE = 5

export function encodeUint16(value) {
    return [(value >> 8) & 0xff, value & 0xff]
}

export function encodeUint32(value) {
    return [...encodeUint16(value >>> 16), ...encodeUint16(value)]
}

export function encodeSection({ tableId, tableIdExtension, version = 0, sectionNumber = 0, lastSectionNumber = 0, body }) {
    const bytes = Uint8Array.from([
        tableId,
        ...encodeUint16(0xb000 | (SYNTAX_HEADER_SIZE + body.length + CRC_SIZE)),
        ...encodeUint16(tableIdExtension),
        0xc1 | ((version & 0x1f) << 1),
        sectionNumber,
        lastSectionNumber,
        ...body,
    ])
    return concatenateBytes([bytes, encodeUint32(computeCrc32(bytes))])
}

/** Splits sections into packets, and keeps a continuity counter for each PID. */
export class SectionPacketizer {
    constructor() {
        this.countersByPid = new Map()
    }

    packetizeSection(pid, sectionBytes) {
        const payload = concatenateBytes([[0], sectionBytes])
        const packets = new Uint8Array(Math.ceil(payload.length / MAX_PAYLOAD_SIZE) * PACKET_SIZE).fill(0xff)
        for (let index = 0; index * MAX_PAYLOAD_SIZE < payload.length; index++) {
            const counter = getNextContinuityCounter(this.countersByPid.get(pid) ?? -1)
            this.countersByPid.set(pid, counter)
            const offset = index * PACKET_SIZE
            writePacketHeader(packets, offset, { pid, isUnitStart: index === 0, controlByte: PAYLOAD_FLAG | counter })
            packets.set(
                payload.subarray(index * MAX_PAYLOAD_SIZE, (index + 1) * MAX_PAYLOAD_SIZE),
                offset + PACKET_HEADER_SIZE,
            )
        }
        return packets
    }
}
