const MAX_TAP_DURATION_MS = 350
const MAX_TAP_INTERVAL_MS = 500

/**
 * Recognizes a two-finger double-tap from raw touches. Gesture Handler's own tap counts each finger that lands in a
 * separate frame as another tap on iOS.
 */
export class TwoFingerTapCounter {
    constructor(clock) {
        this.clock = clock
        this.contact = null
        this.previousTapAtMs = -Infinity
    }

    handleTouchesDown(touchCount) {
        if (this.contact === null || touchCount <= this.contact.maxTouchCount)
            this.contact = { startedAtMs: this.clock.getMonotonicMs() }
        this.contact.maxTouchCount = touchCount
    }

    /** Call when a finger lifts. Returns true if that completes a double-tap. */
    handleTouchesUp() {
        const { contact } = this
        if (contact === null) return false
        this.contact = null

        const nowMs = this.clock.getMonotonicMs()
        const isTap = contact.maxTouchCount === 2 && nowMs - contact.startedAtMs <= MAX_TAP_DURATION_MS
        const isDoubleTap = isTap && contact.startedAtMs - this.previousTapAtMs <= MAX_TAP_INTERVAL_MS
        this.previousTapAtMs = isTap && !isDoubleTap ? nowMs : -Infinity
        return isDoubleTap
    }
}
