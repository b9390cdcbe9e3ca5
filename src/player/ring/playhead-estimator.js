// The usual time from a seek to a moving picture.
const SEEK_LATENCY_MS = 150
// Position events from before a seek can still arrive for this long.
const STALE_EVENT_WINDOW_MS = 200
// For this long after a seek, the picture's position is bounded by the seek target, which reveals the true read-ahead.
const CALIBRATION_WINDOW_MS = 2500
const MIN_EXCESS_READ_AHEAD_MS = 150
const MAX_READ_AHEAD_MS = 4000
const MAX_SEEK_UNDERSHOOT_MS = 500
const CORRECTION_GAIN = 0.5

/**
 * Estimates the time of the picture on screen. The engine reports only its read position, about four times a second, so
 * the estimate runs on the clock and is corrected by each report.
 */
export class PlayheadEstimator {
    constructor(clock, expectedReadAheadMs) {
        this.clock = clock
        this.expectedReadAheadMs = expectedReadAheadMs
        this.readAheadMs = expectedReadAheadMs
        this.resetAt(0)
    }

    /** The time that the engine has spent unpaused since the last seek. */
    get runningMs() {
        return this.previousRunsMs + (this.runStartedAtMs === null ? 0 : this.clock.getMonotonicMs() - this.runStartedAtMs)
    }

    /** The running time since the last plausible report. */
    get unconfirmedMs() {
        return this.runningMs - (this.lastReportRunningMs ?? 0)
    }

    get isConfirmed() {
        return this.lastReportRunningMs !== null
    }

    get playheadMs() {
        return Math.max(this.minPlayheadMs, this.seekTimeMs + this.runningMs + this.correctionMs)
    }

    /** Also stops the estimate, until `setRunning(true)`. */
    resetAt(timeMs) {
        this.seekTimeMs = timeMs
        this.minPlayheadMs = timeMs
        this.correctionMs = -SEEK_LATENCY_MS
        this.previousRunsMs = 0
        this.runStartedAtMs = null
        this.lastReportRunningMs = null
    }

    setRunning(isRunning) {
        this.previousRunsMs = this.runningMs
        this.runStartedAtMs = isRunning ? this.clock.getMonotonicMs() : null
    }

    /** False for a report from before the last seek. */
    isPlausibleReadTime(readTimeMs) {
        const distanceMs = readTimeMs - this.seekTimeMs
        return distanceMs >= -MAX_SEEK_UNDERSHOOT_MS && distanceMs <= this.runningMs + MAX_READ_AHEAD_MS
    }

    reportReadTime(readTimeMs) {
        const { runningMs } = this
        if (runningMs < STALE_EVENT_WINDOW_MS) return
        // The picture cannot be later than this, so the engine reads at least `minReadAheadMs` ahead.
        const maxPlayheadMs = this.seekTimeMs + runningMs
        const minReadAheadMs = readTimeMs - maxPlayheadMs
        if (!this.isConfirmed && !this.isPlausibleReadTime(readTimeMs)) return

        if (runningMs < CALIBRATION_WINDOW_MS) {
            const isExcessive = minReadAheadMs > this.expectedReadAheadMs + MIN_EXCESS_READ_AHEAD_MS
            this.readAheadMs = isExcessive ? minReadAheadMs + SEEK_LATENCY_MS : this.expectedReadAheadMs
        }
        const errorMs = readTimeMs - this.readAheadMs - (maxPlayheadMs + this.correctionMs)
        // After the first report the estimate only moves forward, so that captions never step back.
        if (this.isConfirmed) this.minPlayheadMs = this.playheadMs
        this.correctionMs += errorMs * (this.isConfirmed ? CORRECTION_GAIN : 1)
        this.lastReportRunningMs = runningMs
    }
}
