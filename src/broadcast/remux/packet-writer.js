import { TIMESTAMP_MODULUS } from '../media/pes.js'
import {
    ADAPTATION_FIELD_FLAG,
    MAX_PAYLOAD_SIZE,
    NULL_PID,
    PACKET_HEADER_SIZE,
    PACKET_SIZE,
    PAYLOAD_FLAG,
    writePacketHeader,
} from '../packet.js'
import { encodeUint32 } from '../table/section-writer.js'

const PCR_FLAG = 0x10

/** Creates a packet that holds only an adaptation field with a PCR (ISO/IEC 13818-1, 2.4.3.4). */
export function createPcrPacket(pid, pcrTicks) {
    const pcrBase = pcrTicks % TIMESTAMP_MODULUS
    const packet = new Uint8Array(PACKET_SIZE).fill(0xff)
    writePacketHeader(packet, 0, { pid, controlByte: ADAPTATION_FIELD_FLAG })
    packet.set([MAX_PAYLOAD_SIZE - 1, PCR_FLAG], PACKET_HEADER_SIZE)
    packet.set(encodeUint32(Math.floor(pcrBase / 2)), 6)
    packet.set([((pcrBase % 2) << 7) | 0x7e, 0], 10)
    return packet
}

function createNullPackets(byteCount) {
    const packets = new Uint8Array(byteCount).fill(0xff)
    const header = { pid: NULL_PID, controlByte: PAYLOAD_FLAG }
    for (let offset = 0; offset + PACKET_SIZE <= byteCount; offset += PACKET_SIZE) writePacketHeader(packets, offset, header)
    return packets
}

const SHARED_NULL_PACKETS = createNullPackets(256 * PACKET_SIZE)

/** The result may be shared between callers, and must not be modified. */
export function getNullPackets(byteCount) {
    return byteCount <= SHARED_NULL_PACKETS.length
        ? SHARED_NULL_PACKETS.subarray(0, byteCount)
        : createNullPackets(byteCount)
}
