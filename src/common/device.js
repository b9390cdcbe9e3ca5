export const DeviceKind = { TUNER: 'tuner', DVR: 'dvr' }
export const DeviceProtocol = { HDHOMERUN: 'hdhomerun', CHANNELS_DVR: 'channels-dvr' }
export const DeviceStatus = { ONLINE: 'online', OFFLINE: 'offline' }

/** The id of a server that reports no hardware id. */
export function createAddressId({ ip, port }) {
    return `${ip}:${port}`
}

export function isTuner(device) {
    return device.kind === DeviceKind.TUNER
}
