import { setMaxListeners } from 'node:events'
import { createGatewayFetch } from '../../dev/gateway.js'
import { startHttpServer } from '../../dev/simulator/http-server.js'
import { createSimulatedHome, HOME_ADDRESSES } from '../../dev/simulator/simulated-home.js'
import { systemClock } from '../../src/common/clock.js'
import { createRange } from '../../src/common/collection.js'
import { DeviceClient } from '../../src/device/device-client.js'
import { Household } from '../../src/household/household.js'
import { FakeClock } from './fake-clock.js'
import { createInProcessFetch } from './in-process-fetch.js'
import { MemoryStorage } from './memory-storage.js'

// Every pending probe of a discovery listens to its one signal, which Node would report as a leak.
setMaxListeners(100)

/** The simulated home on real loopback HTTP and the real clock, until `context` ends. */
export async function startHttpHome(context) {
    const home = createSimulatedHome()
    const { origin, close } = await startHttpServer((request, response) =>
        home.network.handleGatewayRequest(request, response),
    )
    context.after(close)
    const deviceClient = new DeviceClient({ fetch: createGatewayFetch(origin), clock: systemClock })
    return { ...home, gatewayOrigin: origin, clock: systemClock, deviceClient }
}

/** The simulated home on a FakeClock. */
export function createFakeTimeHome(clock = new FakeClock()) {
    const home = createSimulatedHome(clock)
    const fetch = createGatewayFetch(
        '',
        createInProcessFetch((request, response) => home.network.handleGatewayRequest(request, response)),
    )
    return { ...home, clock, fetch, deviceClient: new DeviceClient({ fetch, clock }) }
}

/** Loads a household on `home`, and adds the devices named by `deviceKeys`. Its polling stops when `context` ends. */
export async function loadHousehold(
    context,
    home,
    { deviceKeys = [], keyValueStorage = new MemoryStorage(), readsGuide = false } = {},
) {
    const household = new Household({ deviceClient: home.deviceClient, clock: home.clock, keyValueStorage })
    context.after(() => household.setAppState('background'))
    household.setNetwork({ isOnLan: true, ipAddress: HOME_ADDRESSES.phone })
    if (!readsGuide) household.suspendGuideReads()
    await household.load()
    for (const key of deviceKeys)
        await household.addDeviceByAddress(`${HOME_ADDRESSES[key]}:${home[key].ports[0]}`, {
            kind: key.endsWith('Dvr') ? 'dvr' : 'tuner',
        })
    return household
}

export function getChannelId(household, channelNumber) {
    return household.state.channels.find((channel) => channel.number === channelNumber).id
}

export function listRequestedUrls(home, substring) {
    return home.network.requestedUrls.filter((url) => url.includes(substring))
}

/** Gives the cable tuner, and the DVR server's guide, channels numbered 1 to `channelCount`. */
export function setLargeCableLineup(home, channelCount) {
    const stations = createRange(channelCount).map((index) => {
        return { ...home.cableTuner.stations[index % 4], number: String(index + 1), name: `Station ${index + 1}` }
    })
    home.cableTuner.stations = stations
    home.channelsDvr.stations = stations
}
