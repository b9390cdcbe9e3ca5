import { clamp } from '../common/number.js'
import { OVERWRITE_MARGIN_MS } from './size-budget.js'
import { SortedQueue } from './sorted-queue.js'

const TIME_SAMPLE_INTERVAL_MS = 100

/**
 * Maps between times and offsets in the ring file. A cycle is one pass of the writer from offset 0; the file holds the
 * current cycle and what remains of the previous one. A position counts all indexed bytes and never wraps.
 */
export class RingIndex {
    constructor(capMs, { cycle = 0, endMs = 0 } = {}) {
        Object.assign(this, { capMs, cycle, endMs })
        this.keyframePositionsByTime = new SortedQueue()
        this.timesByPosition = new SortedQueue()
        this.lastSampleTimeMs = -Infinity
        this.endPosition = 0
        this.cycleStartPosition = 0
        this.cycleStartMs = null
        this.previousCycleStartPosition = null
    }

    get isEmpty() {
        return this.keyframePositionsByTime.length === 0
    }

    /** The time of the oldest keyframe that is available for a seek. */
    get startMs() {
        return this.isEmpty ? this.endMs : this.keyframePositionsByTime.getKey(0)
    }

    /** The oldest time that is not overwritten. */
    get oldestIntactMs() {
        return this.timesByPosition.getValue(0) ?? this.endMs
    }

    get hasPreviousCycle() {
        return this.keyframePositionsByTime.getValue(0) < this.cycleStartPosition
    }

    get writeOffset() {
        return this.endPosition - this.cycleStartPosition
    }

    startCycle() {
        this.cycle++
        this.previousCycleStartPosition = this.cycleStartPosition
        this.cycleStartPosition = this.endPosition
        this.cycleStartMs = null
    }

    addBlock({ timeMs, keyframeTimeMs }, byteCount) {
        const isKeyframe = keyframeTimeMs !== null
        if (isKeyframe) {
            this.keyframePositionsByTime.append(keyframeTimeMs, this.endPosition)
            this.cycleStartMs ??= keyframeTimeMs
        }
        if (isKeyframe || timeMs - this.lastSampleTimeMs >= TIME_SAMPLE_INTERVAL_MS) {
            this.timesByPosition.append(this.endPosition, timeMs)
            this.lastSampleTimeMs = timeMs
        }
        this.endPosition += byteCount
        this.endMs = timeMs
    }

    /** Drops the entries that are overwritten, about to be overwritten, or older than the cap. */
    evictEntries() {
        let startLimitMs = this.endMs - this.capMs
        if (this.previousCycleStartPosition !== null) {
            this.timesByPosition.dropBefore(
                Math.min(this.previousCycleStartPosition + this.writeOffset, this.cycleStartPosition),
            )
            const marginMs = Math.min(OVERWRITE_MARGIN_MS, (this.endMs - this.oldestIntactMs) / 3)
            startLimitMs = Math.max(startLimitMs, this.oldestIntactMs + marginMs)
        }
        this.keyframePositionsByTime.dropBefore(startLimitMs)
    }

    /** Returns `{ timeMs, cycle, offset }` of the keyframe nearest to `timeMs`, preferring those up to `maxTimeMs`. */
    findKeyframe(timeMs, maxTimeMs = Infinity) {
        const keyframes = this.keyframePositionsByTime
        const floorIndex = Math.max(0, keyframes.findFloorIndex(timeMs))
        const isNextNearer = keyframes.getKey(floorIndex + 1) - timeMs < timeMs - keyframes.getKey(floorIndex)
        const index = clamp(isNextNearer ? floorIndex + 1 : floorIndex, 0, keyframes.findFloorIndex(maxTimeMs))

        const position = keyframes.getValue(index)
        const isInCurrentCycle = position >= this.cycleStartPosition
        return {
            timeMs: keyframes.getKey(index),
            cycle: isInCurrentCycle ? this.cycle : this.cycle - 1,
            offset: position - (isInCurrentCycle ? this.cycleStartPosition : this.previousCycleStartPosition),
        }
    }

    /** Returns the decode time of the data that `cycle` wrote at `offset`, limited to that cycle's end. */
    getTimeAtOffset(cycle, offset) {
        const position =
            cycle === this.cycle
                ? Math.min(this.cycleStartPosition + offset, this.endPosition)
                : Math.min(this.previousCycleStartPosition + offset, this.cycleStartPosition)
        const samples = this.timesByPosition
        const index = samples.findFloorIndex(position)
        if (index === -1) return this.oldestIntactMs

        const nextPosition = samples.getKey(index + 1) ?? this.endPosition
        const nextTimeMs = samples.getValue(index + 1) ?? this.endMs
        const fraction = (position - samples.getKey(index)) / (nextPosition - samples.getKey(index))
        return samples.getValue(index) + fraction * (nextTimeMs - samples.getValue(index))
    }
}
