import { DeviceError, DeviceErrorCode, getDeviceErrorCode, NO_RESPONSE_CODES } from '../common/device-error.js'
import { DeviceStatus, isTuner } from '../common/device.js'
import { normalizeText } from '../common/text.js'
import { findDevice } from './household-state.js'

export const MAX_DEVICE_NAME_LENGTH = 64
// The tuner works, and may have channels later.
const NO_CHANNELS_CODES = [DeviceErrorCode.EMPTY_LINEUP, DeviceErrorCode.SCAN_IN_PROGRESS]

/** The saved tuners and DVR servers. */
export class DeviceStore {
    constructor({ state, storage, channelStore, deviceClient, clock }) {
        Object.assign(this, { state, storage, channelStore, deviceClient, clock })
    }

    restore({ devices }) {
        this.state.devices = devices.sort((first, second) => first.addedAt - second.addedAt)
    }

    /** Saves a described device with its lineup. A device that is already saved is updated, and keeps its name. */
    async addDevice(description, { addedBy, signal }) {
        const channels = isTuner(description) ? await this.fetchInitialLineup(description, signal) : null
        if (signal?.aborted) throw new DeviceError(DeviceErrorCode.ABORTED, `adding device ${description.id} was aborted`)

        if (!findDevice(this.state, description.id)) {
            this.state.devices.push({ ...description, addedBy, addedAt: this.clock.getUtcMs() })
        }
        this.markOnline(description)
        if (channels) this.channelStore.setLineup(description.id, channels)
    }

    /** Records that a saved device answered with `description`, possibly from a new address. */
    markOnline(description) {
        const device = findDevice(this.state, description.id)
        if (!device) return
        const previousIp = device.ip
        const changes = { ...description, name: device.name, status: DeviceStatus.ONLINE }
        const hasChanged = Object.entries(changes).some(([field, value]) => device[field] !== value)
        Object.assign(device, changes, { lastSeenAt: this.clock.getUtcMs() })
        if (hasChanged) this.storage.saveDevice(device)

        if (previousIp !== device.ip && isTuner(device)) {
            const moveChannel = (channel) => ({ ...channel, streamUrl: channel.streamUrl.replace(previousIp, device.ip) })
            this.channelStore.setLineup(device.id, this.channelStore.getLineup(device.id).map(moveChannel))
        }
    }

    /** A scan result updates only an offline device, because two bridges can share one id. */
    markFound(description) {
        if (findDevice(this.state, description.id)?.status === DeviceStatus.OFFLINE) this.markOnline(description)
    }

    markOffline(deviceId) {
        const device = findDevice(this.state, deviceId)
        if (device?.status !== DeviceStatus.ONLINE) return
        device.status = DeviceStatus.OFFLINE
        this.storage.saveDevice(device)
    }

    /** Returns false, and changes nothing, if `nameText` is blank. */
    renameDevice(deviceId, nameText) {
        const device = findDevice(this.state, deviceId)
        const name = normalizeText(nameText, MAX_DEVICE_NAME_LENGTH)
        if (!device || name === null) return false
        device.name = name
        this.storage.saveDevice(device)
        return true
    }

    /** A rejection leaves the saved lineup unchanged. */
    async refreshLineup(deviceId, { signal } = {}) {
        const device = findDevice(this.state, deviceId)
        try {
            const channels = await this.deviceClient.getLineup(device, { signal })
            // The device may have been removed while the request was pending.
            if (findDevice(this.state, deviceId) === device) this.channelStore.setLineup(deviceId, channels)
        } catch (error) {
            if (NO_RESPONSE_CODES.includes(error.code)) this.markOffline(deviceId)
            throw error
        }
    }

    removeDevice(deviceId) {
        this.state.devices = this.state.devices.filter((device) => device.id !== deviceId)
        this.channelStore.removeDevice(deviceId)
        this.storage.removeDevice(deviceId)
    }

    async fetchInitialLineup(description, signal) {
        try {
            return await this.deviceClient.getLineup(description, { signal })
        } catch (error) {
            if (NO_CHANNELS_CODES.includes(getDeviceErrorCode(error))) return null
            throw error
        }
    }
}
