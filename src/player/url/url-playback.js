import { createChildAbortController } from '../../common/abort.js'
import { sleep } from '../../common/clock.js'
import { DeviceErrorCode, NO_RESPONSE_CODES } from '../../common/device-error.js'
import { clamp } from '../../common/number.js'
import { PlayerErrorCode, STALL_THRESHOLD_MS } from '../session.js'
import { convertStreamTracks } from '../track/track-selector.js'
import { VideoEngine } from '../video-binding.js'
import { probeRecording } from './recording-probe.js'
import { UrlSeeker } from './url-seeker.js'

const VLC_CACHING_MS = 1500
const VLC_OPTIONS = ['--ts-seek-percent', `--network-caching=${VLC_CACHING_MS}`]
const WATCHDOG_INTERVAL_MS = 250
const BUFFERING_THRESHOLD_MS = 2000
const PROGRESS_TIMEOUT_MS = 20_000
const CONNECTION_ERROR_CODES = [...NO_RESPONSE_CODES, PlayerErrorCode.ENGINE_FAILURE]
// A seek to the very end would show nothing.
const END_SEEK_MARGIN_MS = 3000

/** A DVR recording, which the engine fetches by itself. It has the same methods as RingPlayback. */
export class UrlPlayback {
    constructor({ recording, signal, session, trackSelector, videoBinding, vlcProfile, deviceClient, clock }) {
        Object.assign(this, { recording, signal, session, trackSelector, videoBinding, vlcProfile, deviceClient, clock })
        this.seeker = new UrlSeeker({ videoBinding, clock, readAheadMs: recording.hlsUrl ? 0 : VLC_CACHING_MS })
        this.openController = null
        this.isEngineReady = false
        this.isOnLan = true
        this.lastProgressAtMs = 0

        // A recording in progress is listed with its planned length, or with none.
        const elapsedMs = recording.recordedAt === null ? Infinity : clock.getUtcMs() - recording.recordedAt
        const listedDurationMs = recording.durationSec * 1000
        this.finalDurationMs = listedDurationMs > 0 && listedDurationMs <= elapsedMs ? listedDurationMs : null
        session.liveEdgeMs = this.finalDurationMs ?? 0
    }

    getRange() {
        return { startMs: 0, playheadMs: this.session.playheadMs, endMs: this.session.liveEdgeMs }
    }

    async run() {
        if (!this.signal.aborted) this.openEngine()
        while (!this.signal.aborted) {
            if (this.openController !== null) this.checkProgress()
            await sleep(this.clock, WATCHDOG_INTERVAL_MS, this.signal)
        }
    }

    seekTo(timeMs) {
        const { session } = this
        session.playheadMs = Math.round(clamp(timeMs, 0, session.liveEdgeMs - END_SEEK_MARGIN_MS))
        this.seeker.requestSeek(session.playheadMs)
        this.lastProgressAtMs = this.clock.getMonotonicMs()
        if (this.isEngineReady) this.seeker.sendSeek(session.liveEdgeMs)
        else if (session.hasEnded) this.openEngine()
        this.applyEngineState()
    }

    setPaused(isPaused) {
        this.session.isPaused = isPaused
        this.lastProgressAtMs = this.clock.getMonotonicMs()
        if (this.session.hasEnded && !isPaused) this.seekTo(0)
        this.applyEngineState()
    }

    setEnvironment({ isOnLan, isInForeground }) {
        this.isOnLan = isOnLan
        if (isOnLan && isInForeground && this.session.errorCode === PlayerErrorCode.OFF_NETWORK) this.retry()
    }

    retry() {
        this.openEngine()
    }

