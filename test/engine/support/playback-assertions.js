import assert from 'node:assert/strict'
import { setTimeout as delay } from 'node:timers/promises'
import { assertAtLeast, assertNear } from '../../support/assertions.js'

/** Watches for `durationMs`: the picture must move forward in real time with sound, and agree with the bar. */
export async function assertPlaying({ session, output, getPictureMs }, durationMs = 2000, barToleranceMs = 500) {
    const startMs = performance.now()
    const startPictureMs = getPictureMs()
    await delay(durationMs)
    assert.equal(session.state, 'playing')
    assertNear(getPictureMs() - startPictureMs, performance.now() - startMs, 500)
    assertAtLeast(output.getAudioCoverageSince(startMs), 0.75)
    assertNear(session.playheadMs, getPictureMs(), barToleranceMs)
}
