// Each reply is served by a loopback host. The addresses in the files are never contacted.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { sendNotFound } from '../../dev/simulator/device/responses.js'
import { startHttpHome } from '../support/home-fixture.js'
import { createHost } from '../support/other-hosts.js'
import { REPLIES_DIRECTORY } from './sample-files.js'

const IP = '192.168.7.7'
const servedFileNames = new Set()

async function serveReplies(context, fileNamesByPath, port = 80) {
    const { network, deviceClient } = await startHttpHome(context)
    function sendReply(response, { pathname, search }) {
        const fileName = fileNamesByPath[pathname + search] ?? fileNamesByPath[pathname]
        if (!fileName) return sendNotFound(response)
        servedFileNames.add(fileName)
        response.end(readFileSync(path.join(REPLIES_DIRECTORY, fileName)))
    }
    network.setHost(IP, createHost(sendReply, [port]))
    return { deviceClient, devices: await deviceClient.getDevices(`${IP}:${port}`) }
}

/** Compares only the fields that each expected item has, and checks that no secret or hosted URL was kept. */
function assertReading(items, expectedItems) {
    const pickFields = (item, index) =>
        Object.fromEntries(Object.keys(expectedItems[index] ?? item).map((field) => [field, item[field]]))
    assert.deepEqual(items.map(pickFields), expectedItems)
    assert.doesNotMatch(JSON.stringify(items), /MADEUP|https?:\/\/(?!192\.168\.7\.7)/)
}

const LEGACY_TUNER = { id: '1030001C', tunerCount: 2, isLegacy: true, lineupUrl: null }
const DEVICES_BY_FILE = {
    'discover-prime-2016.json': [
        { id: '1310001C', model: 'HDHR3-CC', tunerCount: 3, firmware: '20160630atest2', port: 80, isLegacy: false },
    ],
    'discover-prime-2026.json': [{ id: '1320002C', tunerCount: 3, port: 80, isLegacy: false }],
    'discover-legacy.json': [LEGACY_TUNER],
    'discover-legacy-cloud-lineup.json': [LEGACY_TUNER],
    'discover-flex4k.json': [{ id: '10A00012', kind: 'tuner', tunerCount: 4 }],
    'discover-flex4k-with-dvr.json': [
        { id: '10A00031', kind: 'tuner', tunerCount: 4, firmware: '20250623' },
        { id: '10A00031-0000-4000-8000-000000000001', kind: 'dvr', firmware: '20250623' },
    ],
    'discover-xteve.json': [{ id: '2024-01-ABCD-EFGHIJ:2', port: 34400, tunerCount: 2 }],
    'discover-dispatcharr.json': [
        { id: '12345678', port: 9191, tunerCount: 10, isLegacy: false, lineupUrl: `http://${IP}:9191/hdhr/lineup.json` },
    ],
}
for (const [fileName, expectedDevices] of Object.entries(DEVICES_BY_FILE)) {
    test(fileName, async (context) => {
        const replyPath = fileName.includes('dispatcharr') ? '/hdhr/discover.json' : '/discover.json'
        assertReading(
            (await serveReplies(context, { [replyPath]: fileName }, expectedDevices[0].port)).devices,
            expectedDevices,
        )
    })
}

const createChannel = (number, fields) => ({ number, isHd: false, isDrm: false, isAtsc3: false, ...fields })
const HD = { isHd: true }
const CHANNELS_BY_FILE = {
    'lineup-no-codecs.json': [createChannel('4.1', HD), createChannel('4.2'), createChannel('6.1', HD)],
    'lineup-antenna.json': [createChannel('2.1', HD), createChannel('2.2')],
    'lineup-cable-drm.json': [createChannel('4'), createChannel('999', { isDrm: true })],
    'lineup-uk-dvb.json': [createChannel('1'), createChannel('4'), createChannel('78')],
    'lineup-tuning.json': [
        createChannel('2.1', { ...HD, programNumber: 3, frequencyHz: 593_000_000, transportStreamId: 1605 }),
    ],
    'lineup-atsc3.json': [
        createChannel('2.1', HD),
        createChannel('4.1', HD),
        createChannel('102.1', { ...HD, isAtsc3: true }),
        createChannel('104.1', { ...HD, isAtsc3: true, isDrm: true }),
    ],
    'lineup-tags-and-bad-rows.json': [
        createChannel('2.1', { ...HD, name: 'WJJJ-HD' }),
        createChannel('7.2', { isDrm: true }),
        createChannel('11.1', { name: '11.1', streamUrl: `http://${IP}:5004/auto/v11.1` }),
    ],
    'lineup-xteve.json': [
        createChannel('1000', { streamUrl: `http://${IP}:34400/stream/0123456789abcdef0123456789abcdef` }),
    ],
}
const TUNER_REPLIES = {
    '/discover.json': 'discover-prime-2016.json',
    '/lineup.json': 'lineup-antenna.json',
    '/lineup_status.json': 'lineup-status-idle.json',
    '/status.json': 'status-one-busy.json',
}
for (const [fileName, expectedChannels] of Object.entries(CHANNELS_BY_FILE)) {
    test(fileName, async (context) => {
        const { deviceClient, devices } = await serveReplies(context, { ...TUNER_REPLIES, '/lineup.json': fileName })
        assertReading(await deviceClient.getLineup(devices[0]), expectedChannels)
    })
}

