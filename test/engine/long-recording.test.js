import { test } from 'node:test'
import { HOUR_MS, MINUTE_MS } from '../../src/common/number.js'
import { StreamRecorder } from '../../src/player/ring/stream-recorder.js'
import { createRingVlcSettings } from '../../src/player/ring/vlc-settings.js'
import { assertAtMost, assertNear } from '../support/assertions.js'
import { FakeClock } from '../support/fake-clock.js'
import { SIZE_ONLY_FILES } from '../support/size-only-files.js'
import { createStream, splitIntoChunks } from '../support/streams.js'

const BITRATE = 19.4e6
const CAP_MS = 90 * MINUTE_MS

function measureMemoryBytes() {
    globalThis.gc()
    globalThis.gc()
    const { heapUsed, arrayBuffers } = process.memoryUsage()
    return heapUsed + arrayBuffers
}

test('three hours of 19.4 Mb/s', async (context) => {
    const chunks = splitIntoChunks(
        createStream({ format: 'general', station: { getVideoBitrate: () => 18.5e6 }, durationMs: 32_032 }),
        128 * 1024,
    )
    const { remuxOptions } = createRingVlcSettings({ fileCachingMs: 300, options: [] })
    const recorder = new StreamRecorder({ files: SIZE_ONLY_FILES, clock: new FakeClock(), capMs: CAP_MS, remuxOptions })
    await recorder.buffer.open()
    const { buffer } = recorder
    let chunkCount = 0

    async function recordUntil(timeMs) {
        while (buffer.index.endMs < timeMs) {
            recorder.push(chunks[chunkCount++ % chunks.length])
            await recorder.flush()
        }
        return measureMemoryBytes()
    }
    const initialBytes = await recordUntil(10_000)
    const firstCycleBytes = await recordUntil(CAP_MS + MINUTE_MS)
    const finalBytes = await recordUntil(3 * HOUR_MS + MINUTE_MS)
    context.diagnostic(
        `memory growth: ${firstCycleBytes - initialBytes} bytes after one cycle, ${finalBytes - initialBytes} after two`,
    )

    await context.test('keep exactly the cap', () =>
        assertNear(buffer.index.endMs - buffer.index.startMs, CAP_MS - 500, 500),
    )
    await context.test('use a file of that size', () => assertNear(buffer.fileSize / ((BITRATE * CAP_MS) / 8000), 1, 0.01))
    await context.test('need under 10 MB for the index and captions', () => assertAtMost(finalBytes - initialBytes, 10e6))
    await context.test('use flat memory after the first cycle', () => assertAtMost(finalBytes - firstCycleBytes, 1.5e6))
})
