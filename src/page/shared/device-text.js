import { DeviceErrorCode } from '../../common/device-error.js'
import { DeviceKind, DeviceStatus } from '../../common/device.js'
import { formatCount, joinDetails } from '../../comp/format.js'

export const PROTECTED_CHANNEL_TEXT = "This channel is copy-protected and can't be played"
export const OFF_NETWORK_TEXT = 'Not on your home network'

const NO_RESPONSE_TEXT = 'The device did not answer. Check that it is switched on and on this network.'
const TEXTS_BY_ERROR_CODE = {
    [DeviceErrorCode.TIMEOUT]: NO_RESPONSE_TEXT,
    [DeviceErrorCode.UNREACHABLE]: NO_RESPONSE_TEXT,
    [DeviceErrorCode.FORBIDDEN]: 'The device refused the connection. Allow this network in its own settings.',
    [DeviceErrorCode.RESPONSE_TOO_LARGE]: 'The device sent a longer list than Rooftop can load (5,000 channels or 16 MB).',
    [DeviceErrorCode.SCAN_IN_PROGRESS]: 'The tuner is scanning for channels. Try again in a couple of minutes.',
    [DeviceErrorCode.EMPTY_LINEUP]: 'The tuner lists no channels. Run a channel scan from its own web page, then refresh.',
}

export function describeLegacyTuner(model) {
    return `This ${model} is an older tuner that sends video in a way Rooftop can't play. If you run an HTTP bridge for it, add the bridge by IP.`
}

export function describeDeviceError(error) {
    if (error.code === DeviceErrorCode.LEGACY_DEVICE) return describeLegacyTuner(error.details.model)
    return TEXTS_BY_ERROR_CODE[error.code] ?? "The device sent a reply that Rooftop can't read. Restart it and try again."
}

export function describeDevice({ kind, name, model, ip, tunerCount }) {
    return joinDetails([
        model !== name && model,
        ip,
        kind === DeviceKind.DVR ? 'DVR server' : tunerCount > 0 && formatCount(tunerCount, 'tuner'),
    ])
}

export function describeDeviceStatus({ status }) {
    return status === DeviceStatus.ONLINE ? 'Online' : 'Offline'
}
