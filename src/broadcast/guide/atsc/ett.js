// Extended text table: ATSC A/65, 6.6.

import { readUint16 } from '../../../common/bytes.js'
import { decodeMultipleString } from './multiple-string.js'

export const ETT_TABLE_ID = 0xcc
const EVENT_TEXT_MARKER = 2

/** `eventId` is null for text that describes the channel. */
export function parseEtt({ bytes }) {
    const eventBits = readUint16(bytes, 11)
    return {
        sourceId: readUint16(bytes, 9),
        eventId: (eventBits & 0x03) === EVENT_TEXT_MARKER ? eventBits >> 2 : null,
        text: decodeMultipleString(bytes.subarray(13)),
    }
}
