import { concatenateBytes } from '../../common/bytes.js'
import {
    getNextContinuityCounter,
    PACKET_HEADER_SIZE,
    PACKET_SIZE,
    PAYLOAD_FLAG,
    PAYLOAD_UNIT_START_FLAG,
    SYNC_BYTE,
} from '../packet.js'
import { computeCrc32, CRC_SIZE } from './section.js'

const PAYLOAD_SIZE = PACKET_SIZE - PACKET_HEADER_SIZE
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
        const packets = new Uint8Array(Math.ceil(payload.length / PAYLOAD_SIZE) * PACKET_SIZE).fill(0xff)
        for (let index = 0; index * PAYLOAD_SIZE < payload.length; index++) {
            const counter = getNextContinuityCounter(this.countersByPid.get(pid) ?? -1)
            this.countersByPid.set(pid, counter)
            const startFlag = index === 0 ? PAYLOAD_UNIT_START_FLAG : 0
            const offset = index * PACKET_SIZE
            packets.set([SYNC_BYTE, startFlag | (pid >> 8), pid & 0xff, PAYLOAD_FLAG | counter], offset)
            packets.set(payload.subarray(index * PAYLOAD_SIZE, (index + 1) * PAYLOAD_SIZE), offset + PACKET_HEADER_SIZE)
        }
        return packets
    }
}
