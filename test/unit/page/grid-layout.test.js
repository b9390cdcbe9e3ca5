import assert from 'node:assert/strict'
import { test } from 'node:test'
import { HOUR_MS } from '../../../src/common/number.js'
import { formatTime } from '../../../src/comp/format.js'
import { createGridLayout, listRowCells } from '../../../src/page/guide/grid-layout.js'

process.env.TZ = 'America/New_York'
// The clocks go back at 2:00 that night.
const START_MS = Date.parse('2026-11-01T00:30:00-04:00')
const LAYOUT = createGridLayout(START_MS, 1)
const formatHourAndMinute = (timeMs) => /0?(\d+)\D(\d\d)/.exec(formatTime(timeMs)).slice(1).join(':')

test('when the clocks go back the grid has 48 slots, with 1:00 and 1:30 twice', () => {
    assert.equal(LAYOUT.slotStartTimes.length, 48)
    assert.deepEqual(LAYOUT.slotStartTimes.slice(1, 6).map(formatHourAndMinute), ['1:00', '1:30', '1:00', '1:30', '2:00'])
})

test('three hours across the change are six slots, and end at 2:30', () => {
    const laterMs = START_MS + 3 * HOUR_MS
    assert.deepEqual([LAYOUT.getX(laterMs), formatHourAndMinute(laterMs)], [6 * LAYOUT.slotWidth, '2:30'])
})

test('a row clips programmes to the grid and fills the stretches without listings', () => {
    const programme = { startAt: START_MS - HOUR_MS, endAt: START_MS + HOUR_MS }
    assert.deepEqual(listRowCells([programme], LAYOUT), [
        { startMs: START_MS, endMs: programme.endAt, programme },
        { startMs: programme.endAt, endMs: LAYOUT.endMs, programme: null },
    ])
})
