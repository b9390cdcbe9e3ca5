import { sortByChannelNumber } from '../common/channel-number.js'
import { removeDuplicates } from '../common/collection.js'
import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { readFlag, readName, readNumber, readRows } from './reply-fields.js'
import { rebuildReportedUrl } from './reported-url.js'

export const MAX_LINEUP_LENGTH = 5000
const LINEUP_TIMEOUT_MS = 15_000

function parseChannel(row, device) {
    const number = readName(row.GuideNumber)
    const streamUrl = rebuildReportedUrl(row.URL, device.ip)
    if (number === null || streamUrl === null) return null
    return {
        id: `${device.id}+${number}`,
        deviceId: device.id,
        number,
        name: readName(row.GuideName) ?? number,
        streamUrl,
        isHd: readFlag(row.HD),
        isDrm: readFlag(row.DRM) || /\bdrm\b/i.test(readName(row.Tags) ?? ''),
        isAtsc3: readName(row.AudioCodec)?.toUpperCase() === 'AC4',
        frequencyHz: readNumber(row.Frequency),
        transportStreamId: readNumber(row.TransportStreamID),
        programNumber: readNumber(row.ProgramNumber),
    }
}

export function parseLineup(reply, device) {
    const rows = readRows(reply, 'lineup')
    if (rows.length > MAX_LINEUP_LENGTH) {
        throw new DeviceError(
            DeviceErrorCode.RESPONSE_TOO_LARGE,
            `lineup has ${rows.length} rows; limit is ${MAX_LINEUP_LENGTH}`,
        )
    }
    const channels = rows.map((row) => parseChannel(row, device)).filter(Boolean)
    if (rows.length > 0 && channels.length === 0) {
        throw new DeviceError(DeviceErrorCode.INVALID_RESPONSE, 'no lineup row has a GuideNumber and a local HTTP URL')
    }
    return sortByChannelNumber(removeDuplicates(channels, (channel) => channel.number))
}

/** Resolves to undefined for HTTP 404. */
async function getOptionalJson(http, url, signal) {
    try {
        return await http.getJson(url, { signal, timeoutMs: LINEUP_TIMEOUT_MS })
    } catch (error) {
        if (error.code === DeviceErrorCode.NOT_FOUND) return undefined
        throw error
    }
}

async function fetchLineupReply(http, { lineupUrl }, signal) {
    // The `tuning` query adds each channel's frequency. A bridge may not route a URL that has it.
    const tuningUrl = `${lineupUrl}${lineupUrl.includes('?') ? '&' : '?'}tuning`
    return (await getOptionalJson(http, tuningUrl, signal)) ?? getOptionalJson(http, lineupUrl, signal)
}

/** Rejects instead of returning an empty or partial lineup, so that a caller never replaces a good one with it. */
export async function fetchLineup(http, device, signal) {
    const reply = device.isLegacy ? undefined : await fetchLineupReply(http, device, signal)
    if (reply === undefined) {
        throw new DeviceError(DeviceErrorCode.LEGACY_DEVICE, `model ${device.model} serves no lineup or video over HTTP`, {
            model: device.model,
        })
    }
    const channels = parseLineup(reply, device)

    // Bridges need not implement the scan status, so a failure counts as "not scanning".
    const scanStatus = await http.getJson(`${device.baseUrl}/lineup_status.json`, { signal }).catch(() => null)
    if (readFlag(scanStatus?.ScanInProgress)) {
        const progress = `${readNumber(scanStatus.Progress)}% done, ${readNumber(scanStatus.Found)} found`
        throw new DeviceError(DeviceErrorCode.SCAN_IN_PROGRESS, `tuner ${device.id} is scanning for channels: ${progress}`)
    }
    if (channels.length === 0) throw new DeviceError(DeviceErrorCode.EMPTY_LINEUP, `tuner ${device.id} has an empty lineup`)
    return channels
}
