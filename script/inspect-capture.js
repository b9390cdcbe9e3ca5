import { GuideReader } from '../src/broadcast/guide/guide-reader.js'
import { TICKS_PER_MS } from '../src/broadcast/media/pes.js'
import { StreamReader } from '../src/broadcast/media/stream-reader.js'

function formatAudioTrack({ pid, codec, channelCount, language, isDescription }) {
    return { pid, codec, channels: channelCount, language, isDescription }
}

function formatProgramme({ channelNumber, title, synopsis, startAt, endAt }) {
    return { channelNumber, title, synopsis, startAt: new Date(startAt).toISOString(), endAt: new Date(endAt).toISOString() }
}

/** Reads `chunks` (an iterable or async iterable of bytes) with the app's own readers. */
export async function inspectCapture(chunks) {
    const keyframesMs = []
    const captions = []
    const guideReader = new GuideReader()
    const streamReader = new StreamReader({
        onFrame({ isKeyframe, pts }) {
            if (isKeyframe) keyframesMs.push(Math.round(pts / TICKS_PER_MS))
        },
        onCaption({ channel, timeMs, rows }) {
            captions.push({ track: channel, atMs: Math.round(timeMs), text: rows.map((row) => row.text).join('\n') })
        },
    })

    let hasPackets = false
    for await (const chunk of chunks) {
        streamReader.push(chunk)
        guideReader.push(chunk)
        hasPackets ||= streamReader.isSynchronized || streamReader.damagedPacketCount > 0
    }
    if (!hasPackets) throw new Error('not an MPEG transport stream: found no run of 188-byte packets')
    streamReader.flush()

    const videoTrack = streamReader.tracks.find((track) => track.kind === 'video')
    return {
        video: videoTrack ? { codec: videoTrack.codec } : null,
        audio: streamReader.tracks.filter((track) => track.kind === 'audio').map(formatAudioTrack),
        keyframesMs,
        captions,
        programmes: guideReader
            .getServices()
            .flatMap((service) => service.programmes.sort((first, second) => first.startAt - second.startAt))
            .map(formatProgramme),
        isScrambled: streamReader.isScrambled,
        damagedPackets: streamReader.damagedPacketCount,
    }
}
