import { CONTROL_LENGTH, ControlIndex } from '../worker/decoder-protocol.js'
import { AudioOutput } from './audio-output.js'
import { startDecodeJob } from './decoder-pool.js'

const TICK_INTERVAL_MS = 10
// Output that is later than this sets the clock back, so a slow computer plays slowly instead of dropping everything.
const MAX_LATENESS_MS = 120

function drawFrame(canvas, { width, height, pixels }) {
    if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height })
    const colorSpace = { matrix: 'smpte170m', primaries: 'bt709', transfer: 'iec61966-2-1', fullRange: false }
    const videoFrame = new VideoFrame(pixels, {
        format: 'I420',
        codedWidth: width,
        codedHeight: height,
        timestamp: 0,
        colorSpace,
    })
    canvas.getContext('2d').drawImage(videoFrame, 0, 0)
    videoFrame.close()
}

/** Plays one source from one position until it is stopped. `getProps` returns the video view's current props. */
export class DecodeRun {
    constructor({ canvas, fraction, getProps, onOpen }) {
        Object.assign(this, { canvas, getProps, onOpen })
        this.control = new Int32Array(new SharedArrayBuffer(CONTROL_LENGTH * Int32Array.BYTES_PER_ELEMENT))
        this.audioOutput = new AudioOutput()
        this.pictures = []
        this.tracks = null
        this.playedMs = 0
        this.decodedMs = null
        this.isInputFinished = false
        this.lastTickAtMs = performance.now()
        this.timer = setInterval(() => this.advanceClock(), TICK_INTERVAL_MS)
        startDecodeJob({ uri: getProps().source.uri, fraction, control: this.control }, (message) =>
            this.handleMessage(message),
        )
    }

    stop() {
        clearInterval(this.timer)
        this.audioOutput.stopScheduledAudio()
        Atomics.store(this.control, ControlIndex.IS_STOPPED, 1)
        Atomics.notify(this.control, ControlIndex.IS_STOPPED)
    }

    handleMessage(message) {
        if (Atomics.load(this.control, ControlIndex.IS_STOPPED)) return
        const props = this.getProps()
        if (message.type === 'tracks') {
            this.tracks = message.tracks
            props.onTracks(message.tracks)
            this.onOpen()
        } else if (message.type === 'picture') {
            this.pictures.push(message)
            this.recordDecodedTime(message.timeMs)
        } else if (message.type === 'audio') {
            this.audioOutput.enqueueSamples(message)
            if (this.tracks.video.length === 0) this.recordDecodedTime(message.timeMs)
        } else if (message.type === 'position') {
            props.onPosition(message.position)
        } else if (message.errorMessage) {
            console.error(`Decoding ${props.source.uri} failed: ${message.errorMessage}`)
            props.onError()
        } else {
            this.isInputFinished = true
        }
    }

    recordDecodedTime(timeMs) {
        this.decodedMs = timeMs
        if (this.playedMs - timeMs > MAX_LATENESS_MS) this.playedMs = timeMs
    }

    advanceClock() {
        const { paused, muted, tracks, onEnd } = this.getProps()
        const elapsedMs = performance.now() - this.lastTickAtMs
        this.lastTickAtMs += elapsedMs
        if (this.decodedMs === null) return

        if (!paused) {
            this.playedMs += elapsedMs
            this.audioOutput.playDueBlocks(this.playedMs, muted ? null : (tracks?.audio ?? this.getInitialAudioTrackId()))
        }
        Atomics.store(this.control, ControlIndex.PLAYED_MS, this.playedMs)

        const duePictures = this.pictures.splice(0, this.pictures.findLastIndex(({ timeMs }) => timeMs <= this.playedMs) + 1)
        if (duePictures.length > 0) drawFrame(this.canvas, duePictures.at(-1).frame)
        if (this.isInputFinished && this.playedMs > this.decodedMs) {
            this.stop()
            onEnd()
        }
    }

    getInitialAudioTrackId() {
        const trackOption = this.getProps().source.options.find((option) => option.startsWith('--audio-track-id='))
        return trackOption ? Number(trackOption.split('=')[1]) : this.tracks.audio[0]?.id
    }
}
