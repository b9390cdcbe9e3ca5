import { runConcurrently } from '../common/collection.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../common/device-error.js'
import { isPrivateAddress, MDNS_HOSTNAME } from './address.js'
import {
    createTunerEndpoint,
    describeEndpoint,
    getDeviceEndpoint,
    listBridgeEndpoints,
    listDvrEndpoints,
} from './endpoint.js'
import { listSubnetAddresses } from './subnet.js'

// Android runs at most 64 requests at once; the rest stay free for streams and pings.
export const MAX_CONCURRENT_PROBES = 56
const SHORT_TIMEOUT_MS = 300
const LONG_TIMEOUT_MS = 1500
// When the phone blocks local requests they all fail at once, and every address seems to exist.
const MAX_EXISTING_HOST_COUNT = 254
// The second pass is longer, but rarely finds anything.
const FIRST_PASS_PROGRESS = 0.7

function createProbes(endpoints, timeoutMs) {
    return endpoints.map((endpoint) => ({ endpoint, timeoutMs }))
}

/**
 * Scans the local network over HTTP, and calls `onDevice` as each device answers. A device that first answers by its
 * mDNS name is reported again when its numeric address is found. Aborting `signal` resolves with the devices so far.
 */
export async function discoverDevices(http, options) {
    const { ownAddress, savedDevices = [], concurrency = MAX_CONCURRENT_PROBES, signal, onDevice, onProgress } = options
    const devicesById = new Map()
    const timedOutAddresses = new Set()

    function reportDevice(device) {
        const knownDevice = devicesById.get(device.id)
        if (knownDevice && (knownDevice.ip !== MDNS_HOSTNAME || device.ip === MDNS_HOSTNAME)) return
        devicesById.set(device.id, device)
        onDevice?.(device)
    }

    async function runProbe({ endpoint, timeoutMs }) {
        const devices = await describeEndpoint(http, endpoint, { signal, timeoutMs }).catch((error) => {
            if (getDeviceErrorCode(error) === DeviceErrorCode.TIMEOUT && endpoint.port === 80)
                timedOutAddresses.add(endpoint.ip)
            return []
        })
        if (!signal?.aborted) devices.forEach(reportDevice)
    }

    async function runPass(probes, startProgress, endProgress) {
        let finishedCount = 0
        await runConcurrently(probes, concurrency, async (probe) => {
            if (signal?.aborted) return
            await runProbe(probe)
            onProgress?.(startProgress + ((endProgress - startProgress) * ++finishedCount) / probes.length)
        })
    }

    const { ownSubnetAddresses = [], adjacentAddresses = [] } = isPrivateAddress(ownAddress)
        ? listSubnetAddresses(ownAddress)
        : {}
    const firstPassProbes = [
        ...createProbes([...savedDevices.map(getDeviceEndpoint), createTunerEndpoint(MDNS_HOSTNAME)], LONG_TIMEOUT_MS),
        ...createProbes(ownSubnetAddresses.map(createTunerEndpoint), SHORT_TIMEOUT_MS),
        ...createProbes(ownSubnetAddresses.flatMap(listDvrEndpoints), SHORT_TIMEOUT_MS),
        ...createProbes(adjacentAddresses.map(createTunerEndpoint), SHORT_TIMEOUT_MS),
    ]
    await runPass(firstPassProbes, 0, FIRST_PASS_PROGRESS)

    // A host that answered or refused on port 80 exists, so its other ports are worth a longer timeout.
    const addresses = [...ownSubnetAddresses, ...adjacentAddresses]
    const existingAddresses = addresses.filter((ip) => !timedOutAddresses.has(ip)).slice(0, MAX_EXISTING_HOST_COUNT)
    const secondPassEndpoints = [
        ...existingAddresses.flatMap((ip) => [...listDvrEndpoints(ip), ...listBridgeEndpoints(ip)]),
        ...addresses.filter((ip) => timedOutAddresses.has(ip)).map(createTunerEndpoint),
    ]
    await runPass(createProbes(secondPassEndpoints, LONG_TIMEOUT_MS), FIRST_PASS_PROGRESS, 1)
    return [...devicesById.values()]
}
