import { SeekTable } from './seek-table.js'

// Position events from before a seek can still arrive for this long.
const STALE_EVENT_WINDOW_MS = 300
const SEEK_TOLERANCE_MS = 1500
const MAX_SEEK_ATTEMPTS = 5

/** Seeks a recording by byte fraction, and repeats the seek with a better estimate until it lands near its target. */
export class UrlSeeker {
    /** An engine reports the time of its picture, but the fraction of its read position, which is `readAheadMs` later. */
    constructor({ videoBinding, clock, readAheadMs }) {
        Object.assign(this, { videoBinding, clock, readAheadMs })
        this.seekTable = new SeekTable()
        this.activeSeek = null
    }

    get isSeeking() {
        return this.activeSeek !== null
    }

    requestSeek(targetMs) {
        this.activeSeek = { targetMs, attemptCount: 0, sentAtMs: Infinity }
    }

    sendSeek(durationMs) {
        this.activeSeek.attemptCount++
        this.activeSeek.sentAtMs = this.clock.getMonotonicMs()
        this.videoBinding.seek(this.seekTable.estimateFraction(this.activeSeek.targetMs, durationMs))
    }

    handlePosition({ fraction, timeMs }, durationMs) {
        const { activeSeek } = this
        if (activeSeek && this.clock.getMonotonicMs() - activeSeek.sentAtMs < STALE_EVENT_WINDOW_MS) return
        this.seekTable.addSample({ fraction, timeMs: timeMs + this.readAheadMs })
        if (activeSeek === null) return

        const hasMissed = Math.abs(timeMs - activeSeek.targetMs) > SEEK_TOLERANCE_MS
        if (hasMissed && activeSeek.attemptCount < MAX_SEEK_ATTEMPTS) this.sendSeek(durationMs)
        else this.activeSeek = null
    }
}
