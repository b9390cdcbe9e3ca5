import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { assertNear } from '../support/assertions.js'
import { waitUntil } from '../support/wait-until.js'
import { startEnginePlayer } from './support/engine-fixture.js'
import { assertPlaying } from './support/playback-assertions.js'

const BAR_TOLERANCE_MS = 1000

test('a variable-bitrate recording over HTTP', async (context) => {
    const player = await startEnginePlayer(context, { deviceKeys: ['hdhomerunDvr'] })
    const { household, session, controls, files, getPictureMs } = player
    controls.playRecording((await household.getRecordings(household.state.devices[0].id))[1])
    await waitUntil(() => getPictureMs() > 1500, 30_000)

    await context.test('plays with picture and sound', () => assertPlaying(player, 2000, BAR_TOLERANCE_MS))
    await context.test('uses no ring file', () => assert.deepEqual(files.listFilePaths(), []))

    for (const targetMs of [120_000, 30_000, 65_000]) {
        await context.test(`seeks to ${targetMs / 1000} s`, async () => {
            controls.seekTo(targetMs)
            await waitUntil(() => session.playheadMs !== targetMs)
            await delay(1500)
            assertNear(getPictureMs(), targetMs + 1500, 2000)
            await assertPlaying(player, 2000, BAR_TOLERANCE_MS)
        })
    }

    await context.test('shows the right picture after a seek while paused', async () => {
        controls.togglePause()
        controls.seekTo(95_000)
        await waitUntil(() => session.playheadMs !== 95_000)
        await delay(1000)
        assertNear(getPictureMs(), 95_000, 2000)
        controls.togglePause()
    })

    await context.test('pauses at its end', async () => {
        controls.seekTo(Infinity)
        await waitUntil(() => session.state === 'paused', 20_000)
        assert.equal(session.playheadMs, session.liveEdgeMs)
    })

    await context.test('starts again when played from its end', async () => {
        controls.togglePause()
        await waitUntil(() => getPictureMs() > 1500 && getPictureMs() < 5000)
        await assertPlaying(player, 3000, BAR_TOLERANCE_MS)
    })
})
