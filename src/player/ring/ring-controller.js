import { VideoEngine } from '../video-binding.js'
import { PlayheadEstimator } from './playhead-estimator.js'
import { UnderrunGuard } from './underrun-guard.js'
import { INITIAL_REFILL_BYTES, MIN_OPEN_FILE_BYTES, VlcReadCache } from './vlc-read-cache.js'

// A seek is a fraction of the file size, so the file must not grow until the engine has applied it.
const MAX_SEEK_WRITE_DELAY_MS = 1000
// libVLC takes the fraction as a 32-bit float; rounding up would pass the keyframe's first packet.
const FRACTION_PRECISION = 2 ** -23
// Data keeps arriving while the first engine opens, so it may be mounted this much early.
const MIN_ENGINE_OPEN_MS = 150
const CYCLE_END_TIMEOUT_MS = 700
const ENGINE_TIMEOUT_MS = 5000
const MAX_CONSECUTIVE_FAILURES = 3
const RECOVERY_DURATION_MS = 3000

/** Controls libVLC on the ring file: start, seeks, underruns, the wrap, eviction and recovery. */
export class RingController {
    constructor({ buffer, videoBinding, vlcSettings, clock, onPlayheadEvicted, onInterrupted }) {
        Object.assign(this, { buffer, videoBinding, vlcSettings, clock, onPlayheadEvicted, onInterrupted })
        this.estimator = new PlayheadEstimator(clock, vlcSettings.readAheadMs)
        this.guard = new UnderrunGuard(this.estimator)
        // An engine instance plays one cycle only, because it caches bytes that a later cycle overwrites.
        this.engine = null
        this.pendingSeek = { timeMs: 0, isEviction: false }
        this.writesDelayedUntilMs = -Infinity
        this.isPaused = false
        this.hasStarted = false
        this.failureCount = 0
    }

    get playheadMs() {
        return this.estimator.playheadMs
    }

    /** The latest time that can be played. */
    get liveEdgeMs() {
        return this.readableEndMs - this.guard.startDistanceMs
    }

    /** The latest time up to which the engine can read without a refill reaching the write position. */
    get readableEndMs() {
        const { index } = this.buffer
        return index.getTimeAtOffset(index.cycle, index.writeOffset - INITIAL_REFILL_BYTES)
    }

    get isBuffering() {
        return this.guard.isStarved || (this.engine === null && !this.isPaused) || this.hasFailed
    }

    get hasFailed() {
        return this.failureCount >= MAX_CONSECUTIVE_FAILURES
    }

    get canWrite() {
        return this.clock.getMonotonicMs() >= this.writesDelayedUntilMs
    }

    /** Returns the time at which a seek to `timeMs` would land. */
    getSeekTimeMs(timeMs) {
        const { index } = this.buffer
        return index.isEmpty ? this.playheadMs : index.findKeyframe(timeMs, this.liveEdgeMs).timeMs
    }

    seekTo(timeMs) {
        this.requestSeek(this.getSeekTimeMs(timeMs))
        this.update()
    }

    setPaused(isPaused) {
        this.isPaused = isPaused
        this.update()
    }

    retry() {
        this.failureCount = 0
    }

    /** Call after every write, and at least every 100 ms. */
    update() {
        if (this.buffer.index.isEmpty) {
            this.closeEngine(this.playheadMs)
            return
        }
        this.checkEviction()
        this.checkEngineProgress()
        if (this.pendingSeek !== null && !this.hasFailed) this.trySeek()
        // An engine without a picture has not been paused, so it does not need the larger margin for resuming.
        if (this.engine?.hasPicture === false) this.guard.reset()
        this.guard.update(this.pendingSeek?.isEviction ? Infinity : this.readableEndMs - this.playheadMs)
        if (this.engine !== null) this.applyEngineState()
    }

    requestSeek(timeMs, isEviction = false) {
        this.pendingSeek = { timeMs, isEviction }
        this.estimator.resetAt(timeMs)
    }

    closeEngine(resumeTimeMs) {
        this.engine = null
        this.videoBinding.freeze()
        this.requestSeek(this.pendingSeek?.timeMs ?? resumeTimeMs)
    }

    // A playing engine moves as fast as the buffer's start, so it may use the margin before the overwritten data.
    checkEviction() {
        const { startMs, oldestIntactMs } = this.buffer.index
        if (this.playheadMs >= (this.isPaused ? startMs : Math.min(startMs, oldestIntactMs))) return
        if (!this.pendingSeek?.isEviction) this.onPlayheadEvicted()
        this.requestSeek(startMs, true)
    }

    checkEngineProgress() {
        const { engine, estimator } = this
        if (engine === null) return
        const { cycle, cycleStartMs } = this.buffer.index
        const silentMs = engine.isReady ? estimator.unconfirmedMs : this.clock.getMonotonicMs() - engine.mountedAtMs
        const hasMissedCycleEnd = engine.cycle < cycle && this.playheadMs > (cycleStartMs ?? Infinity) + CYCLE_END_TIMEOUT_MS

        if (silentMs > ENGINE_TIMEOUT_MS) this.handleFailure()
        else if (this.pendingSeek === null && hasMissedCycleEnd) this.closeEngine(cycleStartMs)
        else if (estimator.runningMs - estimator.unconfirmedMs > RECOVERY_DURATION_MS) this.failureCount = 0
    }

