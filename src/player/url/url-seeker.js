import { SeekTable } from './seek-table.js'

// Position events from before a seek can still arrive for this long.
const STALE_EVENT_WINDOW_MS = 300
const SEEK_TOLERANCE_MS = 1500
const MAX_SEEK_ATTEMPTS = 5

/** Seeks a recording by byte fraction, and repeats the seek with a better estimate until it lands near its target. */
export class UrlSeeker {
    constructor({ videoBinding, clock }) {
        Object.assign(this, { videoBinding, clock })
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

    /** `playheadMs` is the time of the picture that goes with `position`. */
    handlePosition(position, playheadMs, durationMs) {
        const { activeSeek } = this
        if (activeSeek && this.clock.getMonotonicMs() - activeSeek.sentAtMs < STALE_EVENT_WINDOW_MS) return
        this.seekTable.addSample(position)
        if (activeSeek === null) return

        const hasMissed = Math.abs(playheadMs - activeSeek.targetMs) > SEEK_TOLERANCE_MS
        if (hasMissed && activeSeek.attemptCount < MAX_SEEK_ATTEMPTS) this.sendSeek(durationMs)
        else this.activeSeek = null
    }
}
