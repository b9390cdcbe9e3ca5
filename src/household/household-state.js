import { proxy, ref } from 'valtio/vanilla'
import { DeviceKind } from '../common/device.js'
import { DEFAULT_SETTINGS } from './settings.js'

/** Pages read snapshots of this; only src/household writes it. Large collections are immutable values behind `ref`. */
export function createHouseholdState() {
    return proxy({
        isLoaded: false,
        hasStorageError: false,
        appState: 'active',
        network: { isOnLan: true, ipAddress: null },
        devices: [],
        channels: ref([]),
        programmesByChannelId: ref(new Map()),
        // 'idle', 'reading', or 'waiting-for-tuner'
        guideStatus: 'idle',
        settings: { ...DEFAULT_SETTINGS },
    })
}

export function findDevice(state, deviceId) {
    return state.devices.find((device) => device.id === deviceId)
}

export function findChannel(state, channelId) {
    return state.channels.find((channel) => channel.id === channelId)
}

export function listFavorites(channels) {
    return channels
        .filter((channel) => channel.isFavorite)
        .sort((first, second) => first.favoriteOrder - second.favoriteOrder)
}

/** A DVR server may be remote, behind a VPN. A tuner is only ever on the home network. */
export function canContactDevice(state, device) {
    return state.network.isOnLan || device.kind === DeviceKind.DVR
}
