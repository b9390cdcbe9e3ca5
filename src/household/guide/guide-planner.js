import { DeviceKind, isTuner } from '../../common/device.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../common/number.js'
import { listGuideSources } from './guide-sources.js'
import { getCurrentAndUpcoming } from './programme-list.js'

const REFRESH_INTERVAL_MS = 2 * HOUR_MS
// For a favorite whose listings end before the next refresh, as DVB's present/following pair can.
const EXPIRED_FAVORITE_INTERVAL_MS = 30 * MINUTE_MS
const FAILURE_RETRY_INTERVAL_MS = 15 * MINUTE_MS
const EMPTY_RETRY_INTERVAL_MS = DAY_MS
const MIN_SHORT_COVERAGE_MS = 3 * HOUR_MS

/** Decides which guide reads are due, from the cached listings and the results of earlier reads. */
export class GuidePlanner {
    constructor({ state, storage, clock }) {
        Object.assign(this, { state, storage, clock })
        this.historiesByKey = new Map()
        this.priorityChannelId = null
        this.isFullDayNeeded = false
    }

    restore({ emptyMultiplexes }) {
        for (const { key, readAt } of emptyMultiplexes) this.getHistory(key).emptyAt = readAt
    }

    /** Returns `{ source, isFullDay }` for each due read, the most urgent first. */
    listDueReads() {
        const sources = listGuideSources(this.state, this.priorityChannelId).filter((source) => !this.isBackingOff(source))
        const shortSources = sources.filter((source) => this.isShortReadDue(source))
        const fullDaySources = this.isFullDayNeeded ? sources.filter((source) => this.isFullDayReadDue(source)) : []
        return [
            ...shortSources.map((source) => ({ source, isFullDay: false })),
            ...fullDaySources.map((source) => ({ source, isFullDay: true })),
        ]
    }

    /** A DVR server may need the last free tuner for a scheduled recording at any moment. */
    canUseLastTuner({ source, isFullDay }) {
        return (
            !isFullDay && this.hasExpiredFavorite(source) && !this.state.devices.some(({ kind }) => kind === DeviceKind.DVR)
        )
    }

    recordSuccess({ source, isFullDay }, hasProgrammes) {
        const nowMs = this.clock.getUtcMs()
        const history = this.getHistory(source.key)
        history.readAt = nowMs
        if (isFullDay) history.fullDayReadAt = nowMs
        if (!hasProgrammes && isTuner(source.device)) {
            history.emptyAt = nowMs
            this.saveEmptyMultiplexes()
        }
    }

    recordFailure({ source }) {
        this.getHistory(source.key).failedAt = this.clock.getUtcMs()
    }

    clearHistory(deviceId) {
        for (const key of [...this.historiesByKey.keys()]) {
            if (key === deviceId || key.startsWith(`${deviceId}@`)) this.historiesByKey.delete(key)
        }
        this.saveEmptyMultiplexes()
    }

    getHistory(key) {
        if (!this.historiesByKey.has(key))
            this.historiesByKey.set(key, { readAt: 0, fullDayReadAt: 0, failedAt: 0, emptyAt: 0 })
        return this.historiesByKey.get(key)
    }

    // The absolute value keeps a timestamp from blocking reads after the phone's clock is set back.
    hasElapsed(sinceMs, intervalMs) {
        return Math.abs(this.clock.getUtcMs() - sinceMs) >= intervalMs
    }

    isBackingOff({ key }) {
        const { failedAt, emptyAt } = this.getHistory(key)
        return !this.hasElapsed(failedAt, FAILURE_RETRY_INTERVAL_MS) || !this.hasElapsed(emptyAt, EMPTY_RETRY_INTERVAL_MS)
    }

    isShortReadDue(source) {
        const { readAt } = this.getHistory(source.key)
        if (this.hasExpiredFavorite(source)) return this.hasElapsed(readAt, EXPIRED_FAVORITE_INTERVAL_MS)
        const needsListings = source.device.kind === DeviceKind.DVR || !this.hasCoverage(source, MIN_SHORT_COVERAGE_MS)
        return needsListings && this.hasElapsed(readAt, REFRESH_INTERVAL_MS)
    }

    isFullDayReadDue(source) {
        return (
            !this.hasCoverage(source, DAY_MS) &&
            this.hasElapsed(this.getHistory(source.key).fullDayReadAt, REFRESH_INTERVAL_MS)
        )
    }

    /** Whether every channel has listings for the next `durationMs`, with no hole of an hour or more. */
    hasCoverage({ channels }, durationMs) {
        const nowMs = this.clock.getUtcMs()
        const extendCoverage = (endMs, { startAt, endAt }) => (startAt - endMs < HOUR_MS ? Math.max(endMs, endAt) : endMs)
        return channels.every(
            ({ id }) => (this.state.programmesByChannelId.get(id) ?? []).reduce(extendCoverage, nowMs) >= nowMs + durationMs,
        )
    }

    hasExpiredFavorite({ channels }) {
        const hasCurrent = ({ id }) =>
            getCurrentAndUpcoming(this.state.programmesByChannelId.get(id), this.clock.getUtcMs()).current
        return channels.some((channel) => channel.isFavorite && !hasCurrent(channel))
    }

    saveEmptyMultiplexes() {
        const entries = [...this.historiesByKey].filter(
            ([, { emptyAt }]) => !this.hasElapsed(emptyAt, EMPTY_RETRY_INTERVAL_MS),
        )
        this.storage.saveEmptyMultiplexes(entries.map(([key, { emptyAt }]) => ({ key, readAt: emptyAt })))
    }
}
