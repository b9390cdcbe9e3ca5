import assert from 'node:assert/strict'
import { test } from 'node:test'
import { readPcrMs } from '../../../../dev/worker/paced-input.js'
import { StreamReader } from '../../../../src/broadcast/media/stream-reader.js'
import { PACKET_SIZE, readPid } from '../../../../src/broadcast/packet.js'
import { Remuxer } from '../../../../src/broadcast/remux/remuxer.js'
import { assertAtLeast, assertNear } from '../../../support/assertions.js'
import { createStream, readStream, splitIntoChunks } from '../../../support/streams.js'

const STREAM = createStream({ format: 'travel', durationMs: 5000 })

function remuxChunks(chunks, { pcrAdvanceMs = 0, minBitrate = 0 } = {}) {
    const blocks = []
    const remuxer = new Remuxer({ pcrAdvanceMs, minBitrate }, (block) => blocks.push(block))
    const reader = new StreamReader({
        onProgram: (program) => remuxer.setProgram(program),
        onFrame: (frame) => remuxer.push(frame),
    })
    for (const chunk of chunks) reader.push(chunk)
    return blocks
}

const joinBlocks = (blocks) => Buffer.concat(blocks.flatMap((block) => block.chunks))

test('frames of all tracks come out in decode order', () => {
    const decodeTimesMs = readStream([joinBlocks(remuxChunks([STREAM]))]).frames.map((frame) => frame.dtsMs)
    assertAtLeast(decodeTimesMs.length, 400)
    // The reader reports a video frame only when the next one starts, so it can trail by one frame.
    decodeTimesMs.slice(1).forEach((timeMs, index) => assertAtLeast(timeMs - decodeTimesMs[index], -34))
})

test('the output can be read from any keyframe', () => {
    const blocks = remuxChunks([STREAM])
    const keyframeIndexes = [...blocks.keys()].filter((index) => blocks[index].keyframeTimeMs !== null)
    const keyframeCounts = keyframeIndexes.map(
        (index) => readStream([joinBlocks(blocks.slice(index))]).keyframeTimesMs.length,
    )
    assert.deepEqual(keyframeCounts, [9, 8, 7, 6, 5, 4, 3, 2, 1])
})

test('a timestamp jump in the input is absent from the output', () => {
    const { frames } = readStream([
        joinBlocks(remuxChunks([STREAM, createStream({ format: 'travel', startFrameNumber: 9000 })])),
    ])
    assertAtLeast(frames.at(-1).dtsMs, 6000)
    assert.equal(frames.filter((frame) => frame.isSegmentStart).length, 1)
})

test('a listed track that sends nothing does not hold back the others', () => {
    const packets = splitIntoChunks(STREAM, PACKET_SIZE).filter((packet) => readPid(packet, 1) !== 0x36)
    assert.equal(remuxChunks(packets).at(-1).timeMs, remuxChunks([STREAM]).at(-1).timeMs)
})

test('the PCR is advanced except at the start of a GOP', () => {
    const advancesMs = remuxChunks([STREAM], { pcrAdvanceMs: 1200 }).flatMap(({ chunks, timeMs, keyframeTimeMs }) => {
        const pcrPacket = chunks.find((chunk) => readPid(chunk, 1) === 0x1ffe)
        return pcrPacket ? [`${keyframeTimeMs !== null} ${Math.round(readPcrMs(pcrPacket, 0) - 10_000 - timeMs)}`] : []
    })
    assert.deepEqual(
        [...new Set(advancesMs)].filter((entry) => entry !== 'false 0'),
        ['true 0', 'false 1200'],
    )
})

test('a slow stream is padded to the minimum bitrate', () => {
    const blocks = remuxChunks([createStream({ format: 'radio' })], { minBitrate: 3e6 })
    assertNear((joinBlocks(blocks).length * 8000) / blocks.at(-1).timeMs, 3e6, 0.02e6)
})

test('a stream above the minimum bitrate is not padded', () => {
    const stream = createStream({ station: { getVideoBitrate: () => 4e6 } })
    assert.equal(joinBlocks(remuxChunks([stream], { minBitrate: 3e6 })).length, joinBlocks(remuxChunks([stream])).length)
})
