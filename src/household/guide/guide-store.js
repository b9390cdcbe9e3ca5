import { ref } from 'valtio/vanilla'
import { groupBy } from '../../common/collection.js'
import { MINUTE_MS } from '../../common/number.js'
import { MAX_BUFFER_CAP_MIN } from '../settings.js'
import { mergeProgrammes } from './programme-list.js'

/** The cached guide. A programme's `deviceId` is the tuner or DVR server that supplied it. */
export class GuideStore {
    constructor({ state, storage, clock }) {
        Object.assign(this, { state, storage, clock })
        this.hasUnsavedChanges = false
    }

    restore({ programmes }) {
        this.addProgrammes(programmes)
        this.hasUnsavedChanges = false
    }

    /** Programmes of a channel that is not saved are ignored. */
    addProgrammes(programmes) {
        const nowMs = this.clock.getUtcMs()
        const receivedByChannelId = groupBy(programmes, (programme) => programme.channelId)
        const programmesByChannelId = new Map(this.state.programmesByChannelId)
        for (const { id } of this.state.channels) {
            if (!receivedByChannelId.has(id)) continue
            programmesByChannelId.set(
                id,
                mergeProgrammes(programmesByChannelId.get(id) ?? [], receivedByChannelId.get(id), nowMs),
            )
        }
        this.state.programmesByChannelId = ref(programmesByChannelId)
        this.hasUnsavedChanges = true
    }

    /** Drops programmes that have ended, and those whose channel or source device is no longer saved. */
    pruneProgrammes() {
        const nowMs = this.clock.getUtcMs()
        const channelIds = new Set(this.state.channels.map((channel) => channel.id))
        const deviceIds = new Set(this.state.devices.map((device) => device.id))
        const { lastChannelId } = this.state.settings
        // The player still shows an ended programme's title while the viewer is behind live.
        const getExpiryMs = (channelId) => (channelId === lastChannelId ? nowMs - MAX_BUFFER_CAP_MIN * MINUTE_MS : nowMs)
        const isRetained = ({ channelId, deviceId, endAt }) =>
            endAt > getExpiryMs(channelId) && channelIds.has(channelId) && deviceIds.has(deviceId)

        const staleEntries = [...this.state.programmesByChannelId].filter(([, programmes]) => !programmes.every(isRetained))
        if (staleEntries.length === 0) return
        const programmesByChannelId = new Map(this.state.programmesByChannelId)
        for (const [channelId, programmes] of staleEntries) {
            const retainedProgrammes = programmes.filter(isRetained)
            if (retainedProgrammes.length > 0) programmesByChannelId.set(channelId, retainedProgrammes)
            else programmesByChannelId.delete(channelId)
        }
        this.state.programmesByChannelId = ref(programmesByChannelId)
    }

    /** Pruning alone is not saved: a large guide is slow to encode, and it is pruned again on load. */
    saveChanges() {
        if (this.hasUnsavedChanges) this.saveGuide()
    }

    saveGuide() {
        this.storage.saveGuide(this.state, this.clock.getUtcMs())
        this.hasUnsavedChanges = false
    }
}
