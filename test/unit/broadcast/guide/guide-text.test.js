import assert from 'node:assert/strict'
import { test } from 'node:test'
import { decodeMultipleString } from '../../../../src/broadcast/guide/atsc/multiple-string.js'
import { decodeDvbText } from '../../../../src/broadcast/guide/dvb/dvb-text.js'

const toBytes = (...parts) =>
    Uint8Array.from(parts.flatMap((part) => (typeof part === 'string' ? [...Buffer.from(part)] : part)))

const DVB_CASES = [
    ['ISO 6937 diacritics', toBytes('M', 0xc2, 'et', 0xc2, 'eo'), 'Météo'],
    ['ISO 8859-9 by its short selector', toBytes(0x05, 'da', 0xf0), 'dağ'],
    ['ISO 8859-2 by its long selector', toBytes(0x10, 0, 2, 0xa3, 0xf3, 'd', 0xbc), 'Łódź'],
    ['UTF-16', toBytes(0x11, 0x04, 0x2f), 'Я'],
    ['UTF-8', toBytes(0x15, 'Øl'), 'Øl'],
    ['line breaks and emphasis codes', toBytes('a', 0x8a, 0x86, 'b', 0x87), 'a\nb'],
    ['the private Huffman code as missing', toBytes(0x1f, 1, 0x9a, 0x42), null],
    ['bytes that the encoding does not define as missing', toBytes(0x15, 'caf', 0xe9), null],
]
for (const [description, bytes, expectedText] of DVB_CASES) {
    test(`DVB text: reads ${description}`, () => assert.equal(decodeDvbText(bytes), expectedText))
}

const ATSC_CASES = [
    ['Latin-1', toBytes(1, 'spa', 1, 0, 0, 3, 'A', 0xf1, 'o'), 'Año'],
    ['joined segments of different modes', toBytes(1, 'kor', 2, 0, 0, 1, 'a', 0, 0x3f, 2, 0xd5, 0x5c), 'a한'],
    ['Huffman-coded text as missing', toBytes(1, 'eng', 1, 1, 0xff, 2, 0x43, 0x28), null],
    [
        'the second string when the first is Huffman-coded',
        toBytes(2, 'eng', 1, 1, 0xff, 1, 0x43, 'spa', 1, 0, 0, 2, 'Si'),
        'Si',
    ],
]
for (const [description, bytes, expectedText] of ATSC_CASES) {
    test(`ATSC text: reads ${description}`, () => assert.equal(decodeMultipleString(bytes), expectedText))
}
