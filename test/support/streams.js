import { ProgramSource, readSource } from '../../dev/simulator/media/program-source.js'
import { STATION_FORMATS } from '../../dev/simulator/stations.js'
import { TICKS_PER_MS } from '../../src/broadcast/media/pes.js'
import { StreamReader } from '../../src/broadcast/media/stream-reader.js'
import { PACKET_SIZE, readPid } from '../../src/broadcast/packet.js'
import { createRange } from '../../src/common/collection.js'

export const VIDEO_PID = 0x31

/** Generates a simulated station's stream. `station` overrides fields of the named format. */
export function createStream({ format = 'nature', station, durationMs = 3000, ...sourceOptions } = {}) {
    return readSource(
        new ProgramSource({ ...STATION_FORMATS[format], number: '1', ...station }, { epochMs: 0, ...sourceOptions }),
        durationMs,
    )
}

export function splitIntoChunks(bytes, chunkSize) {
    return createRange(Math.ceil(bytes.length / chunkSize)).map((index) =>
        bytes.subarray(index * chunkSize, (index + 1) * chunkSize),
    )
}

/** Marks every video and audio packet as scrambled, in place. */
export function scramblePackets(bytes) {
    for (const packet of splitIntoChunks(bytes, PACKET_SIZE)) {
        if (readPid(packet, 1) >= VIDEO_PID) packet[3] |= 0x80
    }
    return bytes
}

/** Returns the `reader`, and its `frames` and `captions` with times in milliseconds. */
export function readStream(chunks) {
    const frames = []
    const captions = []
    const reader = new StreamReader({
        onFrame({ track, packets, pts, dts, isKeyframe, isSegmentStart }) {
            const times = { ptsMs: pts / TICKS_PER_MS, dtsMs: dts / TICKS_PER_MS }
            frames.push({ pid: track.pid, kind: track.kind, size: packets.length, ...times, isKeyframe, isSegmentStart })
        },
        onCaption: (caption) => captions.push(caption),
    })
    for (const chunk of chunks) reader.push(chunk)
    reader.flush()
    const keyframeTimesMs = frames.filter((frame) => frame.isKeyframe).map((frame) => frame.ptsMs)
    return { reader, frames, captions, keyframeTimesMs }
}
