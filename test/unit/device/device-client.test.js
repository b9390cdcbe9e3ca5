import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { sendHtml, sendJson, sendNotFound } from '../../../dev/simulator/device/responses.js'
import { ANTENNA_TUNER_DESCRIPTION, HOME_ADDRESSES } from '../../../dev/simulator/simulated-home.js'
import { createRange } from '../../../src/common/collection.js'
import { parseDiscoverReply } from '../../../src/device/hdhomerun-description.js'
import { MAX_LINEUP_LENGTH, parseLineup } from '../../../src/device/hdhomerun-lineup.js'
import { createDvbMultiplex } from '../../support/dvb-tables.js'
import { createFakeTimeHome, startHttpHome } from '../../support/home-fixture.js'
import { createHost, OTHER_HOSTS } from '../../support/other-hosts.js'
import { checkProperty } from '../../support/property.js'
import { waitUntil } from '../../support/wait-until.js'

const SPARE_ADDRESS = '192.168.1.90'

async function startWithTuner(context) {
    const home = await startHttpHome(context)
    return { ...home, device: await home.deviceClient.getDevice(HOME_ADDRESSES.antennaTuner, { kind: 'tuner' }) }
}

const createStations = (numbers) => numbers.map((number) => ({ number: String(number), name: `Station ${number}` }))

test('a tuner is described without its DeviceAuth', async (context) => {
    assert.deepEqual((await startWithTuner(context)).device, {
        id: '10A1B2C4',
        kind: 'tuner',
        protocol: 'hdhomerun',
        name: 'HDHomeRun FLEX 4K',
        model: 'HDFX-4K',
        firmware: '20260326',
        ip: '192.168.1.40',
        port: 80,
        baseUrl: 'http://192.168.1.40',
        lineupUrl: 'http://192.168.1.40/lineup.json',
        tunerCount: 4,
        isLegacy: false,
        isCableCard: false,
    })
})

test('a DVR server is found at an address without a port', async (context) => {
    const { deviceClient } = await startHttpHome(context)
    assert.equal((await deviceClient.getDevice(HOME_ADDRESSES.channelsDvr, { kind: 'dvr' })).id, '192.168.1.50:8089')
})

test('a bridge under /hdhr is found at its port', async (context) => {
    const { deviceClient, network } = await startHttpHome(context)
    const sendDescription = (response, url) =>
        url.pathname === '/hdhr/discover.json' ? sendJson(response, ANTENNA_TUNER_DESCRIPTION) : sendNotFound(response)
    network.setHost(SPARE_ADDRESS, createHost(sendDescription, [9000]))
    const device = await deviceClient.getDevice(`${SPARE_ADDRESS}:9000`, { kind: 'tuner' })
    assert.equal(device.lineupUrl, `http://${SPARE_ADDRESS}:9000/hdhr/lineup.json`)
})

test('the other kind of device is reported as such', async (context) => {
    const { deviceClient } = await startHttpHome(context)
    await assert.rejects(deviceClient.getDevice(HOME_ADDRESSES.channelsDvr, { kind: 'tuner' }), { code: 'wrong-kind' })
})

test('nothing is sent to an address that fails the check', async () => {
    const { deviceClient, network } = createFakeTimeHome()
    await assert.rejects(deviceClient.getDevice('203.0.113.5', { kind: 'tuner' }), { code: 'public-address' })
    await assert.rejects(deviceClient.openStream({ streamUrl: 'http://tuner.example/v1' }, {}), { code: 'public-address' })
    assert.deepEqual(network.requestedUrls, [])
})

test('an address that does not answer times out after 5 s', async () => {
    const { deviceClient, clock } = createFakeTimeHome()
    await assert.rejects(clock.advanceUntilSettled(deviceClient.getDevice(SPARE_ADDRESS, { kind: 'tuner' })), {
        code: 'timeout',
    })
    assert.equal(clock.elapsedMs, 5000)
})

for (const [description, host] of Object.entries(OTHER_HOSTS)) {
    test(`a host that answers with ${description} is not a tuner`, async (context) => {
        const { deviceClient, network } = await startHttpHome(context)
        network.setHost(SPARE_ADDRESS, host)
        await assert.rejects(deviceClient.getDevice(SPARE_ADDRESS, { kind: 'tuner' }), { code: 'unknown-device' })
    })
}

test('a ping fails when another device answers at the address', async (context) => {
    const { deviceClient, device, network } = await startWithTuner(context)
    network.moveHost(HOME_ADDRESSES.cableTuner, device.ip)
    await assert.rejects(deviceClient.ping(device), { code: 'id-mismatch' })
})

test('channels sort by the integer parts of their numbers', async (context) => {
    const { deviceClient, device, antennaTuner } = await startWithTuner(context)
    antennaTuner.stations = createStations(['20.10', '20.2', '20.1', '100010', '10002', '7.1', '20'])
    const numbers = (await deviceClient.getLineup(device)).map((channel) => channel.number)
    assert.deepEqual(numbers, ['7.1', '20', '20.1', '20.2', '20.10', '10002', '100010'])
})

test('a lineup at the length limit is read', async (context) => {
    const { deviceClient, device, antennaTuner } = await startWithTuner(context)
    antennaTuner.stations = createStations(createRange(MAX_LINEUP_LENGTH))
    assert.equal((await deviceClient.getLineup(device)).length, MAX_LINEUP_LENGTH)
})

