import { readUint16 } from '../../common/bytes.js'

// Expo's TextDecoder supports UTF-8 only.
export function decodeUtf16BigEndian(bytes) {
    let text = ''
    for (let offset = 0; offset + 2 <= bytes.length; offset += 2) text += String.fromCharCode(readUint16(bytes, offset))
    return text
}
