import assert from 'node:assert/strict'
import { test } from 'node:test'
import { MINUTE_MS } from '../../../src/common/number.js'
import { NoticeCode } from '../../../src/player/session.js'
import { assertAtMost, assertNear } from '../../support/assertions.js'
import { getChannelId, listRequestedUrls } from '../../support/home-fixture.js'
import { MemoryStorage } from '../../support/memory-storage.js'
import { createFakeTimePlayer, startWatching } from './fake-time-player.js'

test('a tune goes from idle through connecting to playing live', async (context) => {
    const { session, clock, tuneChannel } = await createFakeTimePlayer(context)
    assert.equal(session.state, 'idle')
    tuneChannel('2.2')
    assert.equal(session.state, 'connecting')
    assertAtMost(await clock.advanceUntil(() => session.state === 'playing'), 2500)
    assert.equal(session.isLive, true)
})

test('a 60 s pause resumes from the same picture, 60 s behind live', async (context) => {
    const { session, pauseFor, getPictureMs } = await startWatching(context)
    const pictureMs = getPictureMs()
    await pauseFor(60_000)
    assert.equal(getPictureMs(), pictureMs)
    assertNear(session.behindLiveMs, 60_000, 800)
    assert.equal(session.isLive, false)
})

test('a skip back after a long pause moves the picture and the bar 7 s back together', async (context) => {
    const { session, controls, clock, pauseFor, getPictureMs } = await startWatching(context)
    await pauseFor(2 * MINUTE_MS)
    const pictureMs = getPictureMs()
    controls.skipBack()
    await clock.advance(200)
    assertNear(getPictureMs(), pictureMs - 7000, 700)
    assertNear(session.playheadMs, getPictureMs(), 300)
})

test('a skip back stops at the start of the buffer', async (context) => {
    const { session, controls } = await startWatching(context, 3000)
    controls.skipBack()
    assert.equal(session.playheadMs, 0)
})

test('a skip ahead moves 30 s', async (context) => {
    const { session, controls, pauseFor } = await startWatching(context)
    await pauseFor(60_000)
    controls.skipAhead()
    assertNear(session.behindLiveMs, 30_000, 1000)
})

test('a skip ahead that reaches the live edge goes live', async (context) => {
    const { session, controls, pauseFor } = await startWatching(context)
    await pauseFor(10_000)
    controls.skipAhead()
    assert.deepEqual([session.isLive, session.behindLiveMs], [true, 0])
})

test('a skip ahead at the live edge does not seek, and gives a haptic and a notice', async (context) => {
    const { session, controls, haptics, viewHost } = await startWatching(context)
    controls.skipAhead()
    assert.deepEqual(
        [viewHost.currentView.seekCount, haptics.impactCount, session.notice.code],
        [0, 1, NoticeCode.AT_LIVE_EDGE],
    )
})

test('five quick skips back add up to 35 s, and all after the first cost one seek', async (context) => {
    const { session, controls, clock, viewHost, getPictureMs } = await startWatching(context, 50_000)
    controls.togglePause()
    await clock.advance(30_000)
    const pictureMs = getPictureMs()
    for (let skipCount = 0; skipCount < 5; skipCount++) {
        controls.skipBack()
        await clock.advance(350)
    }
    assertNear(session.activeSkip.offsetMs, -35_000, 1)
    await clock.advance(1000)
    assertNear(getPictureMs(), pictureMs - 35_000, 700)
    assert.equal(viewHost.currentView.seekCount, 2)
})

test('Go Live resumes a paused player at the live edge', async (context) => {
    const { session, controls, clock, getPictureMs } = await startWatching(context)
    const pictureMs = getPictureMs()
    controls.togglePause()
    await clock.advance(40_000)
    controls.goLive()
    await clock.advance(2000)
    assert.deepEqual([session.state, session.isLive], ['playing', true])
    assertNear(getPictureMs(), pictureMs + 42_000, 1200)
})

test('an audio interruption pauses playback', async (context) => {
    const { session } = await startWatching(context)
    session.video.props.onInterrupted()
    assert.equal(session.state, 'paused')
})

test('tuning another channel clears the buffer', async (context) => {
    const { session, watchChannel } = await startWatching(context, 20_000)
    await watchChannel('2.2')
    assertAtMost(session.liveEdgeMs, 1000)
})

test('choosing the playing channel keeps the buffer', async (context) => {
    const { session, tuneChannel } = await startWatching(context)
    const { playheadMs } = session
    tuneChannel('7.1')
    assert.deepEqual([session.state, session.playheadMs], ['playing', playheadMs])
})

test('previous channel does nothing before a second channel has been tuned', async (context) => {
    const { session, controls } = await startWatching(context, 0)
    controls.tunePreviousChannel()
    assert.equal(session.state, 'playing')
})

test('previous channel works after a restart', async (context) => {
    const keyValueStorage = new MemoryStorage()
    const firstRun = await startWatching(context, 0, { keyValueStorage })
    await firstRun.watchChannel('2.2')

    const { session, controls, household, watchChannel } = await createFakeTimePlayer(context, {
        keyValueStorage,
        deviceKeys: [],
    })
    await watchChannel('2.2')
    controls.tunePreviousChannel()
    assert.equal(session.channelId, getChannelId(household, '7.1'))
})

test('a protected channel fails without a request', async (context) => {
    const { session, home, clock, tuneChannel } = await createFakeTimePlayer(context, { deviceKeys: ['cableTuner'] })
    tuneChannel('501')
    await clock.advance(100)
    assert.deepEqual([session.state, session.errorCode], ['error', 'protected'])
    assert.deepEqual(listRequestedUrls(home, '/auto/'), [])
})

test('choosing a protected channel while watching keeps the buffer', async (context) => {
    const { session, tuneChannel } = await startWatching(context, 5000, { deviceKeys: ['antennaTuner', 'cableTuner'] })
    tuneChannel('501')
    assert.deepEqual([session.state, session.notice.code], ['playing', NoticeCode.PROTECTED_CHANNEL])
})

test('more than five minutes behind live', async (context) => {
    const { session, controls, pauseFor, tuneChannel } = await startWatching(context, 0)
    const { channelId } = session
    await pauseFor(5 * MINUTE_MS + 2000)

    await context.test('tuning asks first, and declining keeps the channel', () => {
        tuneChannel('2.2')
        assert.equal(session.pendingConfirmation.intent, 'tune')
        controls.resolveConfirmation(false)
        assert.deepEqual([session.channelId, session.pendingConfirmation], [channelId, null])
    })

    await context.test('closing asks first, and confirming closes', () => {
        controls.requestClose()
        assert.equal(session.state, 'playing')
        controls.resolveConfirmation(true)
        assert.equal(session.state, 'idle')
    })
})

test('a pause directly after quick skips to the live edge holds', async (context) => {
    const { session, controls, clock, pauseFor } = await startWatching(context)
    await pauseFor(45_000)
    controls.skipAhead()
    controls.skipAhead()
    controls.togglePause()
    await clock.advance(2000)
    assert.equal(session.state, 'paused')
})
