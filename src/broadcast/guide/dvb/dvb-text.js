// Coding of text characters: ETSI EN 300 468, annex A.

import { decodeUtf16BigEndian } from '../utf16.js'
import { ISO_6937_UPPER_HALF, ISO_8859_UPPER_HALVES, UNDEFINED_CHARACTER } from './character-tables.js'

const FIRST_PRINTABLE_BYTE = 0x20
const FIRST_UPPER_HALF_BYTE = 0xa0
const LAST_SHORT_ISO_8859_SELECTOR = 0x0b
const ISO_8859_SELECTOR = 0x10
const UTF16_SELECTOR = 0x11
const UTF8_SELECTOR = 0x15

function decodeSingleByteText(bytes, upperHalf) {
    if (upperHalf === undefined) return null
    let text = ''
    for (const byte of bytes) {
        text += byte < FIRST_UPPER_HALF_BYTE ? String.fromCharCode(byte) : upperHalf[byte - FIRST_UPPER_HALF_BYTE]
    }
    return text
}

function decodeIso6937(bytes) {
    // ISO 6937 puts a diacritic before its letter; Unicode puts it after.
    return decodeSingleByteText(bytes, ISO_6937_UPPER_HALF)
        .replace(/([\u0300-\u036f])(.)/g, '$2$1')
        .normalize('NFC')
}

function decodeBySelector(bytes) {
    const selector = bytes[0]
    if (selector >= FIRST_PRINTABLE_BYTE) return decodeIso6937(bytes)
    if (selector === UTF8_SELECTOR) return new TextDecoder().decode(bytes.subarray(1))
    if (selector === UTF16_SELECTOR) return decodeUtf16BigEndian(bytes.subarray(1))
    if (selector === ISO_8859_SELECTOR) return decodeSingleByteText(bytes.subarray(3), ISO_8859_UPPER_HALVES[bytes[2]])
    if (selector > 0 && selector <= LAST_SHORT_ISO_8859_SELECTOR) {
        return decodeSingleByteText(bytes.subarray(1), ISO_8859_UPPER_HALVES[selector + 4])
    }
    return null
}

/** Returns null for an unsupported encoding, or for bytes that the stated encoding does not define. */
export function decodeDvbText(bytes) {
    if (bytes.length === 0) return ''
    const text = decodeBySelector(bytes)
    if (text === null || text.includes(UNDEFINED_CHARACTER)) return null
    // Control codes: 0x8A is a line break and the others are emphasis. Two-byte encodings have them at 0xE080.
    return text.replace(/[\u008a\ue08a]/g, '\n').replace(/[\u0080-\u009f\ue080-\ue09f]/g, '')
}

/** Decodes the string whose length byte is at `offset`. */
export function readDvbString(bytes, offset) {
    return decodeDvbText(bytes.subarray(offset + 1, offset + 1 + bytes[offset]))
}
