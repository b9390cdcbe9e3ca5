import { CaptionReader } from '../caption/caption-reader.js'
import { Demuxer } from '../demuxer.js'
import { AudioLayoutReader } from './audio-header.js'
import { PesAssembler } from './pes-assembler.js'
import { parsePesHeader, TICKS_PER_MS } from './pes.js'
import { parseAllPictureHeaders, parseFirstPictureHeader } from './picture-header.js'
import { ProgramSelector } from './program-selector.js'
import { Timeline } from './timeline.js'

const AUDIO_KEYFRAME_INTERVAL_TICKS = 250 * TICKS_PER_MS
// Longer than one field (16.7 ms) and shorter than one interlaced frame (33.4 ms).
const MAX_FIELD_DURATION_TICKS = 25 * TICKS_PER_MS
const SCRAMBLED_PACKET_THRESHOLD = 50

function ignoreEvent() {}

/**
 * Reads one program from a transport stream, and reports it on one continuous timeline.
 *
 * - `onProgram(program)`: the PMT arrived or changed.
 * - `onTracks(tracks)`: the track list, or the channel layout of an audio track, changed.
 * - `onFrame({ track, packets, pts, dts, isKeyframe, isSegmentStart })`: one PES packet. `packets` is valid only during
 *   the call. In a program without video, audio frames are the keyframes.
 * - `onCaption({ channel, timeMs, rows })`: what a CEA-608 channel displays from `timeMs` on.
 */
export class StreamReader {
    constructor({ onProgram = ignoreEvent, onTracks = ignoreEvent, onFrame = ignoreEvent, onCaption = ignoreEvent }) {
        Object.assign(this, { onProgram, onTracks, onFrame })
        this.demuxer = new Demuxer()
        // A keyframe that arrives just before the first PMT is still usable.
        this.demuxer.startBacklog()
        this.programSelector = new ProgramSelector(this.demuxer, (program) => this.setProgram(program))
        this.timeline = new Timeline()
        this.captionReader = new CaptionReader(onCaption)
        this.streams = []
        this.primaryStream = null
    }

    get tracks() {
        return this.streams.map((stream) => stream.track)
    }

    get damagedPacketCount() {
        return this.demuxer.damagedPacketCount
    }

    get isSynchronized() {
        return this.demuxer.isSynchronized
    }

    get isScrambled() {
        return this.primaryStream?.assembler.consecutiveScrambledCount >= SCRAMBLED_PACKET_THRESHOLD
    }

    push(chunk) {
        this.demuxer.push(chunk)
    }

    /** Reports everything still held, at the end of a file. */
    flush() {
        for (const stream of this.streams) stream.assembler.emitPes()
        this.captionReader.flush()
    }

    /** Discards partial frames after a lost connection. The timeline continues at the next keyframe. */
    reset() {
        this.demuxer.reset()
        this.timeline.endSegment()
    }

    setProgram(program) {
        const { streams: previousStreams, primaryStream: previousPrimaryStream } = this
        for (const stream of previousStreams) this.demuxer.removeAssembler(stream.track.pid)

        this.streams = program.tracks.map((track) => {
            const isSameStream = (stream) => stream.track.pid === track.pid && stream.track.codec === track.codec
            return Object.assign(previousStreams.find(isSameStream) ?? this.createStream(), { track })
        })
        for (const stream of this.streams) this.demuxer.setAssembler(stream.track.pid, stream.assembler)

        const findStream = (kind) => this.streams.find((stream) => stream.track.kind === kind)
        this.primaryStream = findStream('video') ?? findStream('audio')
        if (this.primaryStream !== previousPrimaryStream) this.timeline.endSegment()
        this.onProgram(program)
        this.onTracks(this.tracks)
        this.demuxer.replayBacklog(program.tracks.map((track) => track.pid))
    }

    createStream() {
        const stream = { track: null, lastDts: null, lastKeyframeDts: -Infinity, audioLayoutReader: new AudioLayoutReader() }
        stream.assembler = new PesAssembler((packets) => this.handlePes(stream, packets))
        return stream
    }

    handlePes(stream, packets) {
        const header = parsePesHeader(packets)
        if (header === null) return
        if (stream.track.kind === 'audio') this.updateAudioLayout(stream, packets, header)
        const { track } = stream
        const picture = track.kind === 'video' ? this.parsePicture(stream, packets, header) : null
        const isKeyframe = header.pts !== null && (picture ? picture.isKeyframe : this.isAudioKeyframe(stream, header))
        if (isKeyframe) stream.lastKeyframeDts = header.dts
        stream.lastDts = header.dts

        const timing = this.timeline.mapFrame(track, header, isKeyframe)
        if (timing === null) return
        const { pts, dts, isSegmentStart } = timing
        if (isSegmentStart) this.handleSegmentStart(pts)
        if (picture) this.captionReader.push(picture.captionPairs, pts, dts)
        this.onFrame({ track, packets, pts, dts, isKeyframe, isSegmentStart })
    }

    handleSegmentStart(pts) {
        this.captionReader.reset(pts)
        // A frame that began before the discontinuity would be mapped with its old timestamp.
        for (const stream of this.streams) {
            if (stream !== this.primaryStream) stream.assembler.discardPes()
        }
    }

    parsePicture(stream, packets, { dataOffset, dts }) {
        const picture = parseFirstPictureHeader(packets, dataOffset, stream.track.codec)
        // A frame has one caption pair for each field. With only one, the other is in a second field picture.
        const hasSecondField = picture.captionPairs.length === 1 && dts - stream.lastDts > MAX_FIELD_DURATION_TICKS
        return hasSecondField ? parseAllPictureHeaders(packets, dataOffset, stream.track.codec) : picture
    }

    isAudioKeyframe(stream, { dts }) {
        return stream === this.primaryStream && Math.abs(dts - stream.lastKeyframeDts) >= AUDIO_KEYFRAME_INTERVAL_TICKS
    }

    updateAudioLayout(stream, packets, { dataOffset }) {
        const { track } = stream
        const layout = stream.audioLayoutReader.readLayout(packets, dataOffset, track.codec)
        if (layout === null || layout.channelCount === track.channelCount) return
        stream.track = {
            ...track,
            channelCount: layout.channelCount,
            isDescription: track.isDescription || layout.isDescription === true,
        }
        this.onTracks(this.tracks)
    }
}
