// Event information table: ETSI EN 300 468, 5.2.4, 6.2.15, 6.2.37 and annex C.

import { readUint16, readUint24 } from '../../../common/bytes.js'
import { DAY_MS } from '../../../common/number.js'
import { findDescriptorBody, splitEntries } from '../../table/section.js'
import { readDvbString } from './dvb-text.js'

export const EIT_PID = 0x0012
export const PRESENT_FOLLOWING_TABLE_ID = 0x4e
export const FIRST_SCHEDULE_TABLE_ID = 0x50
export const LAST_EIT_TABLE_ID = 0x6f
const SHORT_EVENT_DESCRIPTOR = 0x4d
const EXTENDED_EVENT_DESCRIPTOR = 0x4e
const UNIX_EPOCH_MJD = 40_587
const UNDEFINED_MJD = 0xffff

function readBcdTimeSec(bytes, offset) {
    const readBcd = (index) => (bytes[offset + index] >> 4) * 10 + (bytes[offset + index] & 0x0f)
    return readBcd(0) * 3600 + readBcd(1) * 60 + readBcd(2)
}

function readExtendedText(descriptors) {
    const bodies = descriptors.filter(({ tag }) => tag === EXTENDED_EVENT_DESCRIPTOR).map(({ body }) => body)
    const texts = bodies
        .filter((body) => readUint24(body, 1) === readUint24(bodies[0], 1)) // the first language only
        .sort((first, second) => first[0] - second[0])
        .map((body) => readDvbString(body, 5 + body[4]))
    return texts.includes(null) ? null : texts.join('')
}

function parseEvent({ bytes, descriptors }) {
    const shortEvent = findDescriptorBody(descriptors, SHORT_EVENT_DESCRIPTOR)
    const summary = shortEvent && readDvbString(shortEvent, 4 + shortEvent[3])
    return {
        eventId: readUint16(bytes, 0),
        startAt: (readUint16(bytes, 2) - UNIX_EPOCH_MJD) * DAY_MS + readBcdTimeSec(bytes, 4) * 1000,
        durationSec: readBcdTimeSec(bytes, 7),
        title: shortEvent ? readDvbString(shortEvent, 3) : null,
        synopsis: [summary, readExtendedText(descriptors)].filter(Boolean).join(' '),
    }
}

export function readEitTransportStreamId({ bytes }) {
    return readUint16(bytes, 8)
}

export function parseEit({ bytes }) {
    const entries = splitEntries(bytes.subarray(14), 12).filter((entry) => readUint16(entry.bytes, 2) !== UNDEFINED_MJD)
    return { segmentLastSectionNumber: bytes[12], events: entries.map(parseEvent) }
}
