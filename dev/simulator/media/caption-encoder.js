import { getBasicCharacter } from '../../../src/broadcast/caption/cea608-characters.js'
import { createRange } from '../../../src/common/collection.js'

const FRAMES_PER_CAPTION = 120

export const ENGLISH_CAPTIONS = [
    'Good to have you with us.',
    'Skies stay clear all evening.',
    'The north bridge has reopened.',
    '[ bell chiming ]',
    'Ferries are running on time.',
    'A light wind arrives by dawn.',
    'The market opens on Saturday.',
    'There is more after the break.',
]
const SPANISH_CAPTIONS = [
    'Gracias por acompañarnos.',
    'El cielo seguirá despejado.',
    'El puente norte ya abrió.',
    '[ suena una campana ]',
    'Los ferris van puntuales.',
    'Habrá brisa al amanecer.',
    'El mercado abre el sábado.',
    'Hay más después de la pausa.',
]

const CODES_BY_CHARACTER = new Map(createRange(0x60).map((index) => [getBasicCharacter(0x20 + index), 0x20 + index]))
const BOTTOM_ROW_PREAMBLE = [0x14, 0x70]

export function addParityBit(byte) {
    const oneBitCount = byte.toString(2).replaceAll('0', '').length
    return oneBitCount % 2 === 1 ? byte : byte | 0x80
}

export function encodeTextPairs(text) {
    return text
        .match(/.{1,2}/g)
        .map(([first, second]) => [CODES_BY_CHARACTER.get(first), CODES_BY_CHARACTER.get(second) ?? 0])
}

function encodeCaption(text, mode, fieldIndex) {
    const encodeCommand = (command) => new Array(2).fill([0x14 + fieldIndex, command])
    const preamble = [BOTTOM_ROW_PREAMBLE, BOTTOM_ROW_PREAMBLE]
    if (mode === 'roll-up') return [...encodeCommand(0x25), ...encodeCommand(0x2d), ...preamble, ...encodeTextPairs(text)]
    const centeredText = ' '.repeat((32 - text.length) / 2) + text
    return [
        ...encodeCommand(0x20),
        ...encodeCommand(0x2e),
        ...preamble,
        ...encodeTextPairs(centeredText),
        ...encodeCommand(0x2f),
    ]
}

/** Wraps CEA-608 pairs, given as `[fieldIndex, firstByte, secondByte]`, in ATSC user data. */
export function encodeCcData(pairs) {
    const triplets = pairs.flatMap(([fieldIndex, ...bytes]) => [0xfc | fieldIndex, ...bytes.map(addParityBit)])
    return Buffer.from([...Buffer.from('GA94'), 0x03, 0x40 | pairs.length, 0xff, ...triplets, 0xff])
}

/** Returns a function from a frame number to its user data: CC1 in English and CC3 in Spanish. */
export function createCaptionEncoder(mode) {
    const captionsByField = [ENGLISH_CAPTIONS, SPANISH_CAPTIONS].map((texts, fieldIndex) =>
        texts.map((text) => (mode === 'padding' ? [] : encodeCaption(text, mode, fieldIndex))),
    )
    return (frameNumber) =>
        encodeCcData(
            captionsByField.map((captions, fieldIndex) => {
                const pairs = captions[Math.floor(frameNumber / FRAMES_PER_CAPTION) % captions.length]
                return [fieldIndex, ...(pairs[frameNumber % FRAMES_PER_CAPTION] ?? [0, 0])]
            }),
        )
}
