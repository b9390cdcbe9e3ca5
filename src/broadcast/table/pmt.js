// Program map table: ISO/IEC 13818-1, 2.4.4.8.

import { parseTrack } from './pmt-track.js'
import { encodeSection, encodeUint16 } from './section-writer.js'
import { readLength, splitEntries } from './section.js'

export const PMT_TABLE_ID = 0x02
const PROGRAM_INFO_OFFSET = 12
const ENTRY_HEADER_SIZE = 5

/** Returns the program with its video, audio and subtitle tracks. Data streams and additional video streams are omitted. */
export function parsePmt({ tableIdExtension, bytes }) {
    const entriesOffset = PROGRAM_INFO_OFFSET + readLength(bytes, 10)
    const tracks = splitEntries(bytes.subarray(entriesOffset), ENTRY_HEADER_SIZE).map(parseTrack).filter(Boolean)
    const videoTrack = tracks.find((track) => track.kind === 'video')
    return {
        programNumber: tableIdExtension,
        programInfo: bytes.subarray(PROGRAM_INFO_OFFSET, entriesOffset),
        tracks: tracks.filter((track) => track.kind !== 'video' || track === videoTrack),
    }
}

export function encodePmt({ programNumber, programInfo = [], tracks }, { pcrPid, version = 0 }) {
    const body = [
        ...encodeUint16(0xe000 | pcrPid),
        ...encodeUint16(0xf000 | programInfo.length),
        ...programInfo,
        ...tracks.flatMap((track) => [...track.pmtEntry]),
    ]
    return encodeSection({ tableId: PMT_TABLE_ID, tableIdExtension: programNumber, version, body })
}
