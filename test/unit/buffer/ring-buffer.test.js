import assert from 'node:assert/strict'
import { closeSync, openSync, readFileSync, readSync } from 'node:fs'
import { test } from 'node:test'
import fc from 'fast-check'
import { CaptionLog } from '../../../src/buffer/caption-log.js'
import { RingBuffer } from '../../../src/buffer/ring-buffer.js'
import { RESERVED_STORAGE_BYTES } from '../../../src/buffer/size-budget.js'
import { assertAtLeast, assertAtMost, assertNear } from '../../support/assertions.js'
import { NodeFiles } from '../../support/node-files.js'
import { checkProperty } from '../../support/property.js'

const PADDING_BYTE = 0xff
const LABEL_SIZE = 8

async function openBuffer(context, capMs, files = new NodeFiles()) {
    const buffer = new RingBuffer({ files, capMs, createPadding: (byteCount) => Buffer.alloc(byteCount, PADDING_BYTE) })
    await buffer.open()
    context.after(() => buffer.close().then(() => files.removeDirectory()))
    let nextTimeMs = 0
    return {
        buffer,
        files,

        /** Appends one-second GOPs, each of which starts with its own time. */
        async appendGops(gopCount, gopSize) {
            const filler = Buffer.alloc(gopSize - LABEL_SIZE)
            for (let count = 0; count < gopCount; count++, nextTimeMs += 1000) {
                const label = Buffer.from(Float64Array.of(nextTimeMs).buffer)
                buffer.append({ chunks: [label, filler], timeMs: nextTimeMs, keyframeTimeMs: nextTimeMs })
                await buffer.flush()
            }
        },

        readTimeInFile(timeMs) {
            const label = Buffer.alloc(LABEL_SIZE)
            const descriptor = openSync(files.listFilePaths()[0])
            readSync(descriptor, label, { position: buffer.index.findKeyframe(timeMs).offset })
            closeSync(descriptor)
            return label.readDoubleLE()
        },
    }
}

test('every seekable keyframe is at its indexed offset while the bitrate varies', async (context) => {
    const { buffer, appendGops, readTimeInFile } = await openBuffer(context, 60_000)
    for (const gopSize of [1000, 5000, 700, 700, 700, 9000, 300, 2000, 2000]) {
        await appendGops(47, gopSize)
        for (let timeMs = buffer.index.startMs; timeMs <= buffer.index.endMs; timeMs += 1000)
            assert.equal(readTimeInFile(timeMs), timeMs)
    }
    assertAtLeast(buffer.index.cycle, 3)
})

test('the seekable range is exactly the cap at a steady bitrate', async (context) => {
    const { buffer, appendGops } = await openBuffer(context, 60_000)
    await appendGops(250, 1000)
    assertNear(buffer.index.endMs - buffer.index.startMs, 59_500, 500)
})

test('a seek finds the nearest keyframe', async (context) => {
    const { buffer, appendGops } = await openBuffer(context, 60_000)
    await appendGops(100, 1000)
    checkProperty([fc.integer({ min: 41_000, max: 99_000 })], (timeMs) =>
        assertNear(buffer.index.findKeyframe(timeMs).timeMs, timeMs, 500),
    )
})

test('the file stops growing when other apps use up the free storage', async (context) => {
    const { buffer, files, appendGops } = await openBuffer(context, 600_000)
    await appendGops(100, 1000)
    files.capacityBytes = RESERVED_STORAGE_BYTES + 120_000
    await appendGops(400, 1000)
    assertAtMost(buffer.fileSize, 120_000)
})

test('a cycle that ends before the end of the file pads the rest', async (context) => {
    const { buffer, files, appendGops } = await openBuffer(context, 60_000)
    await appendGops(65, 2000)
    while (buffer.index.cycle < 2) await appendGops(1, 900)
    await appendGops(1, 900)
    assert.equal(readFileSync(files.listFilePaths()[0]).at(-1), PADDING_BYTE)
})

test('offsets beyond 4 GiB are written and found', async (context) => {
    const { buffer, appendGops, readTimeInFile } = await openBuffer(context, 5_400_000)
    // Only each label is written, which keeps the real file sparse.
    const { write } = buffer.file
    buffer.file.write = (bytes, offset) => write(bytes.subarray(0, LABEL_SIZE), offset)
    await appendGops(1800, 2_425_000)
    assertAtLeast(buffer.index.findKeyframe(1_799_000).offset, 2 ** 32)
    assert.equal(readTimeInFile(1_799_000), 1_799_000)
})

test('the caption log drops old text but keeps what is displayed at the new start', () => {
    const captionLog = new CaptionLog()
    const createRows = (text) => [{ row: 14, column: 3, text }]
    captionLog.append(1000, createRows('old'))
    captionLog.append(2000, createRows('¿kept?'))
    captionLog.dropBefore(5000)
    assert.deepEqual([captionLog.getRowsAt(1500), captionLog.getRowsAt(5000)], [[], createRows('¿kept?')])
})

test('one failed overwrite keeps the previous cycle', async (context) => {
    const { buffer, files, appendGops } = await openBuffer(context, 60_000)
    await appendGops(80, 1000)
    files.maxFileBytes = 0
    await appendGops(1, 1000)
    files.maxFileBytes = Infinity
    await appendGops(5, 1000)
    assertAtLeast(buffer.index.endMs - buffer.index.startMs, 59_000)
})

test('a cycle that failed writes end far before the end of the file is padded by two GOPs at most', async (context) => {
    const { buffer, files, appendGops } = await openBuffer(context, 60_000)
    await appendGops(80, 1000)
    const createPadding = context.mock.method(buffer, 'createPadding')
    files.maxFileBytes = 0
    await appendGops(2, 1000)
    files.maxFileBytes = Infinity
    await appendGops(3, 1000)
    assert.deepEqual(
        createPadding.mock.calls.map((call) => call.arguments[0]),
        [2000],
    )
})
