// A channel's programmes are an immutable array, sorted by start time, with no overlaps.

import { HOUR_MS } from '../../common/number.js'

// 24 hours, plus the interval between refreshes.
const GUIDE_HORIZON_MS = 27 * HOUR_MS

function isOverlapping(first, second) {
    return first.startAt < second.endAt && second.startAt < first.endAt
}

function removeOverlaps(sortedProgrammes) {
    return sortedProgrammes
        .map((programme, index) => {
            const nextStartAt = sortedProgrammes[index + 1]?.startAt ?? Infinity
            return programme.endAt > nextStartAt ? { ...programme, endAt: nextStartAt } : programme
        })
        .filter((programme) => programme.endAt > programme.startAt)
}

// Titles are broadcast more often than synopses, so a short read can lack a synopsis that is already known.
function keepKnownSynopsis(programme, cachedProgrammes) {
    if (programme.synopsis !== null) return programme
    const cached = cachedProgrammes.find(({ startAt, title }) => startAt === programme.startAt && title === programme.title)
    return cached ? { ...programme, synopsis: cached.synopsis } : programme
}

/** Received programmes replace the cached ones that they overlap. */
export function mergeProgrammes(cachedProgrammes, receivedProgrammes, nowMs) {
    const received = receivedProgrammes
        .filter(({ startAt, endAt }) => endAt > Math.max(startAt, nowMs) && startAt < nowMs + GUIDE_HORIZON_MS)
        .map((programme) => keepKnownSynopsis(programme, cachedProgrammes))
    const retained = cachedProgrammes.filter((cached) => !received.some((programme) => isOverlapping(cached, programme)))
    return removeOverlaps([...retained, ...received].sort((first, second) => first.startAt - second.startAt))
}

export function isAiring({ startAt, endAt }, timeMs) {
    return startAt <= timeMs && timeMs < endAt
}

export function getProgress({ startAt, endAt }, timeMs) {
    return (timeMs - startAt) / (endAt - startAt)
}

/** Returns the programme that airs at `timeMs` (or undefined), and those that follow. */
export function getCurrentAndUpcoming(programmes = [], timeMs) {
    return {
        current: programmes.find((programme) => isAiring(programme, timeMs)),
        upcoming: programmes.filter(({ startAt }) => startAt > timeMs),
    }
}
