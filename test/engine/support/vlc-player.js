import koffi from 'koffi'
import { decodeFrameNumber } from '../../support/frame-code.js'
import { CALLBACK_TYPES, libvlc, VlcEvent } from './libvlc.js'

const HEADLESS_OPTIONS = ['--no-metadata-network-access', '--no-lua', '--avcodec-hw=none', '--quiet']
const PICTURE_WIDTH = 352
const PICTURE_HEIGHT = 180
// YUYV has two bytes per pixel, the first of which is luma.
const LINE_BYTES = 2 * PICTURE_WIDTH
const SAMPLE_RATE = 48_000

function countZeroCrossings(samples) {
    let crossingCount = 0
    for (let index = 1; index < samples.length; index++) {
        if (samples[index] < 0 !== samples[index - 1] < 0) crossingCount++
    }
    return crossingCount
}

/** One libVLC media player, whose decoded pictures and audio go to an OutputLog. Commands run in call order. */
export class VlcPlayer {
    constructor({ uri, options = [], mediaOptions = [], output, onEvent }) {
        this.callbacks = []
        Object.assign(this, { isClosed: false, isVisible: true, isAudible: true })
        this.pictureBuffer = koffi.alloc('uint8_t', LINE_BYTES * (PICTURE_HEIGHT + 32))
        this.commandQueue = this.open({ uri, options, mediaOptions, output, onEvent })
    }

    /** Queues `command(playerPointer)`. It is skipped if the player has been closed by then. */
    enqueueCommand(command) {
        this.commandQueue = this.commandQueue.then(() => (this.isClosed ? undefined : command(this.player)))
        return this.commandQueue
    }

    readTracks() {
        return this.enqueueCommand(async (player) => {
            const tracks = {}
            for (const [kind, listTracks] of Object.entries(libvlc.listTracks)) {
                const listPointer = await listTracks(player)
                tracks[kind] = []
                for (let pointer = listPointer; pointer;) {
                    const { id, name, next } = koffi.decode(pointer, 'TrackDescription')
                    if (id >= 0) tracks[kind].push({ id, name })
                    pointer = next
                }
                libvlc.releaseTrackList(listPointer)
            }
            return tracks
        })
    }

    async close() {
        Object.assign(this, { isClosed: true, isVisible: false, isAudible: false })
        await this.commandQueue
        await libvlc.stop(this.player)
        await libvlc.releasePlayer(this.player)
        await libvlc.releaseInstance(this.instance)
        this.callbacks.forEach((callback) => koffi.unregister(callback))
        koffi.free(this.pictureBuffer)
    }

    registerCallback(typeName, handleCall) {
        this.callbacks.push(koffi.register(handleCall, koffi.pointer(CALLBACK_TYPES[typeName])))
        return this.callbacks.at(-1)
    }

    async open({ uri, options, mediaOptions, output, onEvent }) {
        const instanceOptions = [...HEADLESS_OPTIONS, ...options]
        this.instance = await libvlc.createInstance(instanceOptions.length, instanceOptions)
        if (!this.instance) throw new Error(`libvlc_new rejected the options ${instanceOptions.join(' ')}`)
        const media = libvlc.createMedia(this.instance, uri)
        for (const option of mediaOptions) libvlc.addMediaOption(media, option)
        this.player = libvlc.createPlayer(media)
        libvlc.releaseMedia(media)

        const eventCallback = this.registerCallback('event', (event) => {
            const eventType = koffi.decode(event, 'int')
            setImmediate(() => this.isClosed || onEvent?.(eventType))
        })
        for (const eventType of Object.values(VlcEvent)) {
            libvlc.attachEvent(libvlc.getEventManager(this.player), eventType, eventCallback, null)
        }
        this.capturePictures(output)
        this.captureAudio(output)
        await libvlc.play(this.player)
    }

    capturePictures(output) {
        const lockCallback = this.registerCallback('lockPicture', (_opaque, planes) => {
            koffi.encode(planes, 'void *', this.pictureBuffer)
            return null
        })
        const displayCallback = this.registerCallback('displayPicture', () => {
            const secondLine = koffi.decode(this.pictureBuffer, LINE_BYTES, 'uint8_t', LINE_BYTES)
            if (this.isVisible) output.addPicture(this, decodeFrameNumber(secondLine.filter((_, index) => index % 2 === 0)))
        })
        libvlc.setVideoCallbacks(this.player, lockCallback, null, displayCallback, null)
        libvlc.setVideoFormat(this.player, 'YUYV', PICTURE_WIDTH, PICTURE_HEIGHT, LINE_BYTES)
    }

    captureAudio(output) {
        const playCallback = this.registerCallback('playAudio', (_opaque, samplePointer, sampleCount, playTimeUs) => {
            if (!this.isAudible) return
            const samples = koffi.decode(samplePointer, 'int16_t', sampleCount)
            output.addAudio({
                atMs: performance.now() + (Number(playTimeUs) - Number(libvlc.getClockUs())) / 1000,
                durationMs: (sampleCount * 1000) / SAMPLE_RATE,
                zeroCrossingCount: countZeroCrossings(samples),
            })
        })
        const controlCallbacks = ['pauseAudio', 'resumeAudio', 'flushAudio'].map((methodName) =>
            this.registerCallback('audioControl', () => this.isAudible && output[methodName]()),
        )
        libvlc.setAudioCallbacks(this.player, playCallback, ...controlCallbacks, null, null)
        libvlc.setAudioFormat(this.player, 'S16N', SAMPLE_RATE, 1)
    }
}
