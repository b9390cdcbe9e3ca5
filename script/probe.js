import { systemClock } from '../src/common/clock.js'
import { isTuner } from '../src/common/device.js'
import { parseAddress } from '../src/device/address.js'
import { DeviceClient } from '../src/device/device-client.js'
import { runCommand } from './command-line.js'

const USAGE = 'npm run probe -- ADDRESS[:PORT]  or  npm run probe -- --sweep OWN_ADDRESS'
const deviceClient = new DeviceClient({ fetch, clock: systemClock })

function formatRecording(recording) {
    return { ...recording, recordedAt: recording.recordedAt && new Date(recording.recordedAt).toISOString() }
}

async function probeAddress(addressText) {
    const report = { devices: await deviceClient.getDevices(addressText), channels: [], recordings: [] }
    for (const device of report.devices) {
        try {
            if (isTuner(device)) report.channels.push(...(await deviceClient.getLineup(device)))
            else report.recordings.push(...(await deviceClient.getRecordings(device)).map(formatRecording))
        } catch (error) {
            device.error = { code: error.code, message: error.message }
        }
    }
    console.log(JSON.stringify(report, null, 2))
}

async function scanNetwork(ownAddressText) {
    const startedAtMs = performance.now()
    await deviceClient.discover({
        ownAddress: parseAddress(ownAddressText).ip,
        onDevice: (device) =>
            console.log(JSON.stringify({ ...device, afterMs: Math.round(performance.now() - startedAtMs) })),
    })
}

await runCommand(USAGE, { options: { sweep: { type: 'boolean' } }, positionalCount: 1 }, ({ values, positionals }) =>
    values.sweep ? scanNetwork(positionals[0]) : probeAddress(positionals[0]),
)
