import { setTimeout as delay } from 'node:timers/promises'

/** Polls `getResult` until it returns a truthy value, and returns that value. */
export async function waitUntil(getResult, timeoutMs = 10_000) {
    const deadlineMs = performance.now() + timeoutMs
    for (;;) {
        const result = await getResult()
        if (result) return result
        if (performance.now() > deadlineMs) throw new Error(`condition was still false after ${timeoutMs} ms: ${getResult}`)
        await delay(5)
    }
}
