import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { AUDIO_CLIPS } from '../../dev/simulator/media/clip-catalog.js'
import { NoticeCode } from '../../src/player/session.js'
import { assertAtLeast, assertAtMost, assertNear } from '../support/assertions.js'
import { waitUntil } from '../support/wait-until.js'
import { startEnginePlayer } from './support/engine-fixture.js'
import { assertPlaying } from './support/playback-assertions.js'

/** A file size limit makes the ring about 13 s long. Returns just after the first wrap, which that failed write causes. */
async function startSmallRing(context, options) {
    const player = await startEnginePlayer(context, options)
    player.files.maxFileBytes = 5.5e6
    await player.tuneAndWaitForPicture('7.2')
    player.controls.selectAudioTrack(player.session.audioTracks[1].id)
    await waitUntil(() => player.session.playheadMs > 16_000, 40_000)
    return player
}

for (const fileCachingMs of [300, 1500]) {
    test(`three cycles of a small ring at ${fileCachingMs} ms caching`, async (context) => {
        const player = await startSmallRing(context, { fileCachingMs })
        const startMs = performance.now()
        await waitUntil(() => player.session.playheadMs > 58_000, 70_000)
        const steps = player.output.getStepsSince(startMs)

        await context.test('repeat no run of pictures', () => {
            assert.deepEqual(
                steps.filter((step) => step.frameStep < -2),
                [],
            )
        })
        await context.test('lose no picture at a wrap', () => {
            const wrapSteps = steps.filter((step) => step.isEngineChange)
            assertAtLeast(wrapSteps.length, 3)
            assertAtMost(Math.max(...wrapSteps.map((step) => step.frameStep)), 1)
        })
        await context.test('break for under 1.5 s', () =>
            assertAtMost(Math.max(...steps.map((step) => step.durationMs)), 1500),
        )
        await context.test('end with the right picture', () => assertPlaying(player))
        await context.test('keep the chosen audio track', () => {
            assertNear(
                player.output.getAudioFrequencySince(performance.now() - 1500),
                AUDIO_CLIPS.secondLanguage.frequencyHz,
                25,
            )
        })
    })
}

test('after a wrap, a skip back and Go Live never show the previous cycle', async (context) => {
    const player = await startSmallRing(context)
    await delay(3000)
    player.controls.seekTo(player.session.playheadMs - 3000)
    await delay(2000)
    player.controls.goLive()
    await delay(1000)
    await assertPlaying(player, 3000)
})

test('an evicted pause resumes with the picture at the start of the buffer', async (context) => {
    const player = await startSmallRing(context)
    const { session, controls, getPictureMs } = player
    controls.togglePause()
    await waitUntil(() => session.notice.code === NoticeCode.PLAYHEAD_EVICTED, 20_000)
    await delay(5000)
    const { bufferStartMs } = session
    const pausedPictureMs = getPictureMs()
    controls.togglePause()
    await waitUntil(() => getPictureMs() > pausedPictureMs + 1000)
    assertNear(getPictureMs(), bufferStartMs + 300, 800)
    await assertPlaying(player)
})
