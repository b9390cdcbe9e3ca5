import { DeviceKind } from '../common/device.js'
import { ChannelStore } from './channel-store.js'
import { DeviceMonitor } from './device-monitor.js'
import { DeviceRelocator } from './device-relocator.js'
import { DeviceSearch } from './device-search.js'
import { DeviceStore } from './device-store.js'
import { GuidePlanner } from './guide/guide-planner.js'
import { GuideScheduler } from './guide/guide-scheduler.js'
import { GuideStore } from './guide/guide-store.js'
import { createHouseholdState, findChannel, findDevice } from './household-state.js'
import { pickValidSettings } from './settings.js'
import { HouseholdStorage } from './storage/household-storage.js'

/** What this home has saved, and every action on it. Pages and the player read `state` and call these methods. */
export class Household {
    constructor({ deviceClient, keyValueStorage, clock }) {
        const state = createHouseholdState()
        const storage = new HouseholdStorage(keyValueStorage, (hasError) => (state.hasStorageError = hasError))
        const channelStore = new ChannelStore({ state, storage })
        const deviceStore = new DeviceStore({ state, storage, channelStore, deviceClient, clock })
        const guideStore = new GuideStore({ state, storage, clock })
        const guidePlanner = new GuidePlanner({ state, storage, clock })
        Object.assign(this, { state, storage, channelStore, deviceStore, guideStore, guidePlanner, deviceClient, clock })
        this.deviceRelocator = new DeviceRelocator(this)
        this.deviceMonitor = new DeviceMonitor(this)
        this.guideScheduler = new GuideScheduler(this)
        this.pollingController = null
    }

    /** Leaves `isLoaded` false if storage cannot be listed, so that nothing is saved over data that was not read. */
    async load() {
        const saved = await this.storage.loadHousehold().catch(() => null)
        this.state.hasStorageError = saved === null
        if (saved === null) return

        Object.assign(this.state.settings, saved.settings)
        for (const store of [this.deviceStore, this.channelStore, this.guideStore, this.guidePlanner]) store.restore(saved)
        this.state.isLoaded = true
        this.restartPolling()
    }

    /** Takes React Native's AppState value. */
    setAppState(appState) {
        const wasInBackground = this.state.appState === 'background'
        this.state.appState = appState
        if (wasInBackground !== (appState === 'background')) this.restartPolling()
        if (appState === 'background') this.saveChanges()
    }

    setNetwork({ isOnLan, ipAddress }) {
        const { network } = this.state
        if (network.isOnLan === isOnLan && network.ipAddress === ipAddress) return
        Object.assign(network, { isOnLan, ipAddress })
        this.restartPolling()
    }

    /** Also retries the writes that failed. */
    saveChanges() {
        this.guideStore.saveChanges()
        return this.state.isLoaded ? this.storage.flush() : Promise.resolve()
    }

    /** Invalid values are ignored. */
    updateSettings(changes) {
        Object.assign(this.state.settings, pickValidSettings(changes))
        this.storage.saveSettings(this.state.settings)
    }

    recordTunedChannel(channelId) {
        const { lastChannelId } = this.state.settings
        if (channelId !== lastChannelId) this.updateSettings({ lastChannelId: channelId, previousChannelId: lastChannelId })
    }

    createDeviceSearch() {
        return new DeviceSearch(this)
    }

    async addDevice(description, { addedBy = 'discovery', signal } = {}) {
        await this.deviceStore.addDevice(description, { addedBy, signal })
        this.handleLineupChange(description.id)
    }

    async addDeviceByAddress(addressText, { kind, signal }) {
        const description = await this.deviceClient.getDevice(addressText, { kind, signal })
        await this.addDevice(description, { addedBy: 'manual', signal })
        return description
    }

    renameDevice(deviceId, nameText) {
        return this.deviceStore.renameDevice(deviceId, nameText)
    }

    async refreshLineup(deviceId, options) {
        await this.deviceStore.refreshLineup(deviceId, options)
        this.handleLineupChange(deviceId)
    }

    removeDevice(deviceId) {
        this.deviceStore.removeDevice(deviceId)
        this.handleLineupChange(deviceId)
        this.guideStore.saveGuide()
        const keepIfSaved = (channelId) => findChannel(this.state, channelId)?.id ?? null
        const { lastChannelId, previousChannelId } = this.state.settings
        this.updateSettings({ lastChannelId: keepIfSaved(lastChannelId), previousChannelId: keepIfSaved(previousChannelId) })
    }

    getRecordings(deviceId, options) {
        return this.deviceClient.getRecordings(findDevice(this.state, deviceId), options)
    }

    listEquivalentChannels(channelId) {
        return this.channelStore.listEquivalentChannels(channelId)
    }

    toggleFavorite(channelId) {
        this.channelStore.toggleFavorite(channelId)
        if (findChannel(this.state, channelId)?.isFavorite) this.guidePlanner.priorityChannelId = channelId
        this.guideScheduler.reschedule()
    }

    /** The full 24 hours are read only while the Guide is visible. */
    setGuideVisible(isVisible) {
        this.guidePlanner.isFullDayNeeded = isVisible
        this.guideScheduler.reschedule()
    }

    /** Frees the tuner that a guide read occupies. Returns a function that allows reads again. */
    suspendGuideReads() {
        return this.guideScheduler.suspend()
    }

    handleLineupChange(deviceId) {
        // A server's guide is matched against the lineups when it is read, so it must be read again.
        const serverIds = this.state.devices.filter(({ kind }) => kind === DeviceKind.DVR).map(({ id }) => id)
        for (const id of [deviceId, ...serverIds]) this.guidePlanner.clearHistory(id)
        this.guideStore.pruneProgrammes()
        this.guideScheduler.restartIteration()
    }

    restartPolling() {
        this.pollingController?.abort()
        if (!this.state.isLoaded || this.state.appState === 'background') return
        this.pollingController = new AbortController()
        this.deviceMonitor.start(this.pollingController.signal)
        this.guideScheduler.start(this.pollingController.signal)
    }
}
