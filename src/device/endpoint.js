// An endpoint is a URL at which a device may describe itself: `{ ip, port, basePath, protocol }`.

import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { DeviceProtocol } from '../common/device.js'
import { createOrigin, MDNS_HOSTNAME } from './address.js'
import { parseChannelsStatus } from './channels-dvr.js'
import { findReportedAddress, parseDiscoverReply } from './hdhomerun-description.js'

const MAX_DESCRIPTION_BYTES = 64 * 1024
const DESCRIPTION_FORMATS = {
    [DeviceProtocol.HDHOMERUN]: { path: '/discover.json', parseReply: parseDiscoverReply },
    [DeviceProtocol.CHANNELS_DVR]: { path: '/status', parseReply: parseChannelsStatus },
}

const HDHOMERUN_API = { basePath: '', protocol: DeviceProtocol.HDHOMERUN }
const DISPATCHARR_API = { basePath: '/hdhr', protocol: DeviceProtocol.HDHOMERUN }
const CHANNELS_API = { basePath: '', protocol: DeviceProtocol.CHANNELS_DVR }

export function createTunerEndpoint(ip) {
    return { ip, port: 80, ...HDHOMERUN_API }
}

export function listDvrEndpoints(ip) {
    return [
        { ip, port: 8089, ...CHANNELS_API },
        { ip, port: 59090, ...HDHOMERUN_API },
    ]
}

/** The default ports of fHDHR, xTeVe, ErsatzTV, dizqueTV and Dispatcharr. */
export function listBridgeEndpoints(ip) {
    return [
        ...[5004, 34400, 8409, 8000].map((port) => ({ ip, port, ...HDHOMERUN_API })),
        { ip, port: 9191, ...DISPATCHARR_API },
    ]
}

/** Lists every endpoint that an address can mean, the most likely first. */
export function listAddressEndpoints({ ip, port }) {
    if (port === null) return [createTunerEndpoint(ip), ...listDvrEndpoints(ip), ...listBridgeEndpoints(ip)]
    return [HDHOMERUN_API, CHANNELS_API, DISPATCHARR_API].map((api) => ({ ip, port, ...api }))
}

export function getDeviceEndpoint({ ip, port, baseUrl, protocol }) {
    return { ip, port, protocol, basePath: baseUrl.slice(createOrigin(ip, port).length) }
}

/** Returns the one or two devices at `endpoint`. */
export async function describeEndpoint(http, endpoint, { signal, timeoutMs }) {
    const { ip, port, basePath, protocol } = endpoint
    const { path, parseReply } = DESCRIPTION_FORMATS[protocol]
    const baseUrl = createOrigin(ip, port) + basePath
    const reply = (await http.getJson(baseUrl + path, { signal, timeoutMs, maxBytes: MAX_DESCRIPTION_BYTES })) ?? {}

    // With several tuners the mDNS name can resolve to any of them, so a numeric address is preferred.
    const numericAddress = ip === MDNS_HOSTNAME ? findReportedAddress(reply) : null
    if (numericAddress) return describeEndpoint(http, { ...endpoint, ...numericAddress }, { signal, timeoutMs })

    const devices = parseReply(reply, { ip, port, baseUrl, protocol })
    if (devices.length === 0)
        throw new DeviceError(DeviceErrorCode.UNKNOWN_DEVICE, `${baseUrl} is not a tuner or DVR server`)
    return devices
}
