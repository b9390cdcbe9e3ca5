import { sleep } from '../../common/clock.js'
import { DeviceErrorCode } from '../../common/device-error.js'
import { STALL_THRESHOLD_MS } from '../session.js'
import { runTunerConnection } from './tuner-connection.js'

// A device frees a tuner up to 2 s after its connection closes.
const BUSY_RETRY_DURATION_MS = 3000
const BUSY_RETRY_INTERVAL_MS = 250
const RECONNECT_INTERVAL_MS = 1000
// A shorter outage is reported only as a stall.
const OUTAGE_ERROR_THRESHOLD_MS = 10_000
const TRY_OTHER_TUNER_CODES = [
    DeviceErrorCode.TUNERS_BUSY,
    DeviceErrorCode.SCAN_IN_PROGRESS,
    DeviceErrorCode.TIMEOUT,
    DeviceErrorCode.UNREACHABLE,
]

/** Keeps one channel flowing into a recorder. A tune that fails stays failed; a stream that has played reconnects. */
export class TunerStream {
    constructor({ channelId, recorder, household, deviceClient, clock }) {
        Object.assign(this, { channelId, recorder, household, deviceClient, clock })
        this.controller = null
        this.errorCode = null
        this.lastDataAtMs = null
        this.lastKeyframeAtMs = 0
        this.resumeGuideReads = null
    }

    get isStalled() {
        return this.lastDataAtMs !== null && this.clock.getMonotonicMs() - this.lastDataAtMs > STALL_THRESHOLD_MS
    }

    /** Closes the current connection first, if there is one. */
    async start() {
        this.stop()
        const controller = new AbortController()
        this.controller = controller
        this.errorCode = null
        this.lastKeyframeAtMs = this.clock.getMonotonicMs()
        try {
            await this.reconnectUntilFailure(controller.signal)
        } finally {
            if (this.controller === controller) this.stop()
        }
    }

    /** Frees the tuner synchronously. */
    stop() {
        this.controller?.abort()
        this.controller = null
        this.lastDataAtMs = null
        this.recorder.handleDisconnect()
        this.allowGuideReads()
    }

    allowGuideReads() {
        this.resumeGuideReads?.()
        this.resumeGuideReads = null
    }

    async reconnectUntilFailure(signal) {
        while (!signal.aborted) {
            this.resumeGuideReads ??= this.household.suspendGuideReads()
            const errorCode = await this.streamFromAnyTuner(signal)
            if (signal.aborted) return

            const outageMs = this.clock.getMonotonicMs() - this.lastKeyframeAtMs
            const isBusyRetry = errorCode === DeviceErrorCode.TUNERS_BUSY && outageMs < BUSY_RETRY_DURATION_MS
            const isFinal = errorCode === DeviceErrorCode.PROTECTED || (this.recorder.keyframeCount === 0 && !isBusyRetry)
            if (isFinal || outageMs >= OUTAGE_ERROR_THRESHOLD_MS) this.errorCode = errorCode
            if (isFinal) return
            await sleep(this.clock, isBusyRetry ? BUSY_RETRY_INTERVAL_MS : RECONNECT_INTERVAL_MS, signal)
        }
    }

    /** Returns the error code that best explains why no tuner is streaming. */
    async streamFromAnyTuner(signal) {
        const { deviceClient, clock, recorder } = this
        const onData = (nowMs) => (this.lastDataAtMs = nowMs)
        const onKeyframe = () => {
            this.errorCode = null
            this.lastKeyframeAtMs = this.lastDataAtMs
            this.allowGuideReads()
        }

        const errorCodes = []
        for (const channel of this.household.listEquivalentChannels(this.channelId)) {
            const errorCode = await runTunerConnection({
                deviceClient,
                clock,
                recorder,
                channel,
                signal,
                onData,
                onKeyframe,
            })
            if (signal.aborted) return errorCode
            recorder.handleDisconnect()
            if (!TRY_OTHER_TUNER_CODES.includes(errorCode)) return errorCode
            errorCodes.push(errorCode)
        }
        return errorCodes.find((code) => code === DeviceErrorCode.TUNERS_BUSY) ?? errorCodes[0] ?? DeviceErrorCode.NOT_FOUND
    }
}
