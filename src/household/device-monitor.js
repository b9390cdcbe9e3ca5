import { startInterval } from '../common/clock.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../common/device-error.js'
import { canContactDevice, findDevice } from './household-state.js'

const PING_INTERVAL_MS = 5000
const OFFLINE_FAILURE_COUNT = 3

/** Pings the saved devices, and keeps their status. */
export class DeviceMonitor {
    constructor({ state, deviceStore, deviceRelocator, deviceClient, clock }) {
        Object.assign(this, { state, deviceStore, deviceRelocator, deviceClient, clock })
        this.failureCountsByDevice = new WeakMap()
    }

    /** Runs until `signal` aborts. */
    start(signal) {
        this.deviceRelocator.resetBackoff()
        const checkDevices = async () => {
            await Promise.all(this.state.devices.map((device) => this.pingDevice(device, signal)))
            if (!signal.aborted) await this.deviceRelocator.scanIfDue(signal)
        }
        checkDevices()
        startInterval(this.clock, checkDevices, PING_INTERVAL_MS, signal)
    }

    async pingDevice(device, signal) {
        if (!canContactDevice(this.state, device)) return this.recordFailure(device, DeviceErrorCode.UNREACHABLE)
        const { ip } = device
        // The device may be removed, or found at another address, while the ping is pending.
        const isResultCurrent = () => !signal.aborted && findDevice(this.state, device.id) === device && device.ip === ip
        try {
            const description = await this.deviceClient.ping(device, { signal })
            if (isResultCurrent()) this.recordSuccess(device, description)
        } catch (error) {
            const errorCode = getDeviceErrorCode(error)
            if (isResultCurrent()) this.recordFailure(device, errorCode)
        }
    }

    recordSuccess(device, description) {
        this.failureCountsByDevice.delete(device)
        this.deviceStore.markOnline(description)
    }

    recordFailure(device, errorCode) {
        const failureCount = (this.failureCountsByDevice.get(device) ?? 0) + 1
        this.failureCountsByDevice.set(device, failureCount)
        if (failureCount >= OFFLINE_FAILURE_COUNT || errorCode === DeviceErrorCode.ID_MISMATCH)
            this.deviceStore.markOffline(device.id)
    }
}
