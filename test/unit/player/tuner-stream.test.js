import assert from 'node:assert/strict'
import { test } from 'node:test'
import { sendHtml } from '../../../dev/simulator/device/responses.js'
import { HOME_ADDRESSES } from '../../../dev/simulator/simulated-home.js'
import { NoticeCode } from '../../../src/player/session.js'
import { assertAtLeast, assertAtMost, assertNear } from '../../support/assertions.js'
import { createFakeTimeHome, listRequestedUrls } from '../../support/home-fixture.js'
import { createStream, scramblePackets } from '../../support/streams.js'
import { createFakeTimePlayer, startWatching } from './fake-time-player.js'

const ON_WIFI = { isOnLan: true, ipAddress: HOME_ADDRESSES.phone }
const OFF_WIFI = { isOnLan: false, ipAddress: null }

async function tuneUntilError({ session, clock, tuneChannel }) {
    tuneChannel('7.1')
    return clock.advanceUntil(() => session.state === 'error')
}

test('closing frees the only tuner at once, five times over', async (context) => {
    const { tuner, controls, watchChannel } = await createFakeTimePlayer(context)
    tuner.description.TunerCount = 1
    for (let openCount = 0; openCount < 5; openCount++) {
        await watchChannel('7.1')
        controls.requestClose()
        assert.equal(tuner.openStreams.size, 0)
    }
})

test('a slow tune that the viewer has left never takes a tuner', async (context) => {
    const { tuner, clock, tuneChannel, watchChannel } = await createFakeTimePlayer(context)
    tuner.faults.tuneDelayMs = 4000
    tuneChannel('2.2')
    await clock.advance(1000)
    await watchChannel('7.1', 5000)
    assert.deepEqual(
        tuner.listUsedTuners().map((row) => row.VctNumber),
        ['7.1'],
    )
})

for (const [refusalCode, expectedErrorCode] of [
    [805, 'tuners-busy'],
    [806, 'no-signal'],
    [807, 'no-signal'],
    [801, 'not-found'],
]) {
    test(`refusal ${refusalCode} ends in ${expectedErrorCode} within 4 s, with nothing in the buffer`, async (context) => {
        const player = await createFakeTimePlayer(context)
        player.tuner.faults.refusalCode = refusalCode
        assertAtMost(await tuneUntilError(player), 4000)
        assert.deepEqual([player.session.errorCode, player.files.getUsedBytes()], [expectedErrorCode, 0])
    })
}

test('a tuner that becomes free within 3 s plays without an error', async (context) => {
    const { tuner, session, clock, tuneChannel } = await createFakeTimePlayer(context)
    tuner.faults.externallyUsedTunerCount = 4
    tuneChannel('7.1')
    await clock.advance(2000)
    tuner.faults.externallyUsedTunerCount = 3
    await clock.advanceUntil(() => session.state !== 'connecting')
    assert.equal(session.state, 'playing')
})

test('Retry plays a channel that was refused', async (context) => {
    const player = await createFakeTimePlayer(context)
    player.tuner.faults.refusalCode = 805
    await tuneUntilError(player)
    player.tuner.faults.refusalCode = null
    player.controls.retry()
    await player.clock.advance(4000)
    assert.equal(player.session.state, 'playing')
})

async function tuneWithBusyFirstTuner(context, secondTunerStationName) {
    const home = createFakeTimeHome()
    home.cableTuner.stations = [
        { ...home.antennaTuner.stations.find(({ number }) => number === '7.1'), name: secondTunerStationName },
    ]
    home.antennaTuner.faults.refusalCode = 805
    const player = await createFakeTimePlayer(context, { home, deviceKeys: ['antennaTuner', 'cableTuner'] })
    player.tuneChannel('7.1')
    await home.clock.advance(4000)
    return [player.session.state, home.cableTuner.openStreams.size]
}

test('a busy tuner falls back to another that has the same number and name', async (context) => {
    assert.deepEqual(await tuneWithBusyFirstTuner(context, 'KGOL-HD'), ['playing', 1])
})

test('a busy tuner does not fall back on the number alone', async (context) => {
    assert.deepEqual(await tuneWithBusyFirstTuner(context, 'OTHER'), ['error', 0])
})

test('a tuner that never answers ends in a timeout', async (context) => {
    const player = await createFakeTimePlayer(context)
    player.tuner.faults.tuneDelayMs = 3_600_000
    assertAtMost(await tuneUntilError(player), 16_000)
    assert.equal(player.session.errorCode, 'timeout')
})

test('a stream that carries no data ends in no-signal and frees the tuner', async (context) => {
    const player = await createFakeTimePlayer(context)
    player.tuner.faults.isSignalLost = true
    await tuneUntilError(player)
    assert.deepEqual([player.session.errorCode, player.tuner.openStreams.size], ['no-signal', 0])
})

test('a reply that is not a transport stream never enters the buffer', async (context) => {
    const player = await createFakeTimePlayer(context)
    player.tuner.openStream = (_url, response) => sendHtml(response, 200, 'Guest Gateway: please sign in. '.repeat(500))
    await tuneUntilError(player)
    assert.deepEqual([player.session.errorCode, player.files.getUsedBytes()], ['invalid-stream', 0])
})

test('a scrambled stream is reported as protected and frees the tuner', async (context) => {
    const player = await createFakeTimePlayer(context)
    player.tuner.stations = [{ number: '7.1', captureBytes: scramblePackets(createStream({ durationMs: 3000 })) }]
    await tuneUntilError(player)
    assert.deepEqual([player.session.errorCode, player.tuner.openStreams.size], ['protected', 0])
})

