import { proxy, ref } from 'valtio/vanilla'

// The first pass over a /22 takes about 8.5 s. After this, an empty result is shown while the scan continues.
const INITIAL_RESULT_TIMEOUT_MS = 9000
const PROGRESS_STEP_COUNT = 50
// Android reports no address on Ethernet. This /22 covers the two most common home subnets.
const DEFAULT_OWN_ADDRESS = '192.168.1.1'

/** One screen's search for devices. */
export class DeviceSearch {
    constructor({ state: householdState, deviceStore, deviceRelocator, deviceClient, clock }) {
        Object.assign(this, { householdState, deviceStore, deviceRelocator, deviceClient, clock })
        this.state = proxy({ devices: ref([]), progress: 0, isSearching: true, isInitialResultDue: false })
        this.controller = null
    }

    /** Restarts the search if one is running. Earlier results stay listed. */
    async start() {
        this.stop()
        const { state, householdState } = this
        this.deviceRelocator.setSuspended(true)
        this.controller = new AbortController()
        const { signal } = this.controller
        Object.assign(state, { progress: 0, isSearching: true, isInitialResultDue: false })

        const cancelTimeout = this.clock.startTimeout(() => (state.isInitialResultDue = true), INITIAL_RESULT_TIMEOUT_MS)
        signal.addEventListener('abort', cancelTimeout)
        await this.deviceClient.discover({
            ownAddress: householdState.network.ipAddress ?? householdState.devices[0]?.ip ?? DEFAULT_OWN_ADDRESS,
            savedDevices: householdState.devices,
            signal,
            onDevice: (description) => this.addResult(description),
            onProgress: (progress) => {
                if (!signal.aborted) state.progress = Math.floor(progress * PROGRESS_STEP_COUNT) / PROGRESS_STEP_COUNT
            },
        })
        if (signal.aborted) return
        this.stop()
        Object.assign(state, { isSearching: false, isInitialResultDue: true })
    }

    stop() {
        this.controller?.abort()
        this.deviceRelocator.setSuspended(false)
    }

    clearResults() {
        this.state.devices = ref([])
    }

    addResult(description) {
        const descriptionsById = new Map([...this.state.devices, description].map((device) => [device.id, device]))
        this.state.devices = ref([...descriptionsById.values()])
        this.deviceStore.markFound(description)
    }
}
