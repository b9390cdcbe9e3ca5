// Transport stream packet header: ISO/IEC 13818-1, 2.4.3.2.

export const PACKET_SIZE = 188
export const PACKET_HEADER_SIZE = 4
export const MAX_PAYLOAD_SIZE = PACKET_SIZE - PACKET_HEADER_SIZE
export const SYNC_BYTE = 0x47
export const PAT_PID = 0x0000
export const NULL_PID = 0x1fff

// Byte 1
export const TRANSPORT_ERROR_FLAG = 0x80
export const PAYLOAD_UNIT_START_FLAG = 0x40

// Byte 3
export const SCRAMBLING_MASK = 0xc0
export const ADAPTATION_FIELD_FLAG = 0x20
export const PAYLOAD_FLAG = 0x10
export const CONTINUITY_COUNTER_MASK = 0x0f

/** Reads a 13-bit PID field, in a packet header or in a table. */
export function readPid(bytes, offset) {
    return ((bytes[offset] & 0x1f) << 8) | bytes[offset + 1]
}

/** `controlByte` is byte 3: its flags and the continuity counter. */
export function writePacketHeader(bytes, packetOffset, { pid, isUnitStart = false, controlByte }) {
    bytes[packetOffset] = SYNC_BYTE
    bytes[packetOffset + 1] = (isUnitStart ? PAYLOAD_UNIT_START_FLAG : 0) | (pid >> 8)
    bytes[packetOffset + 2] = pid & 0xff
    bytes[packetOffset + 3] = controlByte
}

export function getPayloadOffset(bytes, packetOffset) {
    const hasAdaptationField = bytes[packetOffset + 3] & ADAPTATION_FIELD_FLAG
    const adaptationFieldSize = hasAdaptationField ? 1 + bytes[packetOffset + PACKET_HEADER_SIZE] : 0
    return packetOffset + Math.min(PACKET_HEADER_SIZE + adaptationFieldSize, PACKET_SIZE)
}

export function getNextContinuityCounter(continuityCounter) {
    return (continuityCounter + 1) & CONTINUITY_COUNTER_MASK
}
