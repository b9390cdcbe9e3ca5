import { CAPTION_CHANNELS } from '../../broadcast/caption/caption-reader.js'
import { TICKS_PER_MS } from '../../broadcast/media/pes.js'
import { StreamReader } from '../../broadcast/media/stream-reader.js'
import { getNullPackets } from '../../broadcast/remux/packet-writer.js'
import { Remuxer } from '../../broadcast/remux/remuxer.js'
import { CaptionLog } from '../../buffer/caption-log.js'
import { RingBuffer } from '../../buffer/ring-buffer.js'
import { SortedQueue } from '../../buffer/sorted-queue.js'

// A timestamp jump alone costs up to one keyframe interval, which is not worth reporting.
const MIN_REPORTED_GAP_MS = 1500

/** Feeds a tuner's bytes into a ring buffer, and logs the captions, tracks and gaps along the buffer's timeline. */
export class StreamRecorder {
    constructor({ files, clock, capMs, remuxOptions }) {
        this.clock = clock
        this.buffer = new RingBuffer({ files, capMs, createPadding: getNullPackets })
        this.captionLogsByChannel = new Map()
        this.tracksByTime = new SortedQueue()
        // `{ atMs, missedMs }`. A gap takes no time on the timeline.
        this.gaps = []
        this.segmentStart = null
        this.lastFrameMs = -Infinity
        this.keyframeCount = 0

        this.remuxer = new Remuxer(remuxOptions, (block) => this.buffer.append(block))
        this.reader = new StreamReader({
            onProgram: (program) => this.remuxer.setProgram(program),
            onTracks: (tracks) => this.tracksByTime.append(this.lastFrameMs, tracks),
            onFrame: (frame) => this.handleFrame(frame),
            onCaption: (caption) => this.handleCaption(caption),
        })
    }

    /** The CEA-608 channels that have carried text. */
    get captionChannels() {
        return CAPTION_CHANNELS.filter((channel) => this.captionLogsByChannel.has(channel))
    }

    push(chunk) {
        this.reader.push(chunk)
    }

    handleDisconnect() {
        this.reader.reset()
        this.remuxer.flush()
    }

    /** Writes the pending bytes, and drops the log entries of data that has left the buffer. */
    async flush() {
        await this.buffer.flush()
        const { oldestIntactMs, startMs } = this.buffer.index
        this.tracksByTime.dropSupersededAt(oldestIntactMs)
        for (const captionLog of this.captionLogsByChannel.values()) captionLog.dropBefore(oldestIntactMs)
        while (this.gaps[0]?.atMs <= startMs) this.gaps.shift()
    }

    getTracksAt(timeMs) {
        return this.tracksByTime.findFloorValue(timeMs) ?? this.tracksByTime.getValue(0)
    }

    getCaptionRowsAt(channel, timeMs) {
        return this.captionLogsByChannel.get(channel)?.getRowsAt(timeMs) ?? []
    }

    handleFrame(frame) {
        this.lastFrameMs = frame.dts / TICKS_PER_MS
        if (frame.isKeyframe) this.keyframeCount++
        if (frame.isSegmentStart) this.startSegment(frame.pts / TICKS_PER_MS)
        this.remuxer.push(frame)
    }

    // Timestamps say nothing reliable across a discontinuity, so the missed time is measured on the wall clock.
    startSegment(timeMs) {
        const previousStart = this.segmentStart
        this.segmentStart = { timeMs, utcMs: this.clock.getUtcMs() }
        if (previousStart === null) return
        const missedMs = this.segmentStart.utcMs - previousStart.utcMs - (timeMs - previousStart.timeMs)
        if (missedMs >= MIN_REPORTED_GAP_MS) this.gaps.push({ atMs: Math.round(timeMs), missedMs: Math.round(missedMs) })
    }

    handleCaption({ channel, timeMs, rows }) {
        if (!this.captionLogsByChannel.has(channel)) this.captionLogsByChannel.set(channel, new CaptionLog())
        this.captionLogsByChannel.get(channel).append(timeMs, rows)
    }
}
