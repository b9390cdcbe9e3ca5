import assert from 'node:assert/strict'
import { test } from 'node:test'
import { TwoFingerTapCounter } from '../../../src/page/player/two-finger-tap-counter.js'
import { FakeClock } from '../../support/fake-clock.js'

/** Each tap lists the touch counts of its down events. Returns the number of double-taps. */
function countDoubleTaps(taps, intervalMs = 150) {
    const clock = new FakeClock()
    const counter = new TwoFingerTapCounter(clock)
    const results = taps.flatMap((touchCounts) => {
        clock.elapsedMs += intervalMs
        for (const touchCount of touchCounts) counter.handleTouchesDown(touchCount)
        return touchCounts.map(() => counter.handleTouchesUp())
    })
    return results.filter(Boolean).length
}

const TOGETHER = [2]
const STAGGERED = [1, 2]

test('fingers may land together or one after the other', () => assert.equal(countDoubleTaps([TOGETHER, STAGGERED]), 1))
test('one staggered tap is not a double-tap', () => assert.equal(countDoubleTaps([STAGGERED]), 0))
test('a one-finger double-tap is ignored', () => assert.equal(countDoubleTaps([[1], [1]]), 0))
test('two slow taps are not a double-tap', () => assert.equal(countDoubleTaps([TOGETHER, TOGETHER], 1000), 0))
