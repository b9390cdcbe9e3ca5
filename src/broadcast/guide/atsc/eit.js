// Event information table: ATSC A/65, 6.5.

import { readUint16, readUint24, readUint32 } from '../../../common/bytes.js'
import { readLength } from '../../table/section.js'
import { decodeMultipleString } from './multiple-string.js'

export const EIT_TABLE_ID = 0xcb
const EVENT_HEADER_SIZE = 10

export function parseEit({ bytes }) {
    const events = []
    let offset = 10
    while (events.length < bytes[9] && offset + EVENT_HEADER_SIZE <= bytes.length) {
        const titleEndOffset = offset + EVENT_HEADER_SIZE + bytes[offset + 9]
        events.push({
            eventId: readUint16(bytes, offset) & 0x3fff,
            startGpsSec: readUint32(bytes, offset + 2),
            hasText: (bytes[offset + 6] & 0x30) !== 0,
            durationSec: readUint24(bytes, offset + 6) & 0x0fffff,
            title: decodeMultipleString(bytes.subarray(offset + EVENT_HEADER_SIZE, titleEndOffset)),
        })
        offset = titleEndOffset + 2 + readLength(bytes, titleEndOffset)
    }
    return events
}
