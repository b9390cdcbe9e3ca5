import { clamp } from '../../common/number.js'

const SAMPLE_INTERVAL_MS = 2000

/** Learns which byte fraction of a variable-bitrate file holds which time, from the engine's position reports. */
export class SeekTable {
    constructor() {
        this.samplesByInterval = new Map()
    }

    addSample({ fraction, timeMs }) {
        this.samplesByInterval.set(Math.floor(timeMs / SAMPLE_INTERVAL_MS), { fraction, timeMs })
    }

    /** Interpolates between the nearest samples on each side of `timeMs`. */
    estimateFraction(timeMs, durationMs) {
        let before = { fraction: 0, timeMs: 0 }
        let after = { fraction: 1, timeMs: Math.max(durationMs, timeMs + 1) }
        for (const sample of this.samplesByInterval.values()) {
            if (sample.timeMs <= timeMs && sample.timeMs > before.timeMs) before = sample
            if (sample.timeMs > timeMs && sample.timeMs < after.timeMs) after = sample
        }
        const progress = (timeMs - before.timeMs) / (after.timeMs - before.timeMs)
        return clamp(before.fraction + progress * (after.fraction - before.fraction), 0, 1)
    }
}
