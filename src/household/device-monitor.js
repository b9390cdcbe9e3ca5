import { createChildAbortController } from '../common/abort.js'
import { startInterval } from '../common/clock.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../common/device-error.js'
import { DeviceStatus } from '../common/device.js'
import { MINUTE_MS } from '../common/number.js'
import { canContactDevice, findDevice } from './household-state.js'

export const PING_INTERVAL_MS = 5000
const OFFLINE_FAILURE_COUNT = 3
// A background scan uses fewer connections than one that the user waits for, and backs off while it finds nothing.
const RELOCATION_CONCURRENCY = 16
const MIN_RELOCATION_DELAY_MS = MINUTE_MS
const MAX_RELOCATION_DELAY_MS = 30 * MINUTE_MS

/** Pings the saved devices, and scans the network for those that stop answering at their saved address. */
export class DeviceMonitor {
    constructor({ state, deviceStore, deviceClient, clock }) {
        Object.assign(this, { state, deviceStore, deviceClient, clock })
        this.failureCountsByDevice = new WeakMap()
    }

    /** Runs until `signal` aborts. */
    start(signal) {
        const relocation = { isScanning: false, nextScanAtMs: 0, delayMs: MIN_RELOCATION_DELAY_MS }
        const checkDevices = async () => {
            await Promise.all(this.state.devices.map((device) => this.pingDevice(device, signal)))
            if (!signal.aborted) await this.relocateDevices(relocation, signal)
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

    /** A server with no hardware id is identified by its address, so it cannot be recognized at another. */
    listRelocatableDevices() {
        return this.state.devices.filter(
            ({ id, ip, port, status }) => status === DeviceStatus.OFFLINE && id !== `${ip}:${port}`,
        )
    }

    async relocateDevices(relocation, signal) {
        if (this.listRelocatableDevices().length === 0) {
            relocation.controller?.abort()
            Object.assign(relocation, { nextScanAtMs: 0, delayMs: MIN_RELOCATION_DELAY_MS })
            return
        }
        if (relocation.isScanning || !this.state.network.isOnLan || this.clock.getMonotonicMs() < relocation.nextScanAtMs)
            return

        const controller = createChildAbortController(signal)
        Object.assign(relocation, { controller, isScanning: true })
        await this.deviceClient.discover({
            ownAddress: this.state.network.ipAddress ?? this.listRelocatableDevices()[0].ip,
            concurrency: RELOCATION_CONCURRENCY,
            signal: controller.signal,
            onDevice: (description) => {
                const device = this.listRelocatableDevices().find(({ id }) => id === description.id)
                if (device) this.recordSuccess(device, description)
                if (this.listRelocatableDevices().length === 0) controller.abort()
            },
        })
        controller.abort()
        relocation.isScanning = false
        relocation.nextScanAtMs = this.clock.getMonotonicMs() + relocation.delayMs
        relocation.delayMs = Math.min(2 * relocation.delayMs, MAX_RELOCATION_DELAY_MS)
    }
}
