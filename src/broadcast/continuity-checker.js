// Continuity counter: ISO/IEC 13818-1, 2.4.3.3.

import { CONTINUITY_COUNTER_MASK, getNextContinuityCounter } from './packet.js'

const IN_SEQUENCE = { hasGap: false, isDuplicate: false }
const GAP = { hasGap: true, isDuplicate: false }
const DUPLICATE = { hasGap: false, isDuplicate: true }

/** Follows the continuity counter of one PID. */
export class ContinuityChecker {
    constructor() {
        this.lastCounter = null
    }

    checkPacket(bytes, packetOffset) {
        const previousCounter = this.lastCounter
        this.lastCounter = bytes[packetOffset + 3] & CONTINUITY_COUNTER_MASK
        if (previousCounter === null || this.lastCounter === getNextContinuityCounter(previousCounter)) return IN_SEQUENCE
        return this.lastCounter === previousCounter ? DUPLICATE : GAP
    }
}
