import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOME_ADDRESSES } from '../../../dev/simulator/simulated-home.js'
import { MINUTE_MS } from '../../../src/common/number.js'
import { filterChannels } from '../../../src/household/channel-filter.js'
import { listFavorites } from '../../../src/household/household-state.js'
import { createFakeTimeHome, getChannelId, listRequestedUrls, loadHousehold } from '../../support/home-fixture.js'

/** A household with the antenna tuner, renamed, and the favorites 7.1 and 2.2 in that order. */
async function createHousehold(context) {
    const home = createFakeTimeHome()
    const household = await loadHousehold(context, home, { deviceKeys: ['antennaTuner'] })
    const [device] = household.state.devices
    household.renameDevice(device.id, 'Attic')
    for (const number of ['7.1', '2.2']) household.toggleFavorite(getChannelId(household, number))
    const listFavoriteNumbers = () => listFavorites(household.state.channels).map((channel) => channel.number)
    return { ...home, household, state: household.state, device, listFavoriteNumbers }
}

test('a device goes offline on its third failed ping', async (context) => {
    const { antennaTuner, clock, device } = await createHousehold(context)
    antennaTuner.ports = []
    assert.equal(await clock.advanceUntil(() => device.status === 'offline'), 15_000)
})

test('a device is online again after one successful ping', async (context) => {
    const { antennaTuner, clock, device } = await createHousehold(context)
    antennaTuner.ports = []
    await clock.advance(20_000)
    antennaTuner.ports = [80]
    assert.equal(await clock.advanceUntil(() => device.status === 'online'), 5000)
})

test('nothing is pinged in the background', async (context) => {
    const { household, network, clock } = await createHousehold(context)
    household.setAppState('background')
    network.requestedUrls = []
    await clock.advance(MINUTE_MS)
    assert.deepEqual(network.requestedUrls, [])
})

test('off Wi-Fi a remote DVR server is added and pinged, and a tuner is not pinged', async (context) => {
    const { household, network, clock } = await createHousehold(context)
    network.moveHost(HOME_ADDRESSES.channelsDvr, '10.8.0.2')
    household.setNetwork({ isOnLan: false, ipAddress: null })
    await clock.advanceUntilSettled(household.addDeviceByAddress('10.8.0.2', { kind: 'dvr' }))
    network.requestedUrls = []
    await clock.advance(5000)
    assert.deepEqual(network.requestedUrls, ['http://10.8.0.2:8089/status'])
})

test('a tuner that the router moves is followed, with its name and favorites', async (context) => {
    const { network, clock, state, device, listFavoriteNumbers } = await createHousehold(context)
    network.moveHost(device.ip, '192.168.1.140')
    await clock.advance(30_000)
    assert.deepEqual([device.status, device.name, device.lineupUrl], ['online', 'Attic', 'http://192.168.1.140/lineup.json'])
    assert.equal(state.channels[0].streamUrl, 'http://192.168.1.140:5004/auto/v2.1')
    assert.deepEqual(listFavoriteNumbers(), ['7.1', '2.2'])
})

test('a tuner is looked for at once when another device answers at its address', async (context) => {
    const { network, clock, device } = await createHousehold(context)
    network.moveHost(device.ip, '192.168.1.9')
    network.moveHost(HOME_ADDRESSES.cableTuner, device.ip)
    await clock.advance(6000)
    assert.equal(device.ip, '192.168.1.9')
})

test('the search for a missing tuner backs off', async (context) => {
    const home = await createHousehold(context)
    home.network.removeHost(home.device.ip)
    await home.clock.advance(9 * MINUTE_MS)
    assert.equal(listRequestedUrls(home, '192.168.1.1/').length, 3)
})

test('adding a saved device again updates it instead of duplicating it', async (context) => {
    const { household, antennaTuner, state, device } = await createHousehold(context)
    antennaTuner.description.FirmwareVersion = '20270101'
    await household.addDeviceByAddress(device.ip, { kind: 'tuner' })
    assert.deepEqual(
        state.devices.map(({ name, firmware }) => [name, firmware]),
        [['Attic', '20270101']],
    )
})

test('a legacy tuner is not saved', async (context) => {
    const { household, state } = await createHousehold(context)
    await assert.rejects(household.addDeviceByAddress(HOME_ADDRESSES.legacyTuner, { kind: 'tuner' }), {
        code: 'legacy-device',
    })
    assert.equal(state.devices.length, 1)
})

test('a blank name is refused', async (context) => {
    const { household, device } = await createHousehold(context)
    assert.deepEqual([household.renameDevice(device.id, ' \n'), device.name], [false, 'Attic'])
})

test('a favorite keeps its order through a refresh that omits its channel', async (context) => {
    const { household, antennaTuner, device, listFavoriteNumbers } = await createHousehold(context)
    const { stations } = antennaTuner
    antennaTuner.stations = stations.filter((station) => station.number !== '7.1')
    await household.refreshLineup(device.id)
    assert.deepEqual(listFavoriteNumbers(), ['2.2'])
    antennaTuner.stations = stations
    await household.refreshLineup(device.id)
    assert.deepEqual(listFavoriteNumbers(), ['7.1', '2.2'])
})

test('a refresh while the tuner is scanning keeps the lineup', async (context) => {
    const { household, antennaTuner, device, state } = await createHousehold(context)
    antennaTuner.faults.isScanning = true
    await assert.rejects(household.refreshLineup(device.id), { code: 'scan-in-progress' })
    assert.deepEqual([state.channels.length, device.status], [8, 'online'])
})

test('a refresh that gets no answer keeps the lineup and marks the tuner offline', async (context) => {
    const { household, antennaTuner, device, state } = await createHousehold(context)
    antennaTuner.ports = []
    await assert.rejects(household.refreshLineup(device.id), { code: 'unreachable' })
    assert.deepEqual([state.channels.length, device.status], [8, 'offline'])
})

test('removing a tuner removes its channels and last-channel marks', async (context) => {
    const { household, device, state } = await createHousehold(context)
    for (const number of ['7.1', '2.2']) household.recordTunedChannel(getChannelId(household, number))
    household.removeDevice(device.id)
    assert.deepEqual([state.channels, state.settings.lastChannelId, state.settings.previousChannelId], [[], null, null])
})

test('a removed tuner that is added again has no favorites', async (context) => {
    const { household, device, listFavoriteNumbers } = await createHousehold(context)
    household.removeDevice(device.id)
    await household.addDeviceByAddress(device.ip, { kind: 'tuner' })
    assert.deepEqual(listFavoriteNumbers(), [])
})

test('replies that arrive after a removal do not bring the tuner back', async (context) => {
    const { household, antennaTuner, clock, device, state } = await createHousehold(context)
    antennaTuner.responseDelayMs = 2000
    await clock.advance(5500)
    const refreshPromise = household.refreshLineup(device.id)
    household.removeDevice(device.id)
    await clock.advanceUntilSettled(refreshPromise)
    assert.deepEqual([state.devices.length, state.channels.length], [0, 0])
})

for (const [filterText, expectedNumber] of [
    ['7-1', '7.1'],
    ['7,1', '7.1'],
    [' TELE ', '20.2'],
    ['québec 20', '20.2'],
]) {
    test(`the filter "${filterText}" finds channel ${expectedNumber}`, () => {
        const channels = [
            { number: '7.1', name: 'KGOL' },
            { number: '20.2', name: 'Télé Quebec' },
        ]
        assert.deepEqual(
            filterChannels(channels, filterText).map((channel) => channel.number),
            [expectedNumber],
        )
    })
}
