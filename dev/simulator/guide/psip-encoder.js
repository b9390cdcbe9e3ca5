// PSIP tables: ATSC A/65, section 6.

import { encodeSection, encodeUint16, encodeUint32 } from '../../../src/broadcast/table/section-writer.js'
import { MINUTE_MS } from '../../../src/common/number.js'

const PROTOCOL_VERSION = 0
const GPS_UTC_OFFSET_SEC = 18
const NO_DESCRIPTORS = [0xf0, 0x00]

function encodeGpsTime(utcMs) {
    return encodeUint32(Math.floor(utcMs / 1000) - 315_964_800 + GPS_UTC_OFFSET_SEC)
}

function encodeMultipleString(text) {
    return [1, ...Buffer.from('eng'), 1, 0, 0, text.length, ...Buffer.from(text, 'latin1')]
}

function getEventId(programme) {
    return (programme.startAt / (30 * MINUTE_MS)) % 0x4000
}

/** `tables` holds `{ tableType, pid }`. */
export function encodeMgt(tables, version) {
    const entries = tables.flatMap(({ tableType, pid }) => [
        ...encodeUint16(tableType),
        ...encodeUint16(0xe000 | pid),
        0xe0 | (version & 0x1f),
        ...encodeUint32(0),
        ...NO_DESCRIPTORS,
    ])
    const body = [PROTOCOL_VERSION, ...encodeUint16(tables.length), ...entries, ...NO_DESCRIPTORS]
    return encodeSection({ tableId: 0xc7, tableIdExtension: 0, version, body })
}

/** A station's source id is its program number. */
export function encodeTvct(stations) {
    const entries = stations.flatMap(({ number, name, transportStreamId, programNumber, clipName }) => {
        const [major, minor] = number.split('.').map(Number)
        const modulationMode = 4
        return [
            ...Buffer.from(name.slice(0, 7).padEnd(7, '\0'), 'utf16le').swap16(),
            ...encodeUint32(0xf0000000 | (major << 18) | (minor << 8) | modulationMode),
            ...encodeUint32(0),
            ...encodeUint16(transportStreamId),
            ...encodeUint16(programNumber),
            0x0d,
            clipName ? 0xc2 : 0xc3,
            ...encodeUint16(programNumber),
            0xfc,
            0x00,
        ]
    })
    const body = [PROTOCOL_VERSION, stations.length, ...entries, 0xfc, 0x00]
    return encodeSection({ tableId: 0xc8, tableIdExtension: stations[0].transportStreamId, body })
}

export function encodeStt(utcMs) {
    const body = [PROTOCOL_VERSION, ...encodeGpsTime(utcMs), GPS_UTC_OFFSET_SEC, 0x60, 0x00]
    return encodeSection({ tableId: 0xcd, tableIdExtension: 0, body })
}

export function encodeEit(sourceId, programmes, version) {
    const events = programmes.flatMap((programme) => {
        const title = encodeMultipleString(programme.title)
        const durationSec = (programme.endAt - programme.startAt) / 1000
        return [
            ...encodeUint16(0xc000 | getEventId(programme)),
            ...encodeGpsTime(programme.startAt),
            0xd0,
            ...encodeUint16(durationSec),
            title.length,
            ...title,
            ...NO_DESCRIPTORS,
        ]
    })
    const body = [PROTOCOL_VERSION, programmes.length, ...events]
    return encodeSection({ tableId: 0xcb, tableIdExtension: sourceId, version, body })
}

export function encodeEtt(sourceId, programme) {
    const eventId = getEventId(programme)
    const textId = [...encodeUint16(sourceId), ...encodeUint16(eventId * 4 + 2)]
    const body = [PROTOCOL_VERSION, ...textId, ...encodeMultipleString(programme.synopsis)]
    return encodeSection({ tableId: 0xcc, tableIdExtension: eventId, body })
}
