import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOME_ADDRESSES } from '../../../dev/simulator/simulated-home.js'
import { DeviceClient } from '../../../src/device/device-client.js'
import { assertAtMost } from '../../support/assertions.js'
import { createFakeTimeHome } from '../../support/home-fixture.js'

const ANTENNA_TUNER_ID = '10A1B2C4'

/** Runs a whole discovery, and returns each reported device with `afterMs`. */
async function discoverAll({ deviceClient, clock }, options) {
    const reports = []
    const startMs = clock.elapsedMs
    const onDevice = (device) => reports.push({ ...device, afterMs: clock.elapsedMs - startMs })
    await clock.advanceUntilSettled(deviceClient.discover({ ownAddress: HOME_ADDRESSES.phone, onDevice, ...options }))
    return reports
}

async function discoverAntennaTuner(home, options) {
    return (await discoverAll(home, options)).find((device) => device.id === ANTENNA_TUNER_ID)
}

test('every tuner and DVR server is reported once', async () => {
    const home = createFakeTimeHome()
    const savedDevices = [await home.deviceClient.getDevice(HOME_ADDRESSES.antennaTuner, { kind: 'tuner' })]
    const names = (await discoverAll(home, { savedDevices })).map((device) => device.name)
    assert.deepEqual(names, ['HDHomeRun FLEX 4K', 'HDHomeRun PRIME', 'HDHomeRun DUAL', 'Channels DVR', 'HDHomeRun RECORD'])
})

test('a saved address is asked first', async () => {
    const home = createFakeTimeHome()
    home.network.moveHost(HOME_ADDRESSES.antennaTuner, '192.168.1.254')
    const savedDevices = [await home.deviceClient.getDevice('192.168.1.254', { kind: 'tuner' })]
    assert.equal((await discoverAntennaTuner(home, { savedDevices })).afterMs, 0)
})

test('the last address of the /24 is asked after four timeouts', async () => {
    const home = createFakeTimeHome()
    home.network.moveHost(HOME_ADDRESSES.antennaTuner, '192.168.1.254')
    assertAtMost((await discoverAntennaTuner(home)).afterMs, 1200)
})

test('a tuner elsewhere in the /22 is found in the first pass', async () => {
    const home = createFakeTimeHome()
    home.network.moveHost(HOME_ADDRESSES.antennaTuner, '192.168.70.9')
    assertAtMost((await discoverAntennaTuner(home, { ownAddress: '192.168.68.50' })).afterMs, 9000)
})

test('a slow tuner is found in the second pass', async () => {
    const home = createFakeTimeHome()
    home.antennaTuner.responseDelayMs = 1200
    assert.equal((await discoverAntennaTuner(home)).ip, HOME_ADDRESSES.antennaTuner)
})

test('a bridge on its default port is found', async () => {
    const home = createFakeTimeHome()
    home.antennaTuner.ports = [34400]
    assert.equal((await discoverAntennaTuner(home)).port, 34400)
})

test('a tuner outside the /22 is found by its mDNS name', async () => {
    const home = createFakeTimeHome()
    home.network.moveHost(HOME_ADDRESSES.antennaTuner, 'hdhomerun.local')
    assert.equal((await discoverAntennaTuner(home)).ip, 'hdhomerun.local')
})

test('a box that is both tuner and DVR gives both', async () => {
    const home = createFakeTimeHome()
    Object.assign(home.antennaTuner.description, {
        StorageID: 'disk',
        StorageURL: 'http://192.168.1.40/recorded_files.json',
    })
    const devices = (await discoverAll(home)).filter((device) => device.ip === HOME_ADDRESSES.antennaTuner)
    assert.deepEqual(
        devices.map((device) => device.kind),
        ['tuner', 'dvr'],
    )
})

test('at most 56 requests are pending at once', async () => {
    const { fetch, clock } = createFakeTimeHome()
    let pendingCount = 0
    let maxPendingCount = 0
    const countingFetch = (url, options) => {
        maxPendingCount = Math.max(maxPendingCount, ++pendingCount)
        return fetch(url, options).finally(() => pendingCount--)
    }
    await discoverAll({ clock, deviceClient: new DeviceClient({ fetch: countingFetch, clock }) })
    assert.equal(maxPendingCount, 56)
})

test('no request starts after the search is aborted', async () => {
    const home = createFakeTimeHome()
    const controller = new AbortController()
    home.clock.startTimeout(() => controller.abort(), 100)
    await discoverAll(home, { signal: controller.signal })
    assertAtMost(home.network.requestedUrls.length, 65)
})

test('a phone with a public address scans no subnet', async () => {
    const home = createFakeTimeHome()
    await discoverAll(home, { ownAddress: '203.0.113.5' })
    assert.deepEqual(home.network.requestedUrls, ['http://hdhomerun.local/discover.json'])
})
