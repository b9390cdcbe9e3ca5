import assert from 'node:assert/strict'
import { test } from 'node:test'
import { encodePmtEntry } from '../../../../dev/simulator/media/program-source.js'
import { encodePmt, parsePmt } from '../../../../src/broadcast/table/pmt.js'
import { parseSection } from '../../../../src/broadcast/table/section.js'

function parseEntry(streamType, descriptors) {
    const section = encodePmt(
        { programNumber: 1, tracks: [{ pmtEntry: encodePmtEntry(streamType, 130, descriptors) }] },
        { pcrPid: 130 },
    )
    return parsePmt(parseSection(section)).tracks[0]
}

const CODEC_CASES = [
    ['hevc', 0x24, []],
    ['eac3', 0x87, []],
    ['aac_latm', 0x11, []],
    ['ac3', 0x06, [0x6a, 1, 0]],
    ['ac4', 0x06, [0x7f, 2, 0x15, 0]],
    ['dvb_subtitle', 0x06, [0x59, 8, ...Buffer.from('fra'), 0x10, 0, 1, 0, 1]],
]
for (const [codec, streamType, descriptors] of CODEC_CASES) {
    test(`${codec} is recognized`, () => assert.equal(parseEntry(streamType, descriptors).codec, codec))
}

test('a data stream is omitted', () => assert.equal(parseEntry(0x86, []), undefined))

const DESCRIPTION_MARKERS = {
    'audio type 3': [0x0a, 4, ...Buffer.from('eng'), 3],
    'the language code qad': [0x0a, 4, ...Buffer.from('qad'), 0],
    'a supplementary audio descriptor': [0x7f, 2, 0x06, 0x84],
    'the AC-3 service type for the visually impaired': [0x81, 3, 0x08, 0x28, 0x45],
}
for (const [marker, descriptors] of Object.entries(DESCRIPTION_MARKERS)) {
    test(`${marker} marks an audio description`, () => assert.equal(parseEntry(0x81, descriptors).isDescription, true))
}