    trySeek() {
        const { buffer } = this
        // A paused playhead is evicted again at every keyframe, so the engine follows only on resume.
        if (this.isPaused && this.pendingSeek.isEviction) return
        const keyframe = buffer.index.findKeyframe(this.pendingSeek.timeMs)
        const latestStartMs = this.liveEdgeMs + (this.hasStarted ? 0 : MIN_ENGINE_OPEN_MS)
        if (keyframe.timeMs > latestStartMs || buffer.fileSize < MIN_OPEN_FILE_BYTES) return

        if (this.canSeekWithoutReopening(keyframe)) {
            if (!this.engine.isReady || buffer.isWriting) return
            this.videoBinding.seek(Math.max(0, keyframe.offset / buffer.fileSize - FRACTION_PRECISION))
            this.engine.readCache.recordSeek(keyframe.offset, this.engine.awaitsFirstSeek)
            this.engine.awaitsFirstSeek = false
            this.writesDelayedUntilMs = this.clock.getMonotonicMs() + MAX_SEEK_WRITE_DELAY_MS
        } else {
            const needsSeek = keyframe.offset > 0
            this.openEngine(keyframe.cycle, needsSeek)
            if (needsSeek) return
        }
        this.pendingSeek = null
        this.estimator.resetAt(keyframe.timeMs)
        this.guard.reset()
    }

    getWriteDistanceBytes(cycle, offset) {
        const { index } = this.buffer
        return cycle === index.cycle ? index.writeOffset - offset : Infinity
    }

    canSeekWithoutReopening({ cycle, offset }) {
        const { engine } = this
        if (engine?.cycle !== cycle) return false
        return engine.awaitsFirstSeek || engine.readCache.canSeekTo(offset, this.getWriteDistanceBytes(cycle, offset))
    }

    /** An engine that must seek first shows frames from offset 0, so it starts covered. */
    openEngine(cycle, isCovered) {
        const { file, fileSize } = this.buffer
        const readCache = new VlcReadCache(fileSize)
        const mountedAtMs = this.clock.getMonotonicMs()
        this.engine = {
            cycle,
            readCache,
            mountedAtMs,
            isCovered,
            awaitsFirstSeek: isCovered,
            isReady: false,
            hasPicture: false,
        }

        const createHandler = (handleEvent) => (payload) => {
            handleEvent(payload)
            this.update()
        }
        const listener = {
            onReady: createHandler(() => (this.engine.isReady = true)),
            onPosition: createHandler((position) => this.handlePosition(position)),
            onEnd: createHandler(() => this.handleEnd()),
            onError: createHandler(() => this.handleFailure()),
            onInterrupted: this.onInterrupted,
        }
        this.videoBinding.mount({
            engine: VideoEngine.VLC,
            uri: file.uri,
            options: this.vlcSettings.options,
            isCovered,
            listener,
        })
    }

    applyEngineState() {
        const { engine, estimator } = this
        const isSeekSent = this.pendingSeek === null
        if (isSeekSent && estimator.isConfirmed) Object.assign(engine, { hasPicture: true, isCovered: false })
        // An engine that is paused before its first picture never shows one.
        const shouldPause = engine.hasPicture && (this.isPaused || this.guard.isStarved)
        const isMuted = engine.awaitsFirstSeek || (this.isPaused && !engine.hasPicture)
        this.hasStarted ||= engine.isReady

        estimator.setRunning(engine.isReady && isSeekSent && !shouldPause)
        this.videoBinding.update({ isPaused: shouldPause, isMuted, isCovered: engine.isCovered })
    }

    handlePosition({ fraction }) {
        if (this.pendingSeek !== null) return
        const { engine, estimator } = this
        const readOffset = fraction * this.buffer.fileSize
        const writeDistanceBytes = this.getWriteDistanceBytes(engine.cycle, readOffset)
        // After a wrap the file does not end at the write position, so an overrun reads the previous cycle instead.
        if (estimator.isConfirmed && writeDistanceBytes < 0) return this.handleOverrun()

        const readTimeMs = this.buffer.index.getTimeAtOffset(engine.cycle, readOffset)
        if (estimator.isPlausibleReadTime(readTimeMs)) this.writesDelayedUntilMs = -Infinity
        estimator.reportReadTime(readTimeMs)
        if (!estimator.isConfirmed) return
        engine.readCache.recordReadOffset(readOffset)
        if (!engine.readCache.canContinue(writeDistanceBytes)) this.closeEngine(this.playheadMs)
    }

    handleEnd() {
        const { cycle, cycleStartMs, endMs } = this.buffer.index
        const cycleEndMs = this.engine.cycle < cycle ? (cycleStartMs ?? endMs) : Infinity
        if (cycleEndMs - this.playheadMs < this.guard.startDistanceMs + CYCLE_END_TIMEOUT_MS) this.closeEngine(cycleEndMs)
        else this.handleOverrun()
    }

    handleOverrun() {
        const previousDistanceMs = this.guard.startDistanceMs
        this.guard.increaseMargin()
        if (this.guard.startDistanceMs > previousDistanceMs) this.closeEngine(this.playheadMs)
        else this.handleFailure()
    }

    handleFailure() {
        this.failureCount++
        // The estimate has run on since the last report, but the picture has not.
        this.closeEngine(Math.max(this.estimator.seekTimeMs, this.playheadMs - this.estimator.unconfirmedMs))
    }
}
