import createFfmpegCore from '../../node_modules/@ffmpeg/core/dist/esm/ffmpeg-core.js'

const DEVICE_MAJOR_NUMBER = 90
// One instance runs out of memory after about 130 runs.
const MAX_RUNS_PER_INSTANCE = 40

/** Runs FFmpeg in WebAssembly, with JavaScript callbacks as its input and output files. */
export class FfmpegRunner {
    constructor(wasmModule) {
        this.wasmModule = wasmModule
        this.createInstance()
    }

    createInstance() {
        this.runCount = 0
        this.deviceCount = 0
        this.corePromise = createFfmpegCore({
            instantiateWasm: (imports, onInstance) => WebAssembly.instantiate(this.wasmModule, imports).then(onInstance),
        })
    }

    /** `createArguments({ createInput, createOutput })` returns the arguments. Each of the two returns a file path. */
    async run(createArguments) {
        const core = await this.corePromise
        const createDevice = (operations) => {
            const deviceNumber = core.FS.makedev(DEVICE_MAJOR_NUMBER + this.deviceCount++, 0)
            core.FS.registerDevice(deviceNumber, operations)
            core.FS.mkdev(`/device-${deviceNumber}`, deviceNumber)
            return `/device-${deviceNumber}`
        }
        const createInput = (readBytes) =>
            createDevice({
                read(_stream, heap, offset, length) {
                    const bytes = readBytes(length)
                    heap.set(bytes, offset)
                    return bytes.length
                },
            })
        const createOutput = (writeBytes) =>
            createDevice({
                write(_stream, heap, offset, length) {
                    writeBytes(new Uint8Array(heap.buffer, offset, length))
                    return length
                },
            })

        let lastLogLines = []
        core.setLogger(({ message }) => (lastLogLines = [...lastLogLines.slice(-3), message]))
        const exitCode = core.exec(...createArguments({ createInput, createOutput }))
        core.reset()
        if (++this.runCount === MAX_RUNS_PER_INSTANCE) this.createInstance()
        if (exitCode !== 0) throw new Error(`ffmpeg exited with code ${exitCode}: ${lastLogLines.join(' ')}`)
    }
}
