import assert from 'node:assert/strict'
import { describe, test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { NoticeCode } from '../../src/player/session.js'
import { assertAtMost, assertNear } from '../support/assertions.js'
import { waitUntil } from '../support/wait-until.js'
import { startEnginePlayer } from './support/engine-fixture.js'
import { assertPlaying } from './support/playback-assertions.js'

async function runAcceptanceChecks(context, fileCachingMs) {
    const player = await startEnginePlayer(context, { fileCachingMs })
    const { session, controls, output, getPictureMs } = player
    await player.tuneAndWaitForPicture('2.2')
    const firstPictureAtMs = performance.now()

    await context.test('a channel plays live with picture and sound', () => assertPlaying(player, 10_000))

    await context.test('acceptance 3: a 60 s pause holds the frame, then plays on from it 60 s behind live', async () => {
        controls.togglePause()
        await delay(1000)
        const heldPictureMs = getPictureMs()
        await delay(59_000)
        assert.equal(getPictureMs(), heldPictureMs)

        controls.togglePause()
        await waitUntil(() => getPictureMs() !== heldPictureMs)
        assertNear(getPictureMs(), heldPictureMs, 200)
        await assertPlaying(player)
        assertNear(session.behindLiveMs, 60_000, 1500)
    })

    await context.test('acceptance 4: a skip back moves the picture back 7 s', async () => {
        const pictureMs = getPictureMs()
        controls.skipBack()
        await waitUntil(() => getPictureMs() < pictureMs)
        assertNear(getPictureMs(), pictureMs - 7000, 400)
        await assertPlaying(player)
    })

    await context.test('a skip ahead moves the picture on 30 s', async () => {
        const pictureMs = getPictureMs()
        controls.skipAhead()
        await waitUntil(() => getPictureMs() > pictureMs + 10_000)
        assertNear(getPictureMs(), pictureMs + 30_000, 400)
        await assertPlaying(player)
    })

    await context.test('Go Live shows the picture that would be playing without the pause', async () => {
        controls.goLive()
        await delay(1000)
        assertNear(getPictureMs(), performance.now() - firstPictureAtMs, 1500)
        await assertPlaying(player)
    })

    await context.test('acceptance 5: a skip ahead at the live edge does not move the picture', async () => {
        const startMs = performance.now()
        controls.skipAhead()
        await assertPlaying(player)
        assertAtMost(Math.max(...output.getStepsSince(startMs).map((step) => Math.abs(step.frameStep))), 6)
        assert.equal(session.notice.code, NoticeCode.AT_LIVE_EDGE)
    })
}

describe('live TV on libVLC', { concurrency: true }, () => {
    for (const fileCachingMs of [300, 1500]) {
        test(`at ${fileCachingMs} ms caching`, (context) => runAcceptanceChecks(context, fileCachingMs))
    }
})
