import { setImmediate as waitForMicrotasks } from 'node:timers/promises'

const DEFAULT_START_UTC_MS = Date.parse('2027-03-01T12:10:00Z')

/** A clock that moves only in `advance`, so that hours of behavior take seconds. */
export class FakeClock {
    constructor(startUtcMs = DEFAULT_START_UTC_MS) {
        this.startUtcMs = startUtcMs
        this.elapsedMs = 0
        this.timers = new Set()
    }

    getUtcMs() {
        return this.startUtcMs + this.elapsedMs
    }

    getMonotonicMs() {
        return this.elapsedMs
    }

    startTimeout(callback, delayMs) {
        const timer = { callback, dueMs: this.elapsedMs + delayMs }
        this.timers.add(timer)
        return () => this.timers.delete(timer)
    }

    async advance(durationMs) {
        const endMs = this.elapsedMs + durationMs
        await waitForMicrotasks()
        for (let timer = this.findNextTimer(endMs); timer; timer = this.findNextTimer(endMs)) {
            this.timers.delete(timer)
            this.elapsedMs = timer.dueMs
            timer.callback()
            await waitForMicrotasks()
        }
        this.elapsedMs = endMs
    }

    /** Returns the time that passed. */
    async advanceUntil(isDone, timeoutMs = 60_000) {
        const startMs = this.elapsedMs
        await waitForMicrotasks()
        while (!isDone()) {
            if (this.elapsedMs - startMs >= timeoutMs)
                throw new Error(`condition was still false after ${timeoutMs} ms: ${isDone}`)
            await this.advance(20)
        }
        return this.elapsedMs - startMs
    }

    async advanceUntilSettled(promise) {
        let isSettled = false
        Promise.allSettled([promise]).then(() => (isSettled = true))
        await this.advanceUntil(() => isSettled)
        return promise
    }

    findNextTimer(endMs) {
        let nextTimer = null
        for (const timer of this.timers) {
            if (timer.dueMs <= endMs && timer.dueMs < (nextTimer?.dueMs ?? Infinity)) nextTimer = timer
        }
        return nextTimer
    }
}
