// A seek starts the next job while the previous one is still running.
const PRELOADED_WORKER_COUNT = 3
const WASM_URL = '/static/node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.wasm'

const idleWorkers = []
let wasmModulePromise = null

async function createWorker() {
    wasmModulePromise ??= WebAssembly.compileStreaming(fetch(WASM_URL))
    const worker = new Worker('/static/dev/worker/decoder-worker.js', { type: 'module' })
    worker.postMessage({ wasmModule: await wasmModulePromise })
    return worker
}

export function preloadDecoders() {
    if (wasmModulePromise === null) idleWorkers.push(...Array.from({ length: PRELOADED_WORKER_COUNT }, createWorker))
}

/** Runs `job` on an idle decoder worker. `onMessage` receives its messages, the last of which has type 'finished'. */
export async function startDecodeJob(job, onMessage) {
    preloadDecoders()
    const worker = await (idleWorkers.shift() ?? createWorker())
    worker.onmessage = ({ data }) => {
        if (data.type === 'finished') idleWorkers.push(worker)
        onMessage(data)
    }
    worker.postMessage({ job })
}
