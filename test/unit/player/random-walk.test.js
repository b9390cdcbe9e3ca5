import assert from 'node:assert/strict'
import { test } from 'node:test'
import { subscribe } from 'valtio/vanilla'
import { createSeededRandom } from '../../../dev/simulator/seeded-random.js'
import { RESERVED_STORAGE_BYTES } from '../../../src/buffer/size-budget.js'
import { assertAtLeast } from '../../support/assertions.js'
import { createFakeTimePlayer } from './fake-time-player.js'

const STEP_COUNT = 10_000
const BUDGET_BYTES = 16e6

/** Returns `[weight, action]` entries. Faults are rarer than their recoveries, so that most steps have video to act on. */
function listWeightedActions({ session, controls, household, tuner, files, viewFaults, clock, tuneChannel }, getRandom) {
    return [
        [60, () => controls.togglePause()],
        [60, () => controls.skipBack()],
        [40, () => controls.skipAhead()],
        [20, () => controls.goLive()],
        [40, () => controls.seekTo(getRandom() * 1.2 * session.liveEdgeMs)],
        [10, () => controls.toggleCaptions()],
        [10, () => session.errorCode && controls.retry()],
        [2, () => tuneChannel(['7.1', '7.10', '107.1'][Math.floor(getRandom() * 3)])],
        [30, () => session.state === 'idle' && tuneChannel('7.10')],
        [1, () => controls.tunePreviousChannel()],
        [1, () => controls.requestClose()],
        [6, () => clock.advance(15_000)],
        [3, () => tuner.disconnectStreams()],
        [3, () => session.video?.props.onError()],
        [3, () => session.video?.props.onInterrupted()],
        [1, () => files.removeAllFiles()],
        [25, () => household.setAppState(getRandom() < 0.08 ? 'background' : 'active')],
        [25, () => household.setNetwork({ isOnLan: getRandom() > 0.08, ipAddress: null })],
        [25, () => (tuner.faults.isStalled = getRandom() < 0.08)],
        [25, () => (tuner.faults.isSignalLost = getRandom() < 0.08)],
        [25, () => (tuner.faults.refusalCode = getRandom() < 0.08 ? 805 : null)],
        [25, () => (tuner.faults.tuneDelayMs = getRandom() < 0.2 ? 3000 : 0)],
        [25, () => (tuner.faults.packetLossRate = getRandom() < 0.1 ? 0.02 : 0)],
        [25, () => (files.maxFileBytes = getRandom() < 0.02 ? getRandom() * BUDGET_BYTES : Infinity)],
        [25, () => (viewFaults.isUnresponsive = getRandom() < 0.04)],
    ]
}

function findViolation({ session, files, tuner }) {
    const { bufferStartMs, playheadMs, liveEdgeMs } = session
    if (!(bufferStartMs <= playheadMs && playheadMs <= liveEdgeMs))
        return `range ${bufferStartMs}, ${playheadMs}, ${liveEdgeMs}`
    if (files.getUsedBytes() > BUDGET_BYTES) return `file size ${files.getUsedBytes()}`
    if (tuner.openStreams.size > (session.state === 'idle' ? 0 : 1))
        return `${tuner.openStreams.size} streams while ${session.state}`
    return null
}

test('10,000 random actions and faults keep the range ordered, the file in budget and at most one stream open', async (context) => {
    const getRandom = createSeededRandom(Number(process.env.RANDOM_WALK_SEED ?? 1))
    const player = await createFakeTimePlayer(context)
    player.files.capacityBytes = RESERVED_STORAGE_BYTES + BUDGET_BYTES
    const actions = listWeightedActions(player, getRandom).flatMap(([weight, action]) => new Array(weight).fill(action))
    const visitedStates = new Set()
    let maxFileBytes = 0
    let violation = null
    subscribe(player.session, () => {
        violation ??= findViolation(player)
        visitedStates.add(player.session.state)
        maxFileBytes = Math.max(maxFileBytes, player.session.bufferFileBytes)
    })

    for (let step = 0; step < STEP_COUNT; step++) {
        const performAction = actions[Math.floor(getRandom() * actions.length)]
        await performAction()
        violation ??= findViolation(player)
        await player.clock.advance(Math.floor(getRandom() ** 3 * 800))
        assert.equal(violation, null, `step ${step} (${performAction}): ${violation}`)
    }
    assert.deepEqual([...visitedStates].sort(), ['buffering', 'connecting', 'error', 'idle', 'paused', 'playing'])
    assertAtLeast(maxFileBytes, 0.9 * BUDGET_BYTES)
})
