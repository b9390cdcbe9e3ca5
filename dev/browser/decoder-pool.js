// A seek starts the next job while the previous one is still stopping.
const PRELOADED_WORKER_COUNT = 2

const wasmModulePromise = WebAssembly.compileStreaming(fetch('/static/node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.wasm'))

async function createWorker() {
    const worker = new Worker('/static/dev/worker/decoder-worker.js', { type: 'module' })
    worker.postMessage({ wasmModule: await wasmModulePromise })
    return worker
}

const idleWorkers = Array.from({ length: PRELOADED_WORKER_COUNT }, createWorker)

/** Runs `job` on an idle decoder worker. `onMessage` receives its messages, the last of which has type 'finished'. */
export async function startDecodeJob(job, onMessage) {
    const worker = await (idleWorkers.shift() ?? createWorker())
    worker.onmessage = ({ data }) => {
        if (data.type === 'finished') idleWorkers.push(worker)
        onMessage(data)
    }
    worker.postMessage({ job })
}
