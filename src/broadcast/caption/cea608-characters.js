// Character sets: CEA-608-E, 6.4 and annex F.1.

const NON_ASCII_BASIC_CHARACTERS = {
    0x27: '’',
    0x2a: 'á',
    0x5c: 'é',
    0x5e: 'í',
    0x5f: 'ó',
    0x60: 'ú',
    0x7b: 'ç',
    0x7c: '÷',
    0x7d: 'Ñ',
    0x7e: 'ñ',
    0x7f: '█',
}
const SPECIAL_CHARACTERS = '®°½¿™¢£♪à èâêîôû'
const EXTENDED_CHARACTERS_BY_FIRST_BYTE = {
    0x12: "ÁÉÓÚÜü‘¡*'—©℠•“”ÀÂÇÈÊËëÎÏïÔÙùÛ«»",
    0x13: 'ÃãÍÌìÒòÕõ{}\\^_|~ÄäÖöß¥¤│ÅåØø┌┐└┘',
}

export function getBasicCharacter(code) {
    return NON_ASCII_BASIC_CHARACTERS[code] ?? String.fromCharCode(code)
}

export function getSpecialCharacter(secondByte) {
    return SPECIAL_CHARACTERS[secondByte - 0x30]
}

export function getExtendedCharacter(firstByte, secondByte) {
    return EXTENDED_CHARACTERS_BY_FIRST_BYTE[firstByte][secondByte - 0x20]
}
