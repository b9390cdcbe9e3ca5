// Terrestrial and cable virtual channel tables: ATSC A/65, 6.3.

import { readUint16, readUint24 } from '../../../common/bytes.js'
import { normalizeText } from '../../../common/text.js'
import { splitEntries } from '../../table/section.js'
import { decodeUtf16BigEndian } from '../utf16.js'

export const TVCT_TABLE_ID = 0xc8
export const CVCT_TABLE_ID = 0xc9
const SHORT_NAME_LENGTH = 7
const ONE_PART_NUMBER_MARKER = 0x3f0
const HIDDEN_FLAG = 0x10
const TELEVISION_AND_AUDIO_SERVICE_TYPES = [2, 3]

function formatChannelNumber(numberBits) {
    const major = (numberBits >> 10) & 0x3ff
    const minor = numberBits & 0x3ff
    return major >= ONE_PART_NUMBER_MARKER ? String(((major & 0x0f) << 10) + minor) : `${major}.${minor}`
}

export function parseVct(section) {
    const entries = splitEntries(section.bytes.subarray(10), 32, 0x03ff).slice(0, section.bytes[9])
    return entries.map(({ bytes }) => ({
        name: normalizeText(decodeUtf16BigEndian(bytes.subarray(0, 2 * SHORT_NAME_LENGTH)), SHORT_NAME_LENGTH),
        number: formatChannelNumber(readUint24(bytes, 14)),
        transportStreamId: readUint16(bytes, 22),
        programNumber: readUint16(bytes, 24),
        isViewable: !(bytes[26] & HIDDEN_FLAG) && TELEVISION_AND_AUDIO_SERVICE_TYPES.includes(bytes[27] & 0x3f),
        sourceId: readUint16(bytes, 28),
    }))
}
