import { sleep } from '../../common/clock.js'
import { NoticeCode, PlayerErrorCode, setListField, showNotice } from '../session.js'
import { convertStreamTracks } from '../track/track-selector.js'
import { RingController } from './ring-controller.js'
import { StreamRecorder } from './stream-recorder.js'
import { TunerStream } from './tuner-stream.js'
import { createRingVlcSettings } from './vlc-settings.js'

const WRITE_INTERVAL_MS = 40
const POSITION_PUBLISH_INTERVAL_MS = 250
// A playhead that is further than this behind the latest playable keyframe is no longer live.
const MAX_LIVE_LAG_MS = 3000

/** Live TV: records a channel into the ring buffer, plays it from there, and publishes the result to the session. */
export class RingPlayback {
    constructor({
        channelId,
        capMs,
        signal,
        session,
        trackSelector,
        household,
        deviceClient,
        files,
        clock,
        ...dependencies
    }) {
        Object.assign(this, { signal, session, trackSelector, clock })
        const vlcSettings = createRingVlcSettings(dependencies.vlcProfile)
        this.recorder = new StreamRecorder({ files, clock, capMs, remuxOptions: vlcSettings.remuxOptions })
        this.stream = new TunerStream({ channelId, recorder: this.recorder, household, deviceClient, clock })
        this.controller = new RingController({
            buffer: this.recorder.buffer,
            videoBinding: dependencies.videoBinding,
            vlcSettings,
            clock,
            onPlayheadEvicted: () => showNotice(session, NoticeCode.PLAYHEAD_EVICTED),
            onInterrupted: () => this.setPaused(true),
        })
        this.environment = { isOnLan: true, isInForeground: true }
        this.hasStorageFailed = false
        this.hasShownStorageNotice = false
        this.positionPublishedAtMs = -Infinity
        this.publishedTracks = { streamTracks: undefined, captionChannelCount: 0 }
        session.isLive = true
        signal.addEventListener('abort', () => this.stream.stop())
    }

    /** The seekable range and the playhead as of now, which the session lags by up to a quarter second. */
    getRange() {
        const { playheadMs, liveEdgeMs } = this.controller
        return {
            startMs: Math.min(this.recorder.buffer.index.startMs, playheadMs),
            playheadMs,
            endMs: this.session.isLive ? playheadMs : Math.max(liveEdgeMs, playheadMs),
        }
    }

    /** Resolves after `signal` has aborted and the ring file is deleted. */
    async run() {
        const { buffer } = this.recorder
        while (!this.signal.aborted) {
            if (this.controller.canWrite && !this.hasStorageFailed) await this.writePendingData()
            if (this.signal.aborted) break
            this.controller.update()
            this.publish()
            await sleep(this.clock, WRITE_INTERVAL_MS, this.signal)
        }
        // A file that cannot be deleted now is deleted by the next tune or launch.
        await buffer.close().catch(() => {})
    }

    /** A seek to the end of the range goes live. */
    seekTo(timeMs) {
        const { controller, session } = this
        session.isLive = timeMs >= this.getRange().endMs
        // The latest playable keyframe can be before the playhead, and going live must never go back.
        if (!session.isLive || controller.getSeekTimeMs(timeMs) > controller.playheadMs) controller.seekTo(timeMs)
        this.publishPosition()
        this.setPaused(session.isPaused && !session.isLive)
    }

    setPaused(isPaused) {
        this.session.isPaused = isPaused
        if (isPaused) this.session.isLive = false
        this.controller.setPaused(isPaused)
        this.publish()
    }

    setEnvironment(environment) {
        this.environment = environment
        if (environment.isOnLan && environment.isInForeground && !this.hasStorageFailed) this.stream.start()
        else this.stream.stop()
        this.publish()
    }

    /** Keeps the buffer. */
    retry() {
        this.hasStorageFailed = false
        this.controller.retry()
        this.setEnvironment(this.environment)
    }

    async writePendingData() {
        try {
            if (this.recorder.buffer.file === null) await this.recorder.buffer.open()
            await this.recorder.flush()
        } catch {
            this.hasStorageFailed = true
            this.stream.stop()
        }
    }

    getErrorCode() {
        if (this.hasStorageFailed) return PlayerErrorCode.STORAGE_FAILURE
        if (this.controller.hasFailed) return PlayerErrorCode.ENGINE_FAILURE
        return this.environment.isOnLan ? this.stream.errorCode : PlayerErrorCode.OFF_NETWORK
    }

    publish() {
        const { controller, recorder, session } = this
        if (controller.hasFailed) this.stream.stop()
        session.errorCode = this.getErrorCode()
        session.hasStarted = controller.hasStarted
        session.isBuffering = controller.isBuffering
        session.isStalled = this.stream.isStalled
        if (controller.getSeekTimeMs(Infinity) - controller.playheadMs > MAX_LIVE_LAG_MS) session.isLive = false

        if (recorder.buffer.budget.isStorageLow && !this.hasShownStorageNotice) {
            this.hasShownStorageNotice = true
            showNotice(session, NoticeCode.STORAGE_LOW)
        }
        if (this.clock.getMonotonicMs() - this.positionPublishedAtMs >= POSITION_PUBLISH_INTERVAL_MS) {
            const previousPlayheadMs = session.playheadMs
            this.publishPosition()
            const crossedGap = recorder.gaps.find(({ atMs }) => previousPlayheadMs < atMs && atMs <= session.playheadMs)
            if (crossedGap) showNotice(session, NoticeCode.GAP_CROSSED, { missedMs: crossedGap.missedMs })
        }
        this.publishTracks()
        const captionRows = session.captionsOn ? recorder.getCaptionRowsAt(session.captionTrack, controller.playheadMs) : []
        setListField(session, 'captionRows', captionRows)
    }

    publishPosition() {
        const { startMs, playheadMs, endMs } = this.getRange()
        const { session, recorder } = this
        session.bufferStartMs = Math.round(startMs)
        session.playheadMs = Math.round(playheadMs)
        session.liveEdgeMs = Math.round(endMs)
        session.bufferFileBytes = recorder.buffer.fileSize
        setListField(session, 'gaps', [...recorder.gaps])
        this.positionPublishedAtMs = this.clock.getMonotonicMs()
    }

    publishTracks() {
        // The engine meets a changed PMT at its read position, which is ahead of the picture.
        const streamTracks = this.recorder.getTracksAt(this.controller.playheadMs + this.controller.guard.startDistanceMs)
        const { captionChannels } = this.recorder
        const published = this.publishedTracks
        if (streamTracks === published.streamTracks && captionChannels.length === published.captionChannelCount) return
        this.publishedTracks = { streamTracks, captionChannelCount: captionChannels.length }

        const tracks = convertStreamTracks(streamTracks)
        this.trackSelector.setTracks({ ...tracks, captions: [...captionChannels.map((id) => ({ id })), ...tracks.captions] })
    }
}
