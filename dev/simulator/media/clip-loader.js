import { readFileSync } from 'node:fs'
import { extractPesData, parsePesHeader } from '../../../src/broadcast/media/pes.js'
import { StreamReader } from '../../../src/broadcast/media/stream-reader.js'
import { createRange, groupBy } from '../../../src/common/collection.js'
import { AUDIO_CLIPS, FRAME_TICKS, getClipPath, VIDEO_CLIPS } from './clip-catalog.js'

// An AC-3 frame lasts 32 ms, so it has 4 bytes for each kb/s.
const AC3_FRAME_BYTES_PER_KBPS = 4

const pesPacketsByPath = new Map()

/** Returns the PES packets of each track, in PID order. */
function readPesPackets(filePath) {
    if (!pesPacketsByPath.has(filePath)) {
        const pesPackets = []
        const reader = new StreamReader({
            onFrame({ track, packets, pts, dts, isKeyframe }) {
                const data = Buffer.from(extractPesData(packets, parsePesHeader(packets).dataOffset))
                pesPackets.push({ pid: track.pid, data, pts, dts, isKeyframe })
            },
        })
        reader.push(readFileSync(filePath))
        reader.flush()
        pesPackets.sort((first, second) => first.pid - second.pid)
        pesPacketsByPath.set(filePath, [...groupBy(pesPackets, (pes) => pes.pid).values()])
    }
    return pesPacketsByPath.get(filePath)
}

/** Returns the clip's catalog entry with its `frames` in decode order. */
export function loadVideoClip(clipName, filePath = getClipPath(clipName)) {
    const frames = readPesPackets(filePath)[0].map(({ data, pts, dts, isKeyframe }) => ({
        data,
        isKeyframe,
        displayIndex: Math.round(pts / FRAME_TICKS),
        presentationDelayTicks: pts - dts,
    }))
    return { ...VIDEO_CLIPS[clipName], frames }
}

export function loadAudioFrames(clipName) {
    const pesPackets = readPesPackets(getClipPath('audio'))[Object.keys(AUDIO_CLIPS).indexOf(clipName)]
    const data = Buffer.concat(pesPackets.map((pes) => pes.data))
    const frameSize = parseInt(AUDIO_CLIPS[clipName].bitrate) * AC3_FRAME_BYTES_PER_KBPS
    return createRange(data.length / frameSize).map((index) => data.subarray(index * frameSize, (index + 1) * frameSize))
}
