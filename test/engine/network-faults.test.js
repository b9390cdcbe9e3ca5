import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { AUDIO_CLIPS, FRAME_MS } from '../../dev/simulator/media/clip-catalog.js'
import { NoticeCode } from '../../src/player/session.js'
import { assertAtMost, assertNear } from '../support/assertions.js'
import { waitUntil } from '../support/wait-until.js'
import { startEnginePlayer } from './support/engine-fixture.js'
import { assertPlaying } from './support/playback-assertions.js'

for (const fileCachingMs of [300, 1500]) {
    test(`a 5 s stall continues from the held picture, at ${fileCachingMs} ms caching`, async (context) => {
        const player = await startEnginePlayer(context, { fileCachingMs })
        await player.tuneAndWaitForPicture('2.2')
        await delay(2000)
        const startMs = performance.now()
        player.tuner.faults.isStalled = true
        await delay(5000)
        player.tuner.faults.isStalled = false
        await delay(2000)
        await assertPlaying(player)
        assertAtMost(Math.max(...player.output.getStepsSince(startMs).map((step) => Math.abs(step.frameStep))), 8)
    })
}

test('a 20 s outage ends with the live picture and the chosen sound, and reports what was missed', async (context) => {
    const { session, controls, tuner, output, tuneAndWaitForPicture } = await startEnginePlayer(context)
    await tuneAndWaitForPicture('7.2')
    controls.selectAudioTrack(session.audioTracks[1].id)
    await delay(2000)
    tuner.faults.refusalCode = 807
    tuner.disconnectStreams()
    await delay(20_000)
    tuner.faults.refusalCode = null

    await waitUntil(() => session.notice?.code === NoticeCode.GAP_CROSSED)
    await delay(3000)
    assertNear(session.notice.missedMs, 20_700, 1200)
    assertNear(output.pictureTimeMs, tuner.liveFrameNumber * FRAME_MS, 3500)
    assertNear(output.getAudioFrequencySince(performance.now() - 1500), AUDIO_CLIPS.secondLanguage.frequencyHz, 25)
})

test('2% packet loss does not stop the picture', async (context) => {
    const player = await startEnginePlayer(context)
    await player.tuneAndWaitForPicture('2.2')
    player.tuner.faults.packetLossRate = 0.02
    await delay(8000)
    player.tuner.faults.packetLossRate = 0
    await delay(4000)
    await assertPlaying(player)
})

test('an engine that reads 1500 ms ahead when 300 ms is expected settles by itself', async (context) => {
    const player = await startEnginePlayer(context, { fileCachingMs: 300, forcedCachingMs: 1500 })
    await player.tuneAndWaitForPicture('2.2')
    await delay(12_000)
    const { mountCount } = player.viewHost
    await assertPlaying(player, 8000)
    assert.equal(player.viewHost.mountCount, mountCount)
})

test('skips back within the engine cache, then Go Live, play on without a break', async (context) => {
    const player = await startEnginePlayer(context)
    await player.tuneAndWaitForPicture('2.2')
    await delay(12_000)
    player.controls.skipBack()
    await delay(1000)
    await assertPlaying(player, 9000)
    player.controls.goLive()
    await delay(1000)
    const { mountCount } = player.viewHost
    await assertPlaying(player, 5000)
    assert.equal(player.viewHost.mountCount, mountCount)
})
