import fc from 'fast-check'

/** Checks `predicate` on seeded values from `arbitraries`. */
export function checkProperty(arbitraries, predicate, numRuns = 200) {
    fc.assert(fc.property(...arbitraries, predicate), { seed: 1, numRuns })
}