test('lineup-status-scanning.json', async (context) => {
    const { deviceClient, devices } = await serveReplies(context, {
        ...TUNER_REPLIES,
        '/lineup_status.json': 'lineup-status-scanning.json',
    })
    await assert.rejects(deviceClient.getLineup(devices[0]), { code: 'scan-in-progress', message: /45% done, 12 found/ })
})

test('status-one-busy.json', async (context) => {
    const { deviceClient, devices } = await serveReplies(context, TUNER_REPLIES)
    const busyTuner = { isFree: false, channelNumber: '232', frequencyHz: 267_000_000 }
    assertReading(await deviceClient.getTunerStatus(devices[0]), [busyTuner, { isFree: true }, { isFree: true }])
})

const RECORDINGS_BY_FILE = {
    'recordings-series.json': [
        { id: '00000000000000a1', channelNumber: '4.1', recordedAt: 1_744_569_642_000, durationSec: 15_588 },
    ],
    'recordings-flat.json': [{ id: '000000b2', channelNumber: '8.1', recordedAt: 1_591_570_772_000, durationSec: 3658 }],
}
for (const [fileName, expectedRecordings] of Object.entries(RECORDINGS_BY_FILE)) {
    test(fileName, async (context) => {
        const { deviceClient, devices } = await serveReplies(context, {
            '/discover.json': 'discover-flex4k-with-dvr.json',
            '/recorded_files.json': fileName,
            '/recorded_files.json?SeriesID=C00000001ENAAAA': 'recordings-episodes.json',
        })
        assertReading(await deviceClient.getRecordings(devices[1]), expectedRecordings)
    })
}

const CHANNELS_DVR_REPLIES = {
    '/status': 'channels-status.json',
    '/api/v1/all': 'channels-recordings.json',
    '/devices/ANY/guide': 'channels-guide.json',
}

test('channels-status.json', async (context) => {
    const { devices } = await serveReplies(context, CHANNELS_DVR_REPLIES, 8089)
    assertReading(devices, [{ id: `${IP}:8089`, kind: 'dvr', firmware: '2026.08.07.0346' }])
})

test('channels-recordings.json', async (context) => {
    const { deviceClient, devices } = await serveReplies(context, CHANNELS_DVR_REPLIES, 8089)
    assertReading(await deviceClient.getRecordings(devices[0]), [
        {
            id: '15017',
            channelNumber: '6.1',
            recordedAt: 1_790_838_000_000,
            durationSec: 1800,
            streamUrl: `http://${IP}:8089/dvr/files/15017/stream.mpg`,
        },
        { id: '2308', channelNumber: '5.1', recordedAt: 1_725_771_600_000, durationSec: null },
    ])
})

test('channels-guide.json', async (context) => {
    const { deviceClient, devices } = await serveReplies(context, CHANNELS_DVR_REPLIES, 8089)
    const programmes = []
    await deviceClient.getGuide(devices[0], {
        channels: [{ number: '6.1' }, { number: '6.2' }],
        onProgrammes: (batch) => programmes.push(...batch),
    })
    assertReading(programmes, [
        { channelNumber: '6.1', title: 'Local News', startAt: 1_784_001_600_000, endAt: 1_784_003_400_000 },
        { channelNumber: '6.1', title: 'Case Files', startAt: 1_784_003_400_000, endAt: 1_784_007_000_000 },
    ])
})

test('every reply file has been read by a test above', () => {
    assert.deepEqual(
        readdirSync(REPLIES_DIRECTORY).filter((fileName) => fileName.endsWith('.json') && !servedFileNames.has(fileName)),
        [],
    )
})