test('a stall is reported after 3 s and not before', async (context) => {
    const { tuner, session, clock } = await startWatching(context)
    tuner.faults.isStalled = true
    assertNear(await clock.advanceUntil(() => session.isStalled), 3000, 100)
    assert.equal(session.state, 'buffering')
})

test('playback continues after a 5 s stall with nothing missed', async (context) => {
    const { tuner, session, clock } = await startWatching(context)
    tuner.faults.isStalled = true
    await clock.advance(5000)
    tuner.faults.isStalled = false
    await clock.advance(2000)
    assert.deepEqual([session.state, session.isStalled, session.isLive, session.gaps], ['playing', false, false, []])
})

test('packet loss followed by 10 s without signal recovers unaided and keeps the buffer', async (context) => {
    const { tuner, session, clock } = await startWatching(context)
    tuner.faults.packetLossRate = 0.02
    await clock.advance(5000)
    tuner.faults.isSignalLost = true
    await clock.advance(10_000)
    tuner.faults.isSignalLost = false
    await clock.advance(8000)
    assert.deepEqual([session.state, session.errorCode, session.bufferStartMs], ['playing', null, 0])
    assertAtLeast(session.playheadMs, 19_000)
})

test('playing across an outage reports how much was missed', async (context) => {
    const { home, tuner, session, clock } = await startWatching(context)
    home.network.removeHost(HOME_ADDRESSES.antennaTuner)
    await clock.advance(20_000)
    home.network.setHost(HOME_ADDRESSES.antennaTuner, tuner)
    const recoveryMs = await clock.advanceUntil(() => tuner.openStreams.size === 1)
    await clock.advanceUntil(() => session.notice?.code === NoticeCode.GAP_CROSSED)
    assertNear(session.notice.missedMs, 20_000 + recoveryMs, 1200)
    assert.equal(session.gaps.length, 1)
})

test('a long outage shows an error instead of an endless spinner', async (context) => {
    const { home, session, clock } = await startWatching(context)
    home.network.removeHost(HOME_ADDRESSES.antennaTuner)
    assertAtMost(await clock.advanceUntil(() => session.state === 'error'), 17_000)
})

test('the stream follows a tuner to its new address', async (context) => {
    const { home, session, clock } = await startWatching(context)
    home.network.moveHost(HOME_ADDRESSES.antennaTuner, '192.168.1.77')
    await clock.advance(45_000)
    assert.equal(session.state, 'playing')
    assert.equal(listRequestedUrls(home, '/auto/').at(-1), 'http://192.168.1.77:5004/auto/v7.1')
})

test('off Wi-Fi the stream stops and the buffer still plays', async (context) => {
    const { household, tuner, session, clock, pauseFor, getPictureMs } = await startWatching(context)
    await pauseFor(20_000)
    const pictureMs = getPictureMs()
    household.setNetwork(OFF_WIFI)
    await clock.advance(5000)
    assert.deepEqual([session.errorCode, session.state, tuner.openStreams.size], ['off-network', 'playing', 0])
    assertNear(getPictureMs(), pictureMs + 5000, 300)
})

test('back on Wi-Fi the stream continues by itself', async (context) => {
    const { household, session, clock } = await startWatching(context)
    household.setNetwork(OFF_WIFI)
    await clock.advance(5000)
    assert.equal(session.state, 'error')
    household.setNetwork(ON_WIFI)
    await clock.advance(5000)
    assert.deepEqual([session.errorCode, session.state, session.bufferStartMs], [null, 'playing', 0])
})

test('entering the background pauses, and frees the tuner synchronously', async (context) => {
    const { household, tuner, session } = await startWatching(context)
    household.setAppState('background')
    assert.deepEqual([session.state, tuner.openStreams.size], ['paused', 0])
})

test('being inactive, as during a call, pauses and keeps the stream', async (context) => {
    const { household, tuner, session } = await startWatching(context)
    household.setAppState('inactive')
    assert.deepEqual([session.state, tuner.openStreams.size], ['paused', 1])
})

test('a pause survives the background, and recording continues after a gap', async (context) => {
    const { household, session, controls, clock } = await startWatching(context)
    controls.togglePause()
    await clock.advance(60_000)
    const { playheadMs } = session
    household.setAppState('background')
    await clock.advance(10_000)
    household.setAppState('active')
    await clock.advance(10_000)
    assert.equal(session.playheadMs, playheadMs)
    assertNear(session.behindLiveMs, 70_000, 1500)
    assertNear(session.gaps[0].missedMs, 10_000, 1200)
})

test('removing the playing tuner closes the player', async (context) => {
    const { household, tuner, session } = await startWatching(context)
    household.removeDevice(tuner.description.DeviceID)
    assert.deepEqual([session.state, tuner.openStreams.size], ['idle', 0])
})

test('a guide read gives the last tuner to the viewer', async (context) => {
    const home = createFakeTimeHome()
    home.antennaTuner.description.TunerCount = 1
    const { household, tuner, clock, watchChannel } = await createFakeTimePlayer(context, { home, readsGuide: true })
    household.toggleFavorite(household.state.channels[0].id)
    await clock.advanceUntil(() => tuner.openStreams.size === 1)
    await watchChannel('7.1')
    assert.equal(listRequestedUrls(home, '/auto/v').length, 1)
})

test('a tuner that is known to be offline does not delay the fallback to another', async (context) => {
    const home = createFakeTimeHome()
    home.cableTuner.stations = home.antennaTuner.stations
    const { session, clock, tuneChannel } = await createFakeTimePlayer(context, {
        home,
        deviceKeys: ['antennaTuner', 'cableTuner'],
    })
    home.network.removeHost(HOME_ADDRESSES.antennaTuner)
    await clock.advance(20_000)
    tuneChannel('7.1')
    assertAtMost(await clock.advanceUntil(() => session.state === 'playing'), 3500)
})