test('a lineup over the length limit is refused', async (context) => {
    const { deviceClient, device, antennaTuner } = await startWithTuner(context)
    antennaTuner.stations = createStations(createRange(MAX_LINEUP_LENGTH + 1))
    await assert.rejects(deviceClient.getLineup(device), { code: 'response-too-large' })
})

test('a tuner that has no lineup URL is reported as legacy, with its model', async (context) => {
    const { deviceClient, device, antennaTuner } = await startWithTuner(context)
    antennaTuner.description.Legacy = 1
    await assert.rejects(deviceClient.getLineup(device), { code: 'legacy-device', details: { model: 'HDFX-4K' } })
})

test('a 503 without an error header means that the tuners are busy', async (context) => {
    const { deviceClient, network } = await startHttpHome(context)
    network.setHost(
        SPARE_ADDRESS,
        createHost((response) => sendHtml(response, 503, 'Unavailable')),
    )
    await assert.rejects(deviceClient.openStream({ streamUrl: `http://${SPARE_ADDRESS}/v1` }, {}), { code: 'tuners-busy' })
})

test('aborting a stream closes its connection', async (context) => {
    const { deviceClient, device, antennaTuner } = await startWithTuner(context)
    const controller = new AbortController()
    const stream = await deviceClient.openStream((await deviceClient.getLineup(device))[1], { signal: controller.signal })
    await stream.readChunk()
    assert.equal(antennaTuner.openStreams.size, 1)
    controller.abort()
    await waitUntil(() => antennaTuner.openStreams.size === 0)
})

test('the episodes of every series are listed newest first', async (context) => {
    const { deviceClient, hdhomerunDvr } = await startHttpHome(context)
    hdhomerunDvr.recordings.reverse()
    const recordings = await deviceClient.getRecordings(
        await deviceClient.getDevice(HOME_ADDRESSES.hdhomerunDvr, { kind: 'dvr' }),
    )
    assert.deepEqual(
        recordings.map((recording) => recording.id),
        ['1', '2', '3', '4', '5'],
    )
})

const DVB_CHANNEL_FIELDS_BY_MATCH = {
    'transport stream and program number': { name: 'Other', transportStreamId: 4, programNumber: 7 },
    'name, where the lineup has no program numbers': { name: 'One', transportStreamId: null, programNumber: null },
}
for (const [description, fields] of Object.entries(DVB_CHANNEL_FIELDS_BY_MATCH)) {
    test(`a DVB service is matched to a channel by ${description}`, async (context) => {
        const { deviceClient, device, network } = await startWithTuner(context)
        network.setHost(
            device.ip,
            createHost((response) => response.end(createDvbMultiplex())),
        )
        const channel = { id: 'a', number: '101', frequencyHz: 474e6, streamUrl: `http://${device.ip}/auto/v101`, ...fields }
        const programmes = []
        await deviceClient.getGuide(device, {
            channels: [channel],
            multiplexChannel: channel,
            onProgrammes: (batch) => programmes.push(...batch),
        })
        assert.deepEqual(
            programmes.map(({ channelNumber, title }) => [channelNumber, title]),
            [['101', 'News']],
        )
    })
}

const LOCATION = { id: 'A', ip: '10.0.0.5', port: 80, baseUrl: 'http://10.0.0.5' }
const createReplyArbitrary = (fieldNames) => fc.dictionary(fc.constantFrom(...fieldNames), fc.jsonValue({ maxDepth: 1 }))

test('description fields of any JSON type give devices with text names', () => {
    checkProperty(
        [
            createReplyArbitrary([
                'FriendlyName',
                'ModelNumber',
                'DeviceID',
                'TunerCount',
                'LineupURL',
                'StorageURL',
                'Legacy',
            ]),
        ],
        (fields) => {
            for (const { id, name, tunerCount } of parseDiscoverReply(
                { ...ANTENNA_TUNER_DESCRIPTION, ...fields },
                LOCATION,
            )) {
                assert.deepEqual([typeof id, typeof name, typeof tunerCount], ['string', 'string', 'number'])
            }
        },
    )
})

test('a lineup row with fields of any JSON type costs no other row', () => {
    const validRow = { GuideNumber: 'valid', GuideName: 'Valid', URL: 'http://10.0.0.5:5004/auto/v1' }
    checkProperty(
        [createReplyArbitrary(['GuideNumber', 'GuideName', 'URL', 'HD', 'DRM', 'Tags', 'AudioCodec', 'Frequency'])],
        (fields) => {
            const channels = parseLineup([null, { ...validRow, GuideNumber: '2', ...fields }, validRow], LOCATION)
            assert.ok(channels.some((channel) => channel.number === 'valid'))
        },
    )
})

for (const status of [200, 401]) {
    test(`the connection of an endless reply with status ${status} is closed`, async (context) => {
        const { deviceClient, network } = await startHttpHome(context)
        const responses = []
        network.setHost(
            SPARE_ADDRESS,
            createHost((response) => {
                responses.push(response)
                response.writeHead(status).write(Buffer.alloc(100_000))
            }),
        )
        await assert.rejects(deviceClient.getDevices(`${SPARE_ADDRESS}:80`), { code: 'unknown-device' })
        await waitUntil(() => responses.every((response) => response.destroyed), 2000)
    })
}
