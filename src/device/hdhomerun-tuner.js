import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { createStatusError } from './http-client.js'
import { readName, readNumber, readRows } from './reply-fields.js'

// A tuner can take 10 s to report that a channel has no signal.
const STREAM_HEADERS_TIMEOUT_MS = 15_000
const ERROR_CODES_BY_REFUSAL_CODE = {
    801: DeviceErrorCode.NOT_FOUND,
    803: DeviceErrorCode.SCAN_IN_PROGRESS,
    804: DeviceErrorCode.TUNERS_BUSY,
    805: DeviceErrorCode.TUNERS_BUSY,
    806: DeviceErrorCode.NO_SIGNAL,
    807: DeviceErrorCode.NO_SIGNAL,
    808: DeviceErrorCode.DVR_FAILURE,
    809: DeviceErrorCode.DVR_FAILURE,
    810: DeviceErrorCode.DVR_FAILURE,
    811: DeviceErrorCode.PROTECTED,
}

function createRefusalError(url, { status, headers }) {
    const refusalCode = parseInt(headers.get('X-HDHomeRun-Error'), 10)
    const isBareBusyReply = status === 503 && Number.isNaN(refusalCode)
    const errorCode = isBareBusyReply ? DeviceErrorCode.TUNERS_BUSY : ERROR_CODES_BY_REFUSAL_CODE[refusalCode]
    return errorCode
        ? new DeviceError(errorCode, `${url} was refused with ${refusalCode || status}`)
        : createStatusError(url, status)
}

export async function openVideoStream(http, url, signal) {
    const stream = await http.openStream(url, { signal, timeoutMs: STREAM_HEADERS_TIMEOUT_MS })
    if (stream.status === 200) return stream
    stream.close()
    throw createRefusalError(url, stream)
}

/** Returns `{ isFree, channelNumber, frequencyHz }` for each tuner of the device. */
export async function fetchTunerStatus(http, device, signal) {
    const rows = readRows(await http.getJson(`${device.baseUrl}/status.json`, { signal }), 'tuner status')
    return rows
        .filter((row) => /^tuner\d+$/.test(readName(row.Resource)))
        .map((row) => ({
            isFree: !row.Frequency && !row.VctNumber && !row.TargetIP,
            channelNumber: readName(row.VctNumber),
            frequencyHz: readNumber(row.Frequency),
        }))
}
