// Serves the simulated antenna tuner on a real address, so that a phone can add it by IP.

import { runCommand } from '../../script/command-line.js'
import { parseAddress } from '../../src/device/address.js'
import { SimulatedTuner } from './device/simulated-tuner.js'
import { startHttpServer } from './http-server.js'
import { ANTENNA_TUNER_DESCRIPTION } from './simulated-home.js'
import { ANTENNA_STATIONS } from './stations.js'

// Port 80 needs root. The app also tries this port when an address names none.
const DEFAULT_PORT = 5004

await runCommand('npm run simulator -- ADDRESS[:PORT]', { positionalCount: 1 }, async ({ positionals: [addressText] }) => {
    const address = parseAddress(addressText)
    const port = address.port ?? DEFAULT_PORT
    const tuner = new SimulatedTuner({
        description: { ...ANTENNA_TUNER_DESCRIPTION, FriendlyName: 'Simulated tuner' },
        stations: ANTENNA_STATIONS,
        streamPort: port,
    })
    const origin = `http://${address.ip}:${port}`
    const handleRequest = (request, response) => tuner.handleRequest(new URL(origin + request.url), request, response)
    await startHttpServer(handleRequest, { hostname: address.ip, port })
    console.log(`In Rooftop, choose Add by IP and enter ${address.ip}:${port}. Ctrl-C stops the tuner.`)
})
