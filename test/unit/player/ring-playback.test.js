import assert from 'node:assert/strict'
import { writeFileSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { subscribe } from 'valtio/vanilla'
import { RESERVED_STORAGE_BYTES } from '../../../src/buffer/size-budget.js'
import { MINUTE_MS } from '../../../src/common/number.js'
import { NoticeCode } from '../../../src/player/session.js'
import { assertAtLeast, assertAtMost, assertNear } from '../../support/assertions.js'
import { NodeFiles } from '../../support/node-files.js'
import { createFakeTimePlayer, startWatching } from './fake-time-player.js'

function createFiles(properties) {
    return Object.assign(new NodeFiles(), properties)
}

/** Storage that is below the reserve, so that only the 30 s minimum is kept. */
function createNearlyFullFiles() {
    return createFiles({ capacityBytes: 100e6 })
}

test('the cap holds before, during and after a pause', async (context) => {
    const { household, session, clock, files, watchChannel, pauseFor } = await createFakeTimePlayer(context)
    household.updateSettings({ bufferCapMin: 10 })
    await watchChannel('7.10', 11 * MINUTE_MS)
    const fileSize = files.getUsedBytes()
    await pauseFor(30_000)
    for (let minute = 0; minute < 20; minute++) {
        await clock.advance(MINUTE_MS)
        assertNear(session.liveEdgeMs - session.bufferStartMs, 10 * MINUTE_MS - 1500, 1500)
    }
    assertAtMost(files.getUsedBytes(), fileSize * 1.001)
})

test('playback continues across wraps without losing time on the timeline', async (context) => {
    const { session, clock, viewHost } = await startWatching(context, 0, { files: createNearlyFullFiles() })
    for (let previousPlayheadMs = 0; viewHost.mountCount < 4; previousPlayheadMs = session.playheadMs) {
        await clock.advance(500)
        assertNear(session.playheadMs - previousPlayheadMs, 400, 600)
    }
    assertNear(session.playheadMs, 3 * 35_000, 3000)
})

test('a nearly full phone keeps 30 s and says that storage is low', async (context) => {
    const { session } = await startWatching(context, 80_000, { files: createNearlyFullFiles() })
    assertNear(session.liveEdgeMs - session.bufferStartMs, 29_000, 2000)
    assert.equal(session.notice.code, NoticeCode.STORAGE_LOW)
})

test('the file stays within free storage less the reserve', async (context) => {
    const files = createFiles({ capacityBytes: RESERVED_STORAGE_BYTES + 30e6 })
    await startWatching(context, 200_000, { files })
    assertNear(files.getUsedBytes(), 29.5e6, 0.5e6)
})

test('a paused playhead that falls off the buffer moves to its start, with one notice', async (context) => {
    const { session, controls, clock } = await startWatching(context, 5000, { files: createNearlyFullFiles() })
    controls.togglePause()
    await clock.advanceUntil(() => session.notice.code === NoticeCode.PLAYHEAD_EVICTED)
    const { notice } = session
    await clock.advance(60_000)
    assert.equal(session.notice, notice)
    assert.equal(session.playheadMs, session.bufferStartMs)
})

test('resuming an evicted pause plays on from the start of the buffer without further jumps', async (context) => {
    const { session, clock, pauseFor, getPictureMs } = await startWatching(context, 5000, { files: createNearlyFullFiles() })
    await pauseFor(100_000)
    const { bufferStartMs, notice } = session
    await clock.advance(20_000)
    assertNear(getPictureMs(), bufferStartMs + 20_000, 1200)
    assert.equal(session.notice, notice)
})

test('a failed write shortens the buffer, and only written data is seekable', async (context) => {
    const { session, controls, clock, getPictureMs } = await startWatching(context, 30_000, {
        files: createFiles({ maxFileBytes: 3e6 }),
    })
    assertAtMost(session.liveEdgeMs - session.bufferStartMs, 8000)
    controls.skipBack()
    await clock.advance(1000)
    assert.equal(session.state, 'playing')
    assertNear(getPictureMs(), session.playheadMs, 500)
})

test('storage that cannot hold a playable buffer is an error, and frees the tuner', async (context) => {
    const { session, tuner, clock, tuneChannel } = await createFakeTimePlayer(context, {
        files: createFiles({ maxFileBytes: 0 }),
    })
    tuneChannel('7.1')
    await clock.advanceUntil(() => session.state === 'error')
    assert.deepEqual([session.errorCode, tuner.openStreams.size], ['storage-failure', 0])
})

test('a file that the system deletes is started afresh', async (context) => {
    const { session, files, clock, getPictureMs } = await startWatching(context)
    files.removeAllFiles()
    await clock.advance(10_000)
    assert.deepEqual([session.state, files.listFilePaths().length], ['playing', 1])
    assertAtLeast(session.bufferStartMs, 10_000)
    assertNear(getPictureMs(), session.playheadMs, 500)
})

test('a file left by a killed process is deleted at launch', async (context) => {
    const files = new NodeFiles()
    writeFileSync(path.join(files.directory, 'buffer.ts'), 'leftover')
    const { clock } = await createFakeTimePlayer(context, { files })
    await clock.advance(0)
    assert.deepEqual(files.listFilePaths(), [])
})

test('closing deletes the file', async (context) => {
    const { controls, files, clock } = await startWatching(context)
    controls.requestClose()
    await clock.advance(0)
    assert.deepEqual(files.listFilePaths(), [])
})

test('one engine error reopens at the playhead', async (context) => {
    const { session, clock, getPictureMs } = await startWatching(context)
    const pictureMs = getPictureMs()
    session.video.props.onError()
    await clock.advance(3000)
    assert.equal(session.state, 'playing')
    assertNear(getPictureMs(), pictureMs + 2500, 1000)
})

for (const faultName of ['isFailing', 'isUnresponsive']) {
    test(`an engine with ${faultName} ends in an error, and frees the tuner`, async (context) => {
        const { session, tuner, clock, viewFaults } = await startWatching(context)
        viewFaults[faultName] = true
        await clock.advanceUntil(() => session.state === 'error')
        assert.deepEqual([session.errorCode, tuner.openStreams.size], ['engine-failure', 0])
    })
}

test('Retry after an engine failure keeps the buffer', async (context) => {
    const { session, controls, clock, viewFaults } = await startWatching(context)
    viewFaults.isFailing = true
    await clock.advanceUntil(() => session.state === 'error')
    viewFaults.isFailing = false
    controls.retry()
    await clock.advance(5000)
    assert.deepEqual([session.state, session.bufferStartMs], ['playing', 0])
    assertAtLeast(session.playheadMs, 10_000)
})

test('the session changes at most five times a second while playing', async (context) => {
    const { session, clock } = await startWatching(context)
    let changeCount = 0
    subscribe(session, () => changeCount++)
    await clock.advance(10_000)
    assertAtMost(changeCount, 50)
})
