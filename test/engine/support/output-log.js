import { FRAME_MS } from '../../../dev/simulator/media/clip-catalog.js'

function sumField(items, fieldName) {
    return items.reduce((total, item) => total + item[fieldName], 0)
}

/** What an engine has displayed and played. Every `atMs` is a `performance.now()` time. */
export class OutputLog {
    constructor() {
        this.pictures = []
        this.audioBlocks = []
        this.pausedAudio = { blocks: [], pausedAtMs: 0 }
        this.displayCount = 0
    }

    /** The broadcast time of the picture on screen. */
    get pictureTimeMs() {
        return this.pictures.at(-1)?.frameNumber * FRAME_MS
    }

    /** libVLC redraws a still picture, so only changes are logged. */
    addPicture(engine, frameNumber) {
        this.displayCount++
        if (frameNumber !== this.pictures.at(-1)?.frameNumber)
            this.pictures.push({ engine, frameNumber, atMs: performance.now() })
    }

    addAudio(block) {
        this.audioBlocks.push(block)
    }

    // libVLC delivers audio ahead of its play time. Like an audio device, the log holds that audio while paused.
    pauseAudio() {
        this.pausedAudio = { blocks: this.removeQueuedAudio(), pausedAtMs: performance.now() }
    }

    resumeAudio() {
        const { blocks, pausedAtMs } = this.pausedAudio
        for (const block of blocks.splice(0)) this.addAudio({ ...block, atMs: block.atMs + performance.now() - pausedAtMs })
    }

    flushAudio() {
        this.removeQueuedAudio()
        this.pausedAudio.blocks = []
    }

    removeQueuedAudio() {
        const firstQueuedIndex = this.audioBlocks.findIndex((block) => block.atMs > performance.now())
        return firstQueuedIndex === -1 ? [] : this.audioBlocks.splice(firstQueuedIndex)
    }

    getPicturesSince(startMs) {
        return this.pictures.filter((picture) => picture.atMs >= startMs)
    }

    getAudioBlocksSince(startMs) {
        const nowMs = performance.now()
        return this.audioBlocks.filter((block) => block.atMs >= startMs && block.atMs < nowMs)
    }

    /** The fraction of the time since `startMs` for which audio was played. */
    getAudioCoverageSince(startMs) {
        return sumField(this.getAudioBlocksSince(startMs), 'durationMs') / (performance.now() - startMs)
    }

    getAudioFrequencySince(startMs) {
        const blocks = this.getAudioBlocksSince(startMs)
        return (500 * sumField(blocks, 'zeroCrossingCount')) / sumField(blocks, 'durationMs')
    }

    /** Returns `{ frameStep, durationMs, isEngineChange }` between consecutive pictures. */
    getStepsSince(startMs) {
        const pictures = this.getPicturesSince(startMs)
        return pictures.slice(1).map((picture, index) => ({
            frameStep: picture.frameNumber - pictures[index].frameNumber,
            durationMs: picture.atMs - pictures[index].atMs,
            isEngineChange: picture.engine !== pictures[index].engine,
        }))
    }
}
