// A guide source is one multiplex of a tuner, or a DVR server that has a guide: `{ key, device, channels }`.

import { groupBy } from '../../common/collection.js'
import { DeviceKind, DeviceProtocol, DeviceStatus, isTuner } from '../../common/device.js'
import { canContactDevice } from '../household-state.js'

export function hasGuideServer(state) {
    return state.devices.some((device) => device.protocol === DeviceProtocol.CHANNELS_DVR)
}

/** Bridges use other stream paths, and offer no whole multiplex. Neither does ATSC 3.0. */
function canReadMultiplex(channel) {
    return !channel.isAtsc3 && !channel.isDrm && channel.streamUrl.includes('/auto/v')
}

function listDeviceSources(device, channels) {
    if (device.protocol === DeviceProtocol.CHANNELS_DVR)
        return channels.length > 0 ? [{ key: device.id, device, channels }] : []
    if (!isTuner(device) || device.isCableCard) return []
    const readableChannels = channels.filter((channel) => channel.deviceId === device.id && canReadMultiplex(channel))
    const channelsByKey = groupBy(readableChannels, (channel) => `${device.id}@${channel.frequencyHz ?? channel.number}`)
    return [...channelsByKey].map(([key, multiplexChannels]) => ({ key, device, channels: multiplexChannels }))
}

/** Lists the reachable sources: servers, then the multiplex of `priorityChannelId`, then those with favorites. */
export function listGuideSources(state, priorityChannelId) {
    function getRank({ device, channels }) {
        if (device.kind === DeviceKind.DVR) return 0
        if (channels.some((channel) => channel.id === priorityChannelId)) return 1
        return channels.some((channel) => channel.isFavorite) ? 2 : 3
    }
    return state.devices
        .filter((device) => device.status === DeviceStatus.ONLINE && canContactDevice(state, device))
        .flatMap((device) => listDeviceSources(device, state.channels))
        .sort((first, second) => getRank(first) - getRank(second))
}
