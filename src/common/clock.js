/** The time source for all non-React code. Tests pass a fake with the same three methods. */
export const systemClock = {
    getUtcMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),

    /** Returns a function that cancels the timeout. */
    startTimeout(callback, delayMs) {
        const timeoutId = setTimeout(callback, delayMs)
        return () => clearTimeout(timeoutId)
    },
}

/** Resolves after `delayMs`, or as soon as `signal` aborts. Never rejects. */
export function sleep(clock, delayMs, signal) {
    if (signal.aborted) return Promise.resolve()
    return new Promise((resolve) => {
        const cancelTimeout = clock.startTimeout(finishSleep, delayMs)
        signal.addEventListener('abort', finishSleep)

        function finishSleep() {
            cancelTimeout()
            signal.removeEventListener('abort', finishSleep)
            resolve()
        }
    })
}

/** Calls `callback` every `intervalMs` until `signal` aborts. */
export function startInterval(clock, callback, intervalMs, signal) {
    if (signal.aborted) return
    let cancelTimeout = clock.startTimeout(runCallback, intervalMs)
    signal.addEventListener('abort', () => cancelTimeout())

    function runCallback() {
        cancelTimeout = clock.startTimeout(runCallback, intervalMs)
        callback()
    }
}
