import { createChildAbortController } from '../../common/abort.js'
import { sleep } from '../../common/clock.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../../common/device-error.js'
import { DeviceKind } from '../../common/device.js'

const IDLE_INTERVAL_MS = 30_000
const TUNER_POLL_INTERVAL_MS = 5000

/** Runs the planner's due reads one at a time, and yields the tuner whenever the viewer needs one. */
export class GuideScheduler {
    constructor({ state, guideStore, guidePlanner, channelStore, deviceClient, clock }) {
        Object.assign(this, { state, guideStore, guidePlanner, channelStore, deviceClient, clock })
        this.suspensionCount = 0
        this.activeRead = null
        this.iterationController = null
    }

    /** Runs until `signal` aborts. */
    async start(signal) {
        while (!signal.aborted) {
            const controller = createChildAbortController(signal)
            this.iterationController = controller
            this.guideStore.pruneProgrammes()
            const dueReads = this.suspensionCount > 0 ? [] : this.guidePlanner.listDueReads()
            const hasRead = await this.runFirstAllowedRead(dueReads, controller.signal)
            if (!hasRead && !controller.signal.aborted) {
                this.state.guideStatus = dueReads.length > 0 ? 'waiting-for-tuner' : 'idle'
                if (this.suspensionCount === 0) this.guideStore.saveChanges()
                await sleep(this.clock, dueReads.length > 0 ? TUNER_POLL_INTERVAL_MS : IDLE_INTERVAL_MS, controller.signal)
            }
            controller.abort()
        }
    }

    /** Plans again at once. A read in progress continues if it is still the most urgent. */
    reschedule() {
        const { activeRead } = this
        const [nextRead] = activeRead ? this.guidePlanner.listDueReads() : []
        const isStillFirst =
            nextRead && nextRead.source.key === activeRead.source.key && nextRead.isFullDay === activeRead.isFullDay
        if (!isStillFirst) this.restartIteration()
    }

    /** Plans again at once, and closes a read in progress. */
    restartIteration() {
        this.iterationController?.abort()
    }

    /** Closes a read in progress at once, and starts none until the returned function is called. */
    suspend() {
        this.suspensionCount++
        this.restartIteration()
        return () => {
            this.suspensionCount--
            this.reschedule()
        }
    }

    /** Returns false if every due read would need a tuner that it may not take. */
    async runFirstAllowedRead(dueReads, signal) {
        const freeCountsByDevice = new Map()
        for (const read of dueReads) {
            try {
                if (!(await this.isReadAllowed(read, freeCountsByDevice, signal))) continue
                this.guidePlanner.recordSuccess(read, await this.runRead(read, signal))
            } catch (error) {
                if (getDeviceErrorCode(error) === DeviceErrorCode.TUNERS_BUSY) return false
                if (!signal.aborted) this.guidePlanner.recordFailure(read)
            }
            return true
        }
        return false
    }

    async isReadAllowed(read, freeCountsByDevice, signal) {
        const { device } = read.source
        if (device.kind === DeviceKind.DVR) return true
        if (!freeCountsByDevice.has(device)) {
            const tuners = await this.deviceClient.getTunerStatus(device, { signal })
            freeCountsByDevice.set(device, tuners.filter((tuner) => tuner.isFree).length)
        }
        return freeCountsByDevice.get(device) > (this.guidePlanner.canUseLastTuner(read) ? 0 : 1)
    }

    /** Returns whether any programme arrived. */
    async runRead(read, signal) {
        const { device, channels } = read.source
        let hasProgrammes = false
        this.activeRead = read
        this.state.guideStatus = 'reading'
        try {
            await this.deviceClient.getGuide(device, {
                // A multiplex can carry listings for the channels of other multiplexes too.
                channels: device.kind === DeviceKind.DVR ? channels : this.channelStore.getLineup(device.id),
                multiplexChannel: channels[0],
                isFullDay: read.isFullDay,
                signal,
                onProgrammes: (programmes) => {
                    if (signal.aborted || programmes.length === 0) return
                    hasProgrammes = true
                    this.guideStore.addProgrammes(programmes.map((programme) => ({ ...programme, deviceId: device.id })))
                },
            })
        } finally {
            if (this.activeRead === read) this.activeRead = null
        }
        return hasProgrammes
    }
}
