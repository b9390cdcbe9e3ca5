// libVLC 3 reads a file through a cache (modules/stream_filter/cache_read.c). Each refill is as large as all that was
// consumed since the last one, so replaying cached bytes enlarges every later refill. A refill that reaches the write
// position ends playback there, or after a wrap caches bytes of the previous cycle.

// The refill size after libVLC has probed a new file, rounded up.
export const INITIAL_REFILL_BYTES = 144 * 1024
// In a smaller file the probes of its start and end meet, and libVLC never reads past that end.
export const MIN_OPEN_FILE_BYTES = 256 * 1024
const MAX_CACHED_RUN_BYTES = 4 * 1024 * 1024

/** Tracks which bytes one engine instance may have cached, and so which seeks it can take safely. */
export class VlcReadCache {
    constructor(fileSizeAtOpen) {
        this.probedTail = { startOffset: fileSizeAtOpen - MIN_OPEN_FILE_BYTES, endOffset: fileSizeAtOpen }
        this.runs = [{ startOffset: 0, endOffset: 0 }]
        this.hasLargeRefills = false
    }

    recordReadOffset(offset) {
        const run = this.runs.at(-1)
        run.endOffset = Math.max(run.endOffset, offset)
    }

    /** A seek directly after opening cannot replay more than the probe, which INITIAL_REFILL_BYTES allows for. */
    recordSeek(offset, isDirectlyAfterOpen) {
        this.hasLargeRefills ||= !isDirectlyAfterOpen && this.runs.some((run) => mayContainOffset(run, offset))
        this.runs.push({ startOffset: offset, endOffset: offset })
    }

    /** `writeDistanceBytes` is the distance from `offset` to the write position. */
    canSeekTo(offset, writeDistanceBytes) {
        if (mayContainOffset(this.probedTail, offset)) return false
        // Twice the largest refill, because the distance varies with the bitrate.
        if (writeDistanceBytes >= 2 * MAX_CACHED_RUN_BYTES) return true
        return !this.hasLargeRefills && !this.runs.some((run) => mayContainOffset(run, offset))
    }

    /** Whether the next refill is certain to end before the write position, given the underrun guard's own margin. */
    canContinue(writeDistanceBytes) {
        return !this.hasLargeRefills || writeDistanceBytes > 1.25 * MAX_CACHED_RUN_BYTES
    }
}

function mayContainOffset({ startOffset, endOffset }, offset) {
    // The engine has read on since its last position report.
    const unreportedBytes = 1024 * 1024
    return offset >= Math.max(startOffset, endOffset - MAX_CACHED_RUN_BYTES) && offset <= endOffset + unreportedBytes
}
