/** Map.groupBy, which Node 20 lacks. */
export function groupBy(items, getKey) {
    const groups = new Map()
    for (const item of items) {
        const key = getKey(item)
        if (!groups.has(key)) groups.set(key, [])
        groups.get(key).push(item)
    }
    return groups
}

/** Keeps the first item for each key, in input order. */
export function removeDuplicates(items, getKey) {
    return [...groupBy(items, getKey).values()].map(([firstItem]) => firstItem)
}

export function createRange(length) {
    return Array.from({ length }, (_, index) => index)
}

/** Awaits `runTask(item)` for every item, in order, with at most `concurrency` tasks pending. */
export async function runConcurrently(items, concurrency, runTask) {
    let nextIndex = 0
    async function runWorker() {
        while (nextIndex < items.length) await runTask(items[nextIndex++])
    }
    await Promise.all(createRange(concurrency).map(runWorker))
}
