import { clamp } from '../common/number.js'

// Skips that follow each other within this time form one series.
const SERIES_TIMEOUT_MS = 600

/**
 * Adds up quick skips. The first seeks at once, so that a single skip has no added delay; all that follow it cost one
 * more seek, when the series ends.
 */
export class SkipAccumulator {
    /** `onSeek(timeMs)` performs a seek. `onSeriesEnd()` follows the last one. */
    constructor({ clock, onSeek, onSeriesEnd }) {
        Object.assign(this, { clock, onSeek, onSeriesEnd })
        this.series = null
    }

    /** Returns the series' `targetMs` within `range`, and its total `offsetMs`. */
    addSkip(offsetMs, { startMs, playheadMs, endMs }) {
        const previousSeries = this.series
        this.cancelSeries()
        const originMs = previousSeries?.originMs ?? playheadMs
        const targetMs = clamp((previousSeries?.targetMs ?? playheadMs) + offsetMs, startMs, endMs)
        // The end of a live range moves on while the series is open.
        const seekTimeMs = offsetMs > 0 && targetMs >= endMs ? Infinity : targetMs

        const cancelTimeout = this.clock.startTimeout(() => this.finishSeries(), SERIES_TIMEOUT_MS)
        this.series = { originMs, targetMs, deferredSeekMs: previousSeries ? seekTimeMs : null, cancelTimeout }
        if (!previousSeries) this.onSeek(seekTimeMs)
        return { targetMs, offsetMs: targetMs - originMs }
    }

    finishSeries() {
        const { series } = this
        if (series === null) return
        this.cancelSeries()
        if (series.deferredSeekMs !== null) this.onSeek(series.deferredSeekMs)
        this.onSeriesEnd()
    }

    cancelSeries() {
        this.series?.cancelTimeout()
        this.series = null
    }
}
