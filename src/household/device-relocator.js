import { createChildAbortController } from '../common/abort.js'
import { createAddressId, DeviceStatus } from '../common/device.js'
import { MINUTE_MS } from '../common/number.js'

// A background scan uses fewer connections than one that the user waits for, and backs off while it finds nothing.
const SCAN_CONCURRENCY = 16
const MIN_SCAN_DELAY_MS = MINUTE_MS
const MAX_SCAN_DELAY_MS = 30 * MINUTE_MS

/** Scans the network for offline devices, in case the router has given them new addresses. */
export class DeviceRelocator {
    constructor({ state, deviceStore, deviceClient, clock }) {
        Object.assign(this, { state, deviceStore, deviceClient, clock })
        this.scanController = null
        this.isSuspended = false
        this.resetBackoff()
    }

    resetBackoff() {
        this.nextScanAtMs = 0
        this.scanDelayMs = MIN_SCAN_DELAY_MS
    }

    /** A search by the user finds moved devices too, and two scans at once would exceed Android's request limit. */
    setSuspended(isSuspended) {
        this.isSuspended = isSuspended
        if (isSuspended) this.scanController?.abort()
    }

    /** A server with no hardware id is identified by its address, so it cannot be recognized at another. */
    listMissingDevices() {
        return this.state.devices.filter(
            (device) => device.status === DeviceStatus.OFFLINE && device.id !== createAddressId(device),
        )
    }

    async scanIfDue(signal) {
        const [missingDevice] = this.listMissingDevices()
        if (!missingDevice) {
            this.scanController?.abort()
            this.resetBackoff()
            return
        }
        const { isOnLan, ipAddress } = this.state.network
        const isScanning = this.scanController?.signal.aborted === false
        if (isScanning || this.isSuspended || !isOnLan || this.clock.getMonotonicMs() < this.nextScanAtMs) return

        const controller = createChildAbortController(signal)
        this.scanController = controller
        await this.deviceClient.discover({
            ownAddress: ipAddress ?? missingDevice.ip,
            concurrency: SCAN_CONCURRENCY,
            signal: controller.signal,
            onDevice: (description) => {
                this.deviceStore.markFound(description)
                if (this.listMissingDevices().length === 0) controller.abort()
            },
        })
        if (controller.signal.aborted) return
        controller.abort()
        this.nextScanAtMs = this.clock.getMonotonicMs() + this.scanDelayMs
        this.scanDelayMs = Math.min(2 * this.scanDelayMs, MAX_SCAN_DELAY_MS)
    }
}
