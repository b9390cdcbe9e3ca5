import assert from 'node:assert/strict'
import { test } from 'node:test'
import { Cta608Parser } from '@svta/cml-608'
import fc from 'fast-check'
import { addParityBit, encodeTextPairs } from '../../../../dev/simulator/media/caption-encoder.js'
import { Cea608Decoder } from '../../../../src/broadcast/caption/cea608-decoder.js'
import { checkProperty } from '../../../support/property.js'
import { createStream, readStream } from '../../../support/streams.js'

const POP_ON = [0x14, 0x20]
const BACKSPACE = [0x14, 0x21]
const ROLL_UP_2 = [0x14, 0x25]
const ROLL_UP_3 = [0x14, 0x26]
const PAINT_ON = [0x14, 0x29]
const TEXT_MODE = [0x14, 0x2a]
const ERASE_DISPLAYED = [0x14, 0x2c]
const CARRIAGE_RETURN = [0x14, 0x2d]
const ERASE_NON_DISPLAYED = [0x14, 0x2e]
const END_OF_CAPTION = [0x14, 0x2f]
const ROW_1_INDENT_8 = [0x11, 0x54]

/** Each item is a pair of bytes, or text. */
function encodeItems(items) {
    return items
        .flatMap((item) => (typeof item === 'string' ? encodeTextPairs(item) : [item]))
        .map((pair) => pair.map(addParityBit))
}

function decodePairs(pairs) {
    const decoder = new Cea608Decoder()
    for (const pair of pairs) decoder.decodePair(...pair)
    return decoder.readDisplayedRows()
}

const decodeText = (...items) => decodePairs(encodeItems(items)).map((row) => row.text)

test('a pop-on caption is hidden until its end command', () => assert.deepEqual(decodeText(POP_ON, 'Hi'), []))

test('a pop-on caption appears at its row and indent', () => {
    assert.deepEqual(decodePairs(encodeItems([POP_ON, ROW_1_INDENT_8, [0x17, 0x22], 'Hi', END_OF_CAPTION])), [
        { row: 0, column: 10, text: 'Hi' },
    ])
})

test('a doubled control code acts once', () =>
    assert.deepEqual(decodeText(POP_ON, 'Hi', END_OF_CAPTION, END_OF_CAPTION), ['Hi']))

test('roll-up keeps only its number of rows', () => {
    assert.deepEqual(decodeText(ROLL_UP_2, 'one', CARRIAGE_RETURN, 'two', CARRIAGE_RETURN, 'three'), ['two', 'three'])
})

test('paint-on text shows at once and can be corrected', () =>
    assert.deepEqual(decodeText(PAINT_ON, 'cat', BACKSPACE, 'r'), ['car']))

test('an erase command clears the display', () => assert.deepEqual(decodeText(PAINT_ON, 'Hi', ERASE_DISPLAYED), []))

test('a special character is appended', () => assert.deepEqual(decodeText(PAINT_ON, 'la', [0x11, 0x37]), ['la♪']))

test('an extended character replaces its fallback', () =>
    assert.deepEqual(decodeText(PAINT_ON, 'E', [0x12, 0x21], 'té'), ['Été']))

test('CC2 text is ignored', () => assert.deepEqual(decodeText(PAINT_ON, 'one', [0x1c, 0x29], 'two'), ['one']))

test('text mode is ignored', () => assert.deepEqual(decodeText(PAINT_ON, 'one', TEXT_MODE, 'two'), ['one']))

test('an XDS packet is ignored', () => {
    assert.deepEqual(decodeText(ROLL_UP_2, 'on', [0x01, 0x03], 'Title', [0x0f, 0x1d], ROLL_UP_2, 'e'), ['one'])
})

test('a pair with a parity error is dropped', () => {
    assert.equal(decodePairs([...encodeItems([PAINT_ON, 'ok']), [0x41, 0x41]])[0].text, 'ok')
})

test('captions in a stream with B-frames are decoded in presentation order', () => {
    const { captions } = readStream([createStream({ format: 'general', durationMs: 6000 })])
    assert.equal(captions.findLast(({ channel }) => channel === 'CC1').rows.at(-1).text, 'Skies stay clear all evening.')
})

function decodeWithReference(pairs) {
    const outputFilter = { newCue() {}, reset() {} }
    const parser = new Cta608Parser(1, outputFilter, outputFilter)
    pairs.forEach((pair, index) => parser.addData(index, pair))
    const lines = parser.channels[1].displayedMemory.rows.map((row) => row.getTextString())
    return lines
        .map((line, row) => ({ row, column: line.search(/\S/), text: line.trim() }))
        .filter(({ text }) => text !== '')
}

const createPairArbitrary = (firstByte, min, max) => fc.tuple(fc.constant(firstByte), fc.integer({ min, max }))
const wordItems = fc.tuple(
    fc.stringMatching(/^[A-Za-z0-9,.?áéíóúçÑñ]{2,6}$/),
    fc.oneof(
        createPairArbitrary(0x11, 0x30, 0x38),
        createPairArbitrary(0x12, 0x30, 0x3f),
        createPairArbitrary(0x13, 0x20, 0x28),
        fc.constant(BACKSPACE),
        fc.constant(' '),
    ),
)
const lineItems = fc.array(wordItems, { minLength: 1, maxLength: 2 }).map((words) => words.flat())
const preamble = fc.tuple(fc.integer({ min: 0x11, max: 0x17 }), fc.constantFrom(0x50, 0x52, 0x54, 0x70, 0x72, 0x76))
const placedLines = fc
    .array(fc.tuple(preamble, lineItems), { minLength: 1, maxLength: 3 })
    .map((lines) => lines.flatMap(([code, items]) => [code, ...items]))
const CAPTION_ARBITRARIES_BY_MODE = {
    'pop-on': placedLines.map((items) => [POP_ON, ERASE_NON_DISPLAYED, ...items, END_OF_CAPTION]),
    'paint-on': placedLines.map((items) => [PAINT_ON, ...items]),
    'roll-up': lineItems.map((items) => [ROLL_UP_3, CARRIAGE_RETURN, [0x14, 0x70], ...items]),
}

for (const [mode, captionItems] of Object.entries(CAPTION_ARBITRARIES_BY_MODE)) {
    test(`random ${mode} captions agree with @svta/cml-608`, () => {
        checkProperty([fc.array(captionItems, { minLength: 1, maxLength: 6 })], (captions) => {
            const pairs = encodeItems(captions.flat())
            assert.deepEqual(decodePairs(pairs), decodeWithReference(pairs))
        })
    })
}
