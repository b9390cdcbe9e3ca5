import { TICKS_PER_MS, TIMESTAMP_MODULUS } from './pes.js'

const MAX_BACKWARD_STEP_TICKS = 500 * TICKS_PER_MS
const MAX_FORWARD_STEP_TICKS = 1500 * TICKS_PER_MS
// A track that is further than this from the others runs on another time base.
const MAX_TRACK_SKEW_TICKS = 10_000 * TICKS_PER_MS
const HALF_MODULUS = TIMESTAMP_MODULUS / 2
const SEGMENT_SPACING_TICKS = 40 * TICKS_PER_MS

/** Returns `later - earlier` across the 33-bit roll-over. */
function subtractTimestamps(later, earlier) {
    const difference = later - earlier
    if (difference > HALF_MODULUS) return difference - TIMESTAMP_MODULUS
    return difference < -HALF_MODULUS ? difference + TIMESTAMP_MODULUS : difference
}

/**
 * Maps stream timestamps onto one continuous timeline, in 90 kHz ticks from the first keyframe.
 * A timestamp jump or a reconnect ends a segment; the next keyframe starts one directly after it.
 */
export class Timeline {
    constructor() {
        this.maxPts = null
        this.endSegment()
    }

    endSegment() {
        this.segment = null
    }

    /** Returns `{ pts, dts, isSegmentStart }` on the timeline, or null for a frame that belongs to no segment. */
    mapFrame(track, header, isKeyframe) {
        if (header.pts === null) return this.repeatLastTimestamps(track)
        if (this.segment && this.isDiscontinuity(track, header)) this.endSegment()

        const presentationDelay = Math.max(0, subtractTimestamps(header.pts, header.dts))
        if (presentationDelay > MAX_TRACK_SKEW_TICKS) return null
        const isSegmentStart = this.segment === null
        if (isSegmentStart) {
            if (!isKeyframe) return null
            this.startSegment(header.dts, presentationDelay)
        }

        const { segment } = this
        const dts = this.convertTimestamp(header.dts)
        if (dts < segment.startDts || Math.abs(dts - segment.maxDts) > MAX_TRACK_SKEW_TICKS) return null

        const pts = dts + presentationDelay
        segment.lastDtsByPid.set(track.pid, dts)
        if (track.kind !== 'subtitle') {
            this.maxPts = Math.max(this.maxPts ?? pts, pts)
            if (dts > segment.maxDts) {
                segment.maxDts = dts
                segment.maxStreamDts = header.dts
            }
        }
        return { pts, dts, isSegmentStart }
    }

    repeatLastTimestamps(track) {
        const dts = this.segment?.lastDtsByPid.get(track.pid)
        return dts === undefined ? null : { pts: dts, dts, isSegmentStart: false }
    }

    // The forward limit is measured from the furthest track, because a still-picture channel steps its video by seconds.
    isDiscontinuity(track, header) {
        const lastDts = this.segment.lastDtsByPid.get(track.pid)
        if (lastDts === undefined || track.kind === 'subtitle') return false
        const dts = this.convertTimestamp(header.dts)
        return dts < lastDts - MAX_BACKWARD_STEP_TICKS || dts > this.segment.maxDts + MAX_FORWARD_STEP_TICKS
    }

    startSegment(streamDts, presentationDelay) {
        const startDts = this.maxPts === null ? -presentationDelay : this.maxPts + SEGMENT_SPACING_TICKS
        this.segment = { startDts, maxDts: startDts, maxStreamDts: streamDts, lastDtsByPid: new Map() }
    }

    convertTimestamp(streamTimestamp) {
        return this.segment.maxDts + subtractTimestamps(streamTimestamp, this.segment.maxStreamDts)
    }
}
