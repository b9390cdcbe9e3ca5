// Private section syntax and CRC: ISO/IEC 13818-1, 2.4.4.10 and annex A.

import { readUint16 } from '../../common/bytes.js'

export const SECTION_PREFIX_SIZE = 3
export const CRC_SIZE = 4
const CRC_POLYNOMIAL = 0x04c11db7

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, byte) => {
    let crc = byte << 24
    for (let bit = 0; bit < 8; bit++) crc = crc < 0 ? (crc << 1) ^ CRC_POLYNOMIAL : crc << 1
    return crc
})

/** A valid section, its CRC included, gives 0. */
export function computeCrc32(bytes) {
    let crc = -1
    for (let offset = 0; offset < bytes.length; offset++) crc = (crc << 8) ^ CRC_TABLE[(crc >>> 24) ^ bytes[offset]]
    return crc >>> 0
}

/** Reads a 12-bit length field. */
export function readLength(bytes, offset) {
    return readUint16(bytes, offset) & 0x0fff
}

/** Returns the header fields, and `bytes` without the CRC. */
export function parseSection(bytes) {
    return {
        tableId: bytes[0],
        tableIdExtension: readUint16(bytes, 3),
        version: (bytes[5] >> 1) & 0x1f,
        isCurrent: (bytes[5] & 0x01) === 1,
        sectionNumber: bytes[6],
        lastSectionNumber: bytes[7],
        bytes: bytes.subarray(0, -CRC_SIZE),
    }
}

/** Splits a table loop whose entries are a header of `headerSize` bytes, ending in the length of their descriptors. */
export function splitEntries(bytes, headerSize, lengthMask = 0x0fff) {
    const entries = []
    let offset = 0
    while (offset + headerSize <= bytes.length) {
        const descriptorsOffset = offset + headerSize
        const endOffset = descriptorsOffset + (readUint16(bytes, descriptorsOffset - 2) & lengthMask)
        entries.push({
            bytes: bytes.subarray(offset, endOffset),
            descriptors: parseDescriptors(bytes.subarray(descriptorsOffset, endOffset)),
        })
        offset = endOffset
    }
    return entries
}

function parseDescriptors(bytes) {
    const descriptors = []
    for (let offset = 0; offset + 2 <= bytes.length; offset += 2 + bytes[offset + 1]) {
        descriptors.push({ tag: bytes[offset], body: bytes.subarray(offset + 2, offset + 2 + bytes[offset + 1]) })
    }
    return descriptors
}

export function findDescriptorBody(descriptors, tag) {
    return descriptors.find((descriptor) => descriptor.tag === tag)?.body
}
