// System time table: ATSC A/65, 6.1.

export const STT_TABLE_ID = 0xcd
const GPS_EPOCH_UNIX_SEC = 315_964_800

export function parseStt({ bytes }) {
    return { gpsUtcOffsetSec: bytes[13] ?? null }
}

export function convertGpsToUtcMs(gpsSec, gpsUtcOffsetSec) {
    return (gpsSec + GPS_EPOCH_UNIX_SEC - gpsUtcOffsetSec) * 1000
}
