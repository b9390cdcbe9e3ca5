export const RESERVED_STORAGE_BYTES = 500_000_000
// Kept even on a full phone.
const MIN_BUFFER_MS = 30_000
// The oldest data is unavailable for seeks this long before it is overwritten, so that it can finish playing.
export const OVERWRITE_MARGIN_MS = 5000

/** Decides where each cycle of the ring file ends. */
export class SizeBudget {
    constructor(capMs) {
        this.capMs = capMs
        this.storageLimitBytes = Infinity
        this.writeLimitBytes = Infinity
        this.maxGopBytes = 0
        this.isStorageLow = false
    }

    /** Kept free at the end of a cycle, because a cycle can end only at a keyframe. */
    get gopReserveBytes() {
        return 2 * this.maxGopBytes
    }

    updateFreeStorage(freeBytes, fileSize) {
        this.storageLimitBytes = freeBytes + fileSize - RESERVED_STORAGE_BYTES
        if (this.storageLimitBytes <= 0) this.isStorageLow = true
    }

    recordGopSize(byteCount) {
        this.maxGopBytes = Math.max(this.maxGopBytes, byteCount)
    }

    recordWriteFailure(offset) {
        this.writeLimitBytes = offset
        this.isStorageLow = true
    }

    recordCycleEnd(cycleDurationMs) {
        const isNearMinimum = cycleDurationMs < 2 * MIN_BUFFER_MS
        if (isNearMinimum && cycleDurationMs < this.capMs) this.isStorageLow = true
    }

    /** Whether the GOP that would start at `writeOffset` must start a new cycle at offset 0. */
    shouldWrap({ writeOffset, fileSize, cycleDurationMs }) {
        const requiredBytes = writeOffset + this.gopReserveBytes
        if (requiredBytes > this.writeLimitBytes) return true
        if (requiredBytes <= fileSize) return false
        const seekableMs = cycleDurationMs - OVERWRITE_MARGIN_MS
        return seekableMs >= this.capMs || (requiredBytes > this.storageLimitBytes && seekableMs >= MIN_BUFFER_MS)
    }
}
