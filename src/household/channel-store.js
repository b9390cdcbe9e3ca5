import { ref } from 'valtio/vanilla'
import { sortByChannelNumber } from '../common/channel-number.js'
import { removeDuplicates } from '../common/collection.js'
import { DeviceStatus } from '../common/device.js'
import { findChannel, findDevice } from './household-state.js'

/** Lineups and favorites. A favorite is stored apart from its channel, so it survives a lineup that omits the channel. */
export class ChannelStore {
    constructor({ state, storage }) {
        Object.assign(this, { state, storage })
        this.favoritesByChannelId = new Map()
    }

    restore({ channels, favorites }) {
        this.favoritesByChannelId = new Map(favorites.map((favorite) => [favorite.channelId, favorite]))
        const ownedChannels = channels.filter((channel) => findDevice(this.state, channel.deviceId))
        this.publishChannels(removeDuplicates(ownedChannels, (channel) => channel.id))
    }

    getLineup(deviceId) {
        return this.state.channels.filter((channel) => channel.deviceId === deviceId)
    }

    setLineup(deviceId, channels) {
        this.storage.saveLineup(deviceId, channels)
        this.publishChannels([...this.state.channels.filter((channel) => channel.deviceId !== deviceId), ...channels])
    }

    removeDevice(deviceId) {
        for (const favorite of this.getFavorites(deviceId)) this.favoritesByChannelId.delete(favorite.channelId)
        this.setLineup(deviceId, [])
    }

    toggleFavorite(channelId) {
        const channel = findChannel(this.state, channelId)
        if (!channel) return
        if (!this.favoritesByChannelId.delete(channelId)) {
            const lastOrder = Math.max(0, ...[...this.favoritesByChannelId.values()].map((favorite) => favorite.order))
            this.favoritesByChannelId.set(channelId, { channelId, deviceId: channel.deviceId, order: lastOrder + 1 })
        }
        this.storage.saveFavorites(channel.deviceId, this.getFavorites(channel.deviceId))
        this.state.channels = ref(
            this.state.channels.map((other) => (other === channel ? this.applyFavorite(channel) : other)),
        )
    }

    /** Returns the channel, then those of other tuners with its number and name. Offline tuners are a last resort. */
    listEquivalentChannels(channelId) {
        const channel = findChannel(this.state, channelId)
        if (!channel) return []
        const isEquivalent = (other) => other.number === channel.number && other.name === channel.name && !other.isDrm
        const channels = [channel, ...this.state.channels.filter((other) => other !== channel && isEquivalent(other))]
        const onlineChannels = channels.filter(
            ({ deviceId }) => findDevice(this.state, deviceId).status === DeviceStatus.ONLINE,
        )
        return onlineChannels.length > 0 ? onlineChannels : [channel]
    }

    getFavorites(deviceId) {
        return [...this.favoritesByChannelId.values()].filter((favorite) => favorite.deviceId === deviceId)
    }

    applyFavorite(channel) {
        const favorite = this.favoritesByChannelId.get(channel.id)
        return { ...channel, isFavorite: favorite !== undefined, favoriteOrder: favorite?.order ?? 0 }
    }

    publishChannels(channels) {
        this.state.channels = ref(sortByChannelNumber(channels.map((channel) => this.applyFavorite(channel))))
    }
}
