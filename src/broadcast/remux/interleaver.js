import { TICKS_PER_MS } from '../media/pes.js'

// Broadcast video arrives up to about a second before its audio. A track that is later than this is not waited for.
const MAX_WAIT_TICKS = 1500 * TICKS_PER_MS

/** Reorders frames of all tracks by decode time, and keeps the order within each track. */
export class Interleaver {
    constructor(onFrame) {
        this.onFrame = onFrame
        this.pendingFrames = []
        this.awaitedPids = []
        this.lastSortTimeByPid = new Map()
        this.startDts = 0
    }

    setTracks(tracks) {
        this.awaitedPids = tracks.filter((track) => track.kind !== 'subtitle').map((track) => track.pid)
    }

    push(frame) {
        if (frame.isSegmentStart) {
            this.flush()
            this.lastSortTimeByPid.clear()
            this.startDts = frame.dts
        }
        const sortTime = Math.max(frame.dts, this.getLastSortTime(frame.track.pid))
        this.lastSortTimeByPid.set(frame.track.pid, sortTime)

        let index = this.pendingFrames.length
        while (index > 0 && this.pendingFrames[index - 1].sortTime > sortTime) index--
        this.pendingFrames.splice(index, 0, { frame, sortTime })
        this.emitFramesUntil(this.getCompleteTime())
    }

    /** Emits the pending audio and video, and drops subtitles that are timed after them. */
    flush() {
        this.emitFramesUntil(Math.max(...this.getAwaitedSortTimes()))
        this.pendingFrames = []
    }

    getLastSortTime(pid) {
        return this.lastSortTimeByPid.get(pid) ?? this.startDts
    }

    getAwaitedSortTimes() {
        return this.awaitedPids.map((pid) => this.getLastSortTime(pid))
    }

    /** Returns the time up to which every active track has delivered its frames. */
    getCompleteTime() {
        const sortTimes = this.getAwaitedSortTimes()
        const oldestActiveTime = Math.max(...sortTimes) - MAX_WAIT_TICKS
        return Math.min(...sortTimes.filter((sortTime) => sortTime >= oldestActiveTime))
    }

    emitFramesUntil(sortTime) {
        while (this.pendingFrames.length > 0 && this.pendingFrames[0].sortTime <= sortTime) {
            this.onFrame(this.pendingFrames.shift().frame)
        }
    }
}
