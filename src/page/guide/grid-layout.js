import { createRange } from '../../common/collection.js'
import { MINUTE_MS } from '../../common/number.js'

export const SLOT_MS = 30 * MINUTE_MS
const SLOT_COUNT = 48
// Stations leave a few minutes between programmes; such a hole is too narrow for a label.
const MIN_LABELLED_HOLE_MS = 20 * MINUTE_MS

export function getGridStartMs(nowMs) {
    return nowMs - (nowMs % SLOT_MS)
}

/** Slots are equal steps of UTC, so a change of the clocks repeats or skips labels and moves nothing. */
export function createGridLayout(startMs, fontScale) {
    const slotWidth = Math.round(150 * Math.min(fontScale, 1.5))
    return {
        startMs,
        endMs: startMs + SLOT_COUNT * SLOT_MS,
        slotStartTimes: createRange(SLOT_COUNT).map((index) => startMs + index * SLOT_MS),
        slotWidth,
        timelineWidth: SLOT_COUNT * slotWidth,
        channelWidth: Math.round(88 * Math.min(fontScale, 1.3)),
        rowHeight: Math.round(24 + 40 * fontScale),
        headerHeight: Math.round(14 + 20 * fontScale),
        getX: (timeMs) => ((timeMs - startMs) / SLOT_MS) * slotWidth,
    }
}

/** Returns `{ startMs, endMs, programme }` cells within the grid. `programme` is null for a stretch without listings. */
export function listRowCells(programmes, { startMs, endMs }) {
    const cells = []
    function appendHoleUntil(holeEndMs) {
        const holeStartMs = cells.at(-1)?.endMs ?? startMs
        if (holeEndMs - holeStartMs >= MIN_LABELLED_HOLE_MS)
            cells.push({ startMs: holeStartMs, endMs: holeEndMs, programme: null })
    }

    for (const programme of programmes.filter(({ startAt, endAt }) => endAt > startMs && startAt < endMs)) {
        appendHoleUntil(programme.startAt)
        cells.push({ startMs: Math.max(programme.startAt, startMs), endMs: Math.min(programme.endAt, endMs), programme })
    }
    appendHoleUntil(endMs)
    return cells
}
