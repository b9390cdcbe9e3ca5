import { setMaxListeners } from 'node:events'
import { readFileSync } from 'node:fs'
import { readPcrMs } from '../../../dev/worker/paced-input.js'
import { PACKET_SIZE } from '../../../src/broadcast/packet.js'

// Every pending probe of a discovery listens to its one signal, which Node would report as a leak.
setMaxListeners(100)

const CHUNK_INTERVAL_MS = 100
const STREAM = readFileSync(process.env.NATIVE_TEST_STREAM_PATH)
const REPLIES_BY_URL = {
    'http://192.168.1.4/discover.json': {
        FriendlyName: 'HDHomeRun PRIME',
        DeviceID: '1322D4E6',
        TunerCount: 3,
        ConditionalAccess: 1,
    },
    'http://192.168.1.4/lineup.json?tuning': ['4', '9'].map((number) => ({
        GuideNumber: number,
        GuideName: 'News',
        URL: `http://192.168.1.4:5004/auto/v${number}`,
    })),
}

function createStreamReader(signal) {
    const startMs = Date.now() - readPcrMs(STREAM, 0)
    let offset = 0
    return async function read() {
        await new Promise((resolve) => setTimeout(resolve, CHUNK_INTERVAL_MS))
        if (signal.aborted) throw new Error('The operation was aborted.')
        const startOffset = offset
        while (offset < STREAM.length && (readPcrMs(STREAM, offset) ?? 0) <= Date.now() - startMs) offset += PACKET_SIZE
        return { done: false, value: STREAM.subarray(startOffset, offset) }
    }
}

function createJsonReader(value) {
    const results = [{ done: false, value: Buffer.from(JSON.stringify(value)) }, { done: true }]
    return async () => results.shift()
}

/** `expo/fetch` on a network with one tuner. Every other address stays silent. */
export async function mockFetch(url, { signal }) {
    const read = url.includes('/auto/')
        ? createStreamReader(signal)
        : url in REPLIES_BY_URL && createJsonReader(REPLIES_BY_URL[url])
    if (read) return { status: 200, headers: new Map(), body: { getReader: () => ({ read }) } }
    if (!url.includes('192.168.1.4/')) await new Promise((resolve) => signal.addEventListener('abort', resolve))
    throw new Error('Could not connect to the server.')
}
