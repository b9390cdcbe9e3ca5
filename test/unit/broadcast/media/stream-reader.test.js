import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { STATION_FORMATS } from '../../../../dev/simulator/stations.js'
import { PACKET_SIZE, readPid } from '../../../../src/broadcast/packet.js'
import { assertAtLeast, assertAtMost, assertNear } from '../../../support/assertions.js'
import { checkProperty } from '../../../support/property.js'
import { createStream, readStream, scramblePackets, splitIntoChunks, VIDEO_PID } from '../../../support/streams.js'

const STREAM = createStream()
const CLEAN_READING = readStream([STREAM])

function getSteps(timesMs) {
    return timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index])
}

test('MPEG-2 keyframes are timed from the first one', () => {
    assert.deepEqual(CLEAN_READING.keyframeTimesMs, [0, 500.5, 1001, 1501.5, 2002, 2502.5])
})

test('H.264 keyframes are timed from the first one', () => {
    assert.deepEqual(readStream([createStream({ format: 'sport' })]).keyframeTimesMs, [0, 1001, 2002])
})

test('the first frame reported is a keyframe', () => {
    assert.equal(CLEAN_READING.frames[0].isKeyframe, true)
})

test('a keyframe that precedes the first PMT is kept', () => {
    const packets = splitIntoChunks(STREAM, PACKET_SIZE)
    const lateTablePackets = packets.filter((packet, index) => readPid(packet, 1) >= VIDEO_PID || index > packets.length / 2)
    assert.deepEqual(readStream(lateTablePackets).keyframeTimesMs, CLEAN_READING.keyframeTimesMs)
})

test('a program without video has an audio keyframe every quarter second', () => {
    const { keyframeTimesMs } = readStream([createStream({ format: 'radio' })])
    assert.deepEqual(new Set(getSteps(keyframeTimesMs)), new Set([256]))
})

test('any chunk size gives the same frames and captions', () => {
    const checkChunkSize = (chunkSize) => {
        const { frames, captions } = readStream(splitIntoChunks(STREAM, chunkSize))
        assert.deepEqual([frames, captions], [CLEAN_READING.frames, CLEAN_READING.captions])
    }
    checkProperty([fc.integer({ min: 1, max: 20_000 })], checkChunkSize, 30)
})

test('timestamps that pass 2^32 or roll over at 2^33 give the same timeline', () => {
    for (const boundaryTicks of [2 ** 32, 2 ** 33]) {
        assert.deepEqual(
            readStream([createStream({ timestampOffsetTicks: boundaryTicks - 135_000 })]).frames,
            CLEAN_READING.frames,
        )
    }
})

for (const [direction, jumpFrameCount] of [
    ['forward', 108_000],
    ['backward', -108_000],
]) {
    test(`a ${direction} jump of an hour continues the timeline`, () => {
        const chunks = [
            createStream({ startFrameNumber: 108_000 }),
            createStream({ startFrameNumber: 108_000 + jumpFrameCount }),
        ]
        const { keyframeTimesMs } = readStream(chunks)
        assert.equal(keyframeTimesMs.length, 12)
        for (const stepMs of getSteps(keyframeTimesMs)) assertNear(stepMs, 400, 250)
    })
}

test('a channel whose video is a still picture every few seconds stays on one segment', () => {
    const stream = createStream({ durationMs: 13_000 })
    let pictureIndex = -1
    const stillPackets = splitIntoChunks(stream, PACKET_SIZE).filter((packet) => {
        if (readPid(packet, 1) !== VIDEO_PID) return true
        if (packet[1] & 0x40) pictureIndex++
        return pictureIndex % 90 === 4
    })
    assert.deepEqual(readStream(stillPackets).keyframeTimesMs, [0, 3003, 6006, 9009, 12_012])
})

test('sync is found again after inserted garbage, which counts as damage', () => {
    const splitOffset = 300 * PACKET_SIZE
    const { reader, keyframeTimesMs } = readStream([
        STREAM.subarray(0, splitOffset),
        Buffer.from('not a packet GGG'),
        STREAM.subarray(splitOffset),
    ])
    assert.deepEqual([reader.damagedPacketCount, keyframeTimesMs], [1, CLEAN_READING.keyframeTimesMs])
})

test('a packet that is sent twice is read once', () => {
    const doubledPackets = splitIntoChunks(STREAM, PACKET_SIZE).flatMap((packet) => [packet, packet])
    assert.deepEqual(readStream(doubledPackets).frames, CLEAN_READING.frames)
})

test('a PMT that moves the audio to another PID is followed', () => {
    const station = { pmtVersion: 1, audio: [{ ...STATION_FORMATS.nature.audio[0], pid: 300 }] }
    const { reader, frames } = readStream([STREAM, createStream({ station, startFrameNumber: 90 })])
    assert.deepEqual(
        reader.tracks.map((track) => track.pid),
        [VIDEO_PID, 300],
    )
    assertAtLeast(frames.filter((frame) => frame.pid === 300).length, 90)
})

test('a change from stereo to 5.1 on one PID updates the track on the same segment', () => {
    const station = { audio: [{ clipName: 'surround', language: 'eng' }] }
    const { reader, frames } = readStream([STREAM, createStream({ station, startFrameNumber: 90 })])
    assert.equal(reader.tracks[1].channelCount, 6)
    assert.equal(frames.filter((frame) => frame.isSegmentStart).length, 1)
})

test('a scrambled program is reported, and yields no frames', () => {
    const { reader, frames } = readStream([scramblePackets(createStream())])
    assert.deepEqual([reader.isScrambled, frames], [true, []])
})

test('corrupted bytes never throw, and never move the timeline far', () => {
    const corruptions = fc.array(fc.tuple(fc.nat(STREAM.length / PACKET_SIZE - 1), fc.nat(40), fc.nat(255)), {
        minLength: 50,
        maxLength: 300,
    })
    checkProperty([corruptions], (changes) => {
        const bytes = Buffer.from(STREAM)
        for (const [packetIndex, offset, value] of changes) bytes[packetIndex * PACKET_SIZE + offset] = value
        for (const { ptsMs } of readStream([bytes]).frames) assertAtMost(Math.abs(ptsMs), 30_000)
    })
})

test('an audio frame that a backward jump cuts short does not start another segment', () => {
    const packets = splitIntoChunks(STREAM, PACKET_SIZE)
    const isAudio = (packet) => readPid(packet, 1) === 0x34
    const truncatedPass = packets.slice(0, packets.findLastIndex(isAudio))
    const lateAudioPass = packets.filter((packet, index) => !isAudio(packet) || index > packets.length / 3)
    const { frames } = readStream([...truncatedPass, ...lateAudioPass])
    assert.equal(frames.filter((frame) => frame.isSegmentStart).length, 2)
})
