// Master guide table: ATSC A/65, 6.2.

import { readUint16 } from '../../../common/bytes.js'
import { readPid } from '../../packet.js'
import { splitEntries } from '../../table/section.js'

export const MGT_TABLE_ID = 0xc7
const FIRST_EIT_TABLE_TYPE = 0x0100
const FIRST_EVENT_ETT_TABLE_TYPE = 0x0200
const TIME_SLOT_COUNT = 128

/** Returns the `{ slotIndex, pid }` of each EIT and ETT. Slot k covers the k-th three hours from now. */
export function parseMgt({ bytes }) {
    const entries = splitEntries(bytes.subarray(11), 11).slice(0, readUint16(bytes, 9))
    const listTables = (firstTableType) =>
        entries
            .map((entry) => ({ slotIndex: readUint16(entry.bytes, 0) - firstTableType, pid: readPid(entry.bytes, 2) }))
            .filter(({ slotIndex }) => slotIndex >= 0 && slotIndex < TIME_SLOT_COUNT)
    return { eventTables: listTables(FIRST_EIT_TABLE_TYPE), textTables: listTables(FIRST_EVENT_ETT_TABLE_TYPE) }
}
