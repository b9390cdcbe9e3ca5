// Multiple string structure: ATSC A/65, 6.10.

import { decodeUtf16BigEndian } from '../utf16.js'

const NO_COMPRESSION = 0
const LAST_UNICODE_PAGE_MODE = 0x33
const UTF16_MODE = 0x3f

function decodeSegment(compressionType, mode, bytes) {
    if (compressionType !== NO_COMPRESSION) return null
    if (mode === UTF16_MODE) return decodeUtf16BigEndian(bytes)
    if (mode > LAST_UNICODE_PAGE_MODE) return null
    return String.fromCharCode(...Array.from(bytes, (byte) => mode * 256 + byte))
}

/** Returns the first string that can be decoded whole, or null. Huffman-coded strings cannot. */
export function decodeMultipleString(bytes) {
    let offset = 1
    for (let stringIndex = 0; stringIndex < bytes[0] && offset + 4 <= bytes.length; stringIndex++) {
        const segmentCount = bytes[offset + 3]
        offset += 4
        const segments = []
        while (segments.length < segmentCount && offset + 3 <= bytes.length) {
            const endOffset = offset + 3 + bytes[offset + 2]
            segments.push(decodeSegment(bytes[offset], bytes[offset + 1], bytes.subarray(offset + 3, endOffset)))
            offset = endOffset
        }
        if (segments.length > 0 && !segments.includes(null)) return segments.join('')
    }
    return null
}
