// PES packet header: ISO/IEC 13818-1, 2.4.3.6. `packets` is one PES packet, still in its transport stream packets.

import { readUint24 } from '../../common/bytes.js'
import { getPayloadOffset, PACKET_SIZE } from '../packet.js'

export const TICKS_PER_MS = 90
// Timestamps have 33 bits, so bitwise operators (32 bits) must not be applied to a whole one.
export const TIMESTAMP_MODULUS = 2 ** 33

export const PES_PREFIX_SIZE = 6
const LOW_BITS_MODULUS = 2 ** 30
const FIXED_HEADER_SIZE = 9
const TIMESTAMP_SIZE = 5
const PTS_FLAG = 0x80
const DTS_FLAG = 0x40

function readTimestamp(bytes, offset) {
    const highBits = (bytes[offset] >> 1) & 0x07
    const lowBits =
        (bytes[offset + 1] << 22) | ((bytes[offset + 2] >> 1) << 15) | (bytes[offset + 3] << 7) | (bytes[offset + 4] >> 1)
    return highBits * LOW_BITS_MODULUS + lowBits
}

function writeTimestamp(bytes, offset, ticks) {
    const highBits = Math.floor((ticks % TIMESTAMP_MODULUS) / LOW_BITS_MODULUS)
    const lowBits = ticks % LOW_BITS_MODULUS
    bytes[offset] = (bytes[offset] & 0xf0) | (highBits << 1) | 1
    bytes[offset + 1] = lowBits >> 22
    bytes[offset + 2] = (lowBits >> 14) | 1
    bytes[offset + 3] = lowBits >> 7
    bytes[offset + 4] = (lowBits << 1) | 1
}

/** Returns null for an invalid header. `pts` and `dts` are null where the header has no timestamps. */
export function parsePesHeader(packets) {
    const headerOffset = getPayloadOffset(packets, 0)
    const ptsOffset = headerOffset + FIXED_HEADER_SIZE
    if (ptsOffset > PACKET_SIZE || readUint24(packets, headerOffset) !== 1) return null
    const dataOffset = ptsOffset + packets[headerOffset + 8]
    if (dataOffset > PACKET_SIZE) return null

    const flags = packets[headerOffset + 7]
    const pts = flags & PTS_FLAG ? readTimestamp(packets, ptsOffset) : null
    const dts = pts !== null && flags & DTS_FLAG ? readTimestamp(packets, ptsOffset + TIMESTAMP_SIZE) : pts
    return { pts, dts, dataOffset }
}

/** Overwrites those timestamps that the header has. */
export function writePesTimestamps(packets, pts, dts) {
    const headerOffset = getPayloadOffset(packets, 0)
    const flags = packets[headerOffset + 7]
    if (flags & PTS_FLAG) writeTimestamp(packets, headerOffset + FIXED_HEADER_SIZE, pts)
    if (flags & DTS_FLAG) writeTimestamp(packets, headerOffset + FIXED_HEADER_SIZE + TIMESTAMP_SIZE, dts)
}

/** Copies the elementary stream bytes out of the first `maxPacketCount` packets. */
export function extractPesData(packets, dataOffset, maxPacketCount = Infinity) {
    const endOffset = Math.min(packets.length, maxPacketCount * PACKET_SIZE)
    const data = new Uint8Array(endOffset)
    let length = 0
    for (let packetOffset = 0; packetOffset < endOffset; packetOffset += PACKET_SIZE) {
        const startOffset = packetOffset === 0 ? dataOffset : getPayloadOffset(packets, packetOffset)
        data.set(packets.subarray(startOffset, packetOffset + PACKET_SIZE), length)
        length += packetOffset + PACKET_SIZE - startOffset
    }
    return data.subarray(0, length)
}
