// Service description table: ETSI EN 300 468, 5.2.3.

import { readUint16 } from '../../../common/bytes.js'
import { findDescriptorBody, splitEntries } from '../../table/section.js'
import { readDvbString } from './dvb-text.js'

export const SDT_PID = 0x0011
export const SDT_ACTUAL_TABLE_ID = 0x42
export const SDT_OTHER_TABLE_ID = 0x46
const SERVICE_DESCRIPTOR = 0x48

export function parseSdt(section) {
    return splitEntries(section.bytes.subarray(11), 5).map(({ bytes, descriptors }) => {
        const body = findDescriptorBody(descriptors, SERVICE_DESCRIPTOR)
        return {
            transportStreamId: section.tableIdExtension,
            serviceId: readUint16(bytes, 0),
            isInThisMultiplex: section.tableId === SDT_ACTUAL_TABLE_ID,
            hasSchedule: (bytes[2] & 0x02) !== 0,
            hasPresentFollowing: (bytes[2] & 0x01) !== 0,
            name: body ? readDvbString(body, 2 + body[1]) : null,
        }
    })
}
