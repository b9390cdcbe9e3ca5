import { readFileSync } from 'node:fs'
import { resolveInputFile, runCommand, UsageError } from '../../script/command-line.js'
import { inspectCapture } from '../../script/inspect-capture.js'
import { createSimulatedHome } from '../simulator/simulated-home.js'
import { createCaptureStation } from '../simulator/stations.js'
import { proxyToBundler, startBundler } from './bundler.js'
import { startDevServer } from './dev-server.js'
import { proxyUpgrade } from './http-proxy.js'
import { createRealTunerNetwork } from './real-tuner-network.js'

const USAGE = 'npm run dev -- [--port N] [--capture FILE | --tuner ADDRESS]'
const OPTIONS = { port: { type: 'string', default: '8080' }, capture: { type: 'string' }, tuner: { type: 'string' } }

function parsePort(portText) {
    if (!/^\d{1,5}$/.test(portText) || Number(portText) > 65_535)
        throw new UsageError(`--port must be 0 to 65535, got "${portText}"`)
    return Number(portText)
}

async function createNetwork({ capture, tuner }) {
    if (capture !== undefined && tuner !== undefined) throw new UsageError('--capture and --tuner cannot be combined')
    if (tuner !== undefined) return createRealTunerNetwork(tuner)
    const home = createSimulatedHome()
    if (capture !== undefined) {
        const captureBytes = readFileSync(resolveInputFile(capture))
        const { video, audio } = await inspectCapture([captureBytes])
        if (video === null && audio.length === 0) throw new Error(`${capture} has no program with video or audio`)
        home.antennaTuner.stations.push(createCaptureStation(captureBytes))
    }
    return home.network
}

for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signalName, () => process.exit(0))

await runCommand(USAGE, { options: OPTIONS, positionalCount: 0 }, async ({ values }) => {
    const port = parsePort(values.port)
    const network = await createNetwork(values)
    const { server, origin } = await startDevServer({ network, port, sendAppFile }).catch((error) => {
        throw error.code === 'EADDRINUSE' ? new Error(`port ${port} is in use; choose another with --port`) : error
    })
    console.log('Building Rooftop. The first build takes up to a minute…')
    const bundlerOriginPromise = startBundler()

    async function sendAppFile(request, response) {
        proxyToBundler(await bundlerOriginPromise, request, response)
    }

    const bundlerOrigin = await bundlerOriginPromise.finally(() => server.unref())
    server.on('upgrade', (request, socket, head) => proxyUpgrade(request, socket, head, bundlerOrigin))
    console.log(`Rooftop is running at ${origin}\nOpen it in a Chromium-based browser. Ctrl-C stops it.`)
})
