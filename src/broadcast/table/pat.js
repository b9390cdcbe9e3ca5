// Program association table: ISO/IEC 13818-1, 2.4.4.3.

import { readUint16 } from '../../common/bytes.js'
import { readPid } from '../packet.js'
import { encodeSection, encodeUint16 } from './section-writer.js'

export const PAT_TABLE_ID = 0x00
const NETWORK_PROGRAM_NUMBER = 0

export function parsePat({ bytes }) {
    const programs = []
    for (let offset = 8; offset + 4 <= bytes.length; offset += 4) {
        programs.push({ programNumber: readUint16(bytes, offset), pmtPid: readPid(bytes, offset + 2) })
    }
    return programs.filter((program) => program.programNumber !== NETWORK_PROGRAM_NUMBER)
}

export function encodePat(programs, { transportStreamId = 1, version = 0 } = {}) {
    const body = programs.flatMap(({ programNumber, pmtPid }) => [
        ...encodeUint16(programNumber),
        ...encodeUint16(0xe000 | pmtPid),
    ])
    return encodeSection({ tableId: PAT_TABLE_ID, tableIdExtension: transportStreamId, version, body })
}
