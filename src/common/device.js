export const DeviceKind = { TUNER: 'tuner', DVR: 'dvr' }
export const DeviceProtocol = { HDHOMERUN: 'hdhomerun', CHANNELS_DVR: 'channels-dvr' }
export const DeviceStatus = { ONLINE: 'online', OFFLINE: 'offline' }

export function isTuner(device) {
    return device.kind === DeviceKind.TUNER
}