    async openEngine() {
        const { recording, session } = this
        this.closeEngine()
        this.openController = createChildAbortController(this.signal)
        const { signal } = this.openController
        this.session.hasEnded = false
        this.lastProgressAtMs = this.clock.getMonotonicMs()
        session.errorCode = null

        const { errorCode, streamTracks } = await probeRecording(this.deviceClient, recording, signal)
        if (signal.aborted) return
        if (errorCode) return this.fail(errorCode)

        const knownTracks = streamTracks && convertStreamTracks(streamTracks)
        if (knownTracks) this.trackSelector.setTracks(knownTracks)
        if (session.playheadMs > 0) this.seeker.requestSeek(session.playheadMs)
        this.videoBinding.mount({
            engine: recording.hlsUrl ? VideoEngine.HLS : VideoEngine.VLC,
            uri: recording.hlsUrl ?? recording.streamUrl,
            options: recording.hlsUrl ? [] : [...VLC_OPTIONS, ...this.vlcProfile.options],
            isCovered: session.playheadMs > 0,
            listener: {
                onReady: () => this.handleReady(),
                onPosition: (position) => this.handlePosition(position),
                onTracks: ({ audio, subtitle }) =>
                    this.trackSelector.setTracks({ hasVideo: true, audio, ...knownTracks, captions: subtitle }),
                onInterrupted: () => this.setPaused(true),
                onEnd: () => this.handleEnd(),
                onError: () => this.fail(PlayerErrorCode.ENGINE_FAILURE),
            },
        })
    }

    closeEngine() {
        this.openController?.abort()
        this.openController = null
        this.isEngineReady = false
        this.lastFraction = 0
        this.videoBinding.unmount()
        Object.assign(this.session, { isBuffering: false, isStalled: false })
    }

    fail(errorCode) {
        this.closeEngine()
        const isOffNetwork = !this.isOnLan && CONNECTION_ERROR_CODES.includes(errorCode)
        Object.assign(this.session, { errorCode: isOffNetwork ? PlayerErrorCode.OFF_NETWORK : errorCode, isBuffering: true })
    }

    // A paused engine reports no position, so it plays muted until a seek has converged.
    applyEngineState() {
        if (!this.isEngineReady) return
        const { isPaused } = this.session
        const { isSeeking } = this.seeker
        this.videoBinding.update({ isPaused: isPaused && !isSeeking, isMuted: isPaused && isSeeking })
        if (!isSeeking) this.videoBinding.update({ isCovered: false })
    }

    checkProgress() {
        const { session } = this
        const isEnginePaused = session.isPaused && !this.seeker.isSeeking
        const silentMs = isEnginePaused ? 0 : this.clock.getMonotonicMs() - this.lastProgressAtMs
        session.isBuffering = silentMs > BUFFERING_THRESHOLD_MS
        session.isStalled = session.hasStarted && silentMs > STALL_THRESHOLD_MS
        if (silentMs > PROGRESS_TIMEOUT_MS) this.fail(DeviceErrorCode.TIMEOUT)
    }

    handleReady() {
        this.isEngineReady = true
        this.session.hasStarted = true
        if (this.seeker.isSeeking) this.seeker.sendSeek(this.session.liveEdgeMs)
        this.applyEngineState()
    }

    handlePosition(position) {
        const { session } = this
        const { fraction, timeMs } = position
        // libVLC reports time 0 until it has read a clock reference.
        if (timeMs <= 0 || fraction <= 0) return
        this.lastProgressAtMs = this.clock.getMonotonicMs()
        this.lastFraction = fraction

        const durationMs = this.recording.hlsUrl ? timeMs / fraction : (this.finalDurationMs ?? timeMs / fraction)
        this.seeker.handlePosition(position, durationMs)
        if (!this.seeker.isSeeking) session.playheadMs = Math.round(timeMs)
        session.liveEdgeMs = Math.max(Math.round(durationMs), session.playheadMs)
        this.applyEngineState()
    }

    handleEnd() {
        const { session } = this
        // libVLC also reports a lost connection as the end of the file.
        const isNearEnd = this.lastFraction > 0.98 || session.liveEdgeMs - session.playheadMs <= 2 * END_SEEK_MARGIN_MS
        if (!isNearEnd) return this.fail(DeviceErrorCode.UNREACHABLE)
        this.closeEngine()
        this.session.hasEnded = true
        Object.assign(session, { isPaused: true, playheadMs: session.liveEdgeMs })
    }
}
