import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { encodeCcData } from '../../../../dev/simulator/media/caption-encoder.js'
import { PesPacketizer } from '../../../../dev/simulator/media/pes-packetizer.js'
import { parsePesHeader } from '../../../../src/broadcast/media/pes.js'
import { parseAllPictureHeaders, parseFirstPictureHeader } from '../../../../src/broadcast/media/picture-header.js'
import { checkProperty } from '../../../support/property.js'

const SLICE_DATA = new Array(400).fill(0x9a)
const CC_DATA = encodeCcData([[0, 0x43, 0x46]])
const CAPTION_SEI = [4, CC_DATA.length + 3, 0xb5, 0x00, 0x31, ...CC_DATA, 0x80]
const CAPTION_PAIR = { fieldIndex: 0, firstByte: 0x43, secondByte: 0x46 }

function parseUnits(codec, units, parseHeaders = parseFirstPictureHeader) {
    const packets = new PesPacketizer(100).packetizeVideo(Buffer.from(units.flatMap((unit) => [0, 0, 1, ...unit])), 0, 0)
    return parseHeaders(packets, parsePesHeader(packets).dataOffset, codec)
}

const KEYFRAME_CASES = [
    ['an H.264 IDR slice', true, 'h264', [[0x65, ...SLICE_DATA]]],
    [
        'an H.264 recovery point',
        true,
        'h264',
        [
            [0x06, 6, 1, 0x84, 0x80],
            [0x41, ...SLICE_DATA],
        ],
    ],
    [
        'an H.264 I slice after an SPS',
        true,
        'h264',
        [
            [0x67, 0x64, 0x28],
            [0x41, 0x88, ...SLICE_DATA],
        ],
    ],
    [
        'an H.264 P slice after an SPS',
        false,
        'h264',
        [
            [0x67, 0x64, 0x28],
            [0x41, ...SLICE_DATA],
        ],
    ],
    ['an HEVC CRA slice', true, 'hevc', [[21 << 1, 1, ...SLICE_DATA]]],
    ['an HEVC trailing slice', false, 'hevc', [[1 << 1, 1, ...SLICE_DATA]]],
    [
        'an MPEG-2 I picture without a sequence header',
        false,
        'mpeg2',
        [
            [0x00, 0x01, 0x0f, 0xff],
            [0x01, ...SLICE_DATA],
        ],
    ],
]
for (const [description, isKeyframe, codec, units] of KEYFRAME_CASES) {
    test(`${description} is ${isKeyframe ? 'a' : 'no'} keyframe`, () => {
        assert.equal(parseUnits(codec, units).isKeyframe, isKeyframe)
    })
}

test('captions are read from an HEVC prefix SEI', () => {
    assert.deepEqual(
        parseUnits('hevc', [
            [39 << 1, 1, ...CAPTION_SEI],
            [2, 1, ...SLICE_DATA],
        ]).captionPairs,
        [CAPTION_PAIR],
    )
})

test('captions are read after an SEI message with an emulation prevention byte', () => {
    assert.deepEqual(
        parseUnits('h264', [
            [0x06, 1, 3, 0, 0, 3, 1, ...CAPTION_SEI],
            [0x41, ...SLICE_DATA],
        ]).captionPairs,
        [CAPTION_PAIR],
    )
})

test('headers are read wherever the packet boundaries fall', () => {
    checkProperty([fc.nat(900)], (fillerLength) => {
        const filler = [0x0c, ...new Array(fillerLength).fill(0xff), 0x80]
        const { isKeyframe, captionPairs } = parseUnits('h264', [filler, [0x06, ...CAPTION_SEI], [0x65, ...SLICE_DATA]])
        assert.deepEqual([isKeyframe, captionPairs], [true, [CAPTION_PAIR]])
    })
})

test('the captions of a second field picture are read by the full parse', () => {
    const field = [
        [0x06, ...CAPTION_SEI],
        [0x41, ...SLICE_DATA],
    ]
    assert.equal(parseUnits('h264', [...field, ...field], parseAllPictureHeaders).captionPairs.length, 2)
})
