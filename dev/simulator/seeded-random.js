/** Returns a deterministic generator of numbers in [0, 1): the Park-Miller sequence. */
export function createSeededRandom(seed) {
    const modulus = 2 ** 31 - 1
    let state = (seed * 1_000_003) % modulus || 1
    return () => {
        state = (state * 48_271) % modulus
        return state / modulus
    }
}
