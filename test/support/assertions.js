import assert from 'node:assert/strict'

export function assertNear(actual, expected, tolerance) {
    assert.ok(Math.abs(actual - expected) <= tolerance, `expected ${expected} ± ${tolerance}, got ${actual}`)
}

export function assertAtMost(actual, maximum) {
    assert.ok(actual <= maximum, `expected at most ${maximum}, got ${actual}`)
}

export function assertAtLeast(actual, minimum) {
    assert.ok(actual >= minimum, `expected at least ${minimum}, got ${actual}`)
}
