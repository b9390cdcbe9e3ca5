// libVLC ends playback at the end of a file instead of waiting. All margins are in addition to its read-ahead.
const PAUSE_MARGIN_MS = 70
const START_MARGIN_MS = 200
const RESUME_MARGIN_MS = 900
const MIN_MARGIN_INCREASE_MS = 400
const MAX_EXTRA_MARGIN_MS = 5000

/** Keeps the engine's read position behind the write position. */
export class UnderrunGuard {
    constructor(estimator) {
        this.estimator = estimator
        this.extraMarginMs = 0
        this.isStarved = false
    }

    /** How much must be buffered after a keyframe to start there. It is also the distance of "live" from the newest data. */
    get startDistanceMs() {
        return this.readDistanceMs + START_MARGIN_MS
    }

    get readDistanceMs() {
        const { readAheadMs, expectedReadAheadMs } = this.estimator
        return Math.max(readAheadMs, expectedReadAheadMs + this.extraMarginMs)
    }

    /** `availableMs` is the buffered time after the playhead. */
    update(availableMs) {
        this.isStarved = availableMs < this.readDistanceMs + (this.isStarved ? RESUME_MARGIN_MS : PAUSE_MARGIN_MS)
    }

    reset() {
        this.isStarved = false
    }

    /** The engine reached the write position, so this device needs more margin than it had. */
    increaseMargin() {
        const currentExtraMs = this.readDistanceMs - this.estimator.expectedReadAheadMs
        this.extraMarginMs = Math.min(1.5 * currentExtraMs + MIN_MARGIN_INCREASE_MS, MAX_EXTRA_MARGIN_MS)
    }
}
