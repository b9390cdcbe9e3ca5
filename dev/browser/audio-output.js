import { OUTPUT_CHANNEL_COUNT, OUTPUT_SAMPLE_RATE } from '../worker/decoder-protocol.js'

const SCHEDULE_AHEAD_MS = 120
const MAX_DRIFT_SEC = 0.06

let sharedContext = null

function createAudioBuffer(context, interleavedSamples) {
    const buffer = context.createBuffer(
        OUTPUT_CHANNEL_COUNT,
        interleavedSamples.length / OUTPUT_CHANNEL_COUNT,
        OUTPUT_SAMPLE_RATE,
    )
    for (let channel = 0; channel < OUTPUT_CHANNEL_COUNT; channel++) {
        const samples = buffer.getChannelData(channel)
        for (let index = 0; index < samples.length; index++)
            samples[index] = interleavedSamples[index * OUTPUT_CHANNEL_COUNT + channel]
    }
    return buffer
}

/** Queues the decoded audio of every track, and plays one of them in step with the picture. */
export class AudioOutput {
    constructor() {
        // Created after the tap that opens the player, or the autoplay policy would keep it suspended.
        sharedContext ??= new AudioContext({ sampleRate: OUTPUT_SAMPLE_RATE })
        this.queuesByTrackId = new Map()
        this.scheduledNodes = new Set()
        this.nextStartSec = 0
    }

    enqueueSamples({ trackId, samples, timeMs }) {
        if (!this.queuesByTrackId.has(trackId)) this.queuesByTrackId.set(trackId, [])
        this.queuesByTrackId.get(trackId).push({ samples, timeMs })
    }

    /** Plays the due blocks of `audibleTrackId`, and discards those of other tracks. */
    playDueBlocks(playedMs, audibleTrackId) {
        for (const [trackId, blocks] of this.queuesByTrackId) {
            while (blocks[0]?.timeMs < playedMs + SCHEDULE_AHEAD_MS) {
                const { samples, timeMs } = blocks.shift()
                const delaySec = (timeMs - playedMs) / 1000
                if (trackId === audibleTrackId && delaySec > -MAX_DRIFT_SEC) this.scheduleSamples(samples, delaySec)
            }
        }
    }

    stopScheduledAudio() {
        for (const node of this.scheduledNodes) node.stop()
    }

    scheduleSamples(samples, delaySec) {
        const dueSec = sharedContext.currentTime + Math.max(0, delaySec)
        // Blocks are joined without a gap unless they have drifted from the picture.
        if (Math.abs(dueSec - this.nextStartSec) > MAX_DRIFT_SEC) this.nextStartSec = dueSec
        const node = new AudioBufferSourceNode(sharedContext, { buffer: createAudioBuffer(sharedContext, samples) })
        node.connect(sharedContext.destination)
        node.start(this.nextStartSec)
        this.nextStartSec += node.buffer.duration
        this.scheduledNodes.add(node)
        node.onended = () => this.scheduledNodes.delete(node)
    }
}
