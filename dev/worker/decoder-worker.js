import { runDecodeJob } from './decode-job.js'
import { FfmpegRunner } from './ffmpeg-runner.js'

let ffmpegRunner = null

self.onmessage = async ({ data: { wasmModule, job } }) => {
    ffmpegRunner ??= new FfmpegRunner(wasmModule)
    if (!job) return
    try {
        await runDecodeJob(ffmpegRunner, job)
        postMessage({ type: 'finished' })
    } catch (error) {
        postMessage({ type: 'finished', errorMessage: error.message })
    }
}
