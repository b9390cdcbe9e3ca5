import { SortedQueue } from './sorted-queue.js'

// Roll-up text changes up to 30 times a second. Four snapshots a second, each one string, bound the memory use.
const SNAPSHOT_INTERVAL_MS = 250
const POSITION_CHARACTER_BASE = 0x30

function encodeRows(rows) {
    const encodePosition = (position) => String.fromCharCode(POSITION_CHARACTER_BASE + position)
    return rows.flatMap(({ row, column, text }) => [encodePosition(row), encodePosition(column), text, '\n']).join('')
}

function decodeRows(snapshot) {
    const lines = snapshot.split('\n').slice(0, -1)
    return lines.map((line) => ({
        row: line.charCodeAt(0) - POSITION_CHARACTER_BASE,
        column: line.charCodeAt(1) - POSITION_CHARACTER_BASE,
        text: line.slice(2),
    }))
}

/** What one caption channel displays at each time in the buffer. */
export class CaptionLog {
    constructor() {
        this.snapshots = new SortedQueue()
    }

    append(timeMs, rows) {
        this.snapshots.append(Math.round(timeMs / SNAPSHOT_INTERVAL_MS) * SNAPSHOT_INTERVAL_MS, encodeRows(rows))
    }

    getRowsAt(timeMs) {
        return decodeRows(this.snapshots.findFloorValue(timeMs) ?? '')
    }

    dropBefore(timeMs) {
        this.snapshots.dropSupersededAt(timeMs)
    }
}
