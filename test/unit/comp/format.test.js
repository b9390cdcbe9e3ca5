import assert from 'node:assert/strict'
import { test } from 'node:test'
import { createMonogram, formatDuration, formatDurationInWords } from '../../../src/comp/format.js'

const DURATIONS_MS = [400, 59_600, 67_000, 3_727_000]

test('durations are formatted as a clock', () => {
    assert.deepEqual(DURATIONS_MS.map(formatDuration), ['0:00', '1:00', '1:07', '1:02:07'])
})

test('durations are formatted in words', () => {
    assert.deepEqual(DURATIONS_MS.map(formatDurationInWords), [
        '0 seconds',
        '1 minute',
        '1 minute 7 seconds',
        '1 hour 2 minutes 7 seconds',
    ])
})

test('a monogram is the call sign, the initials or the first letters', () => {
    assert.deepEqual(['KBAY-HD', 'Metro News', 'Summit', '-'].map(createMonogram), ['KBAY', 'MN', 'SUM', ''])
})
