import { HOUR_MS } from '../../common/number.js'
import { countUtf8Bytes } from './record-store.js'

// A guide that does not fit is cached at the first of these levels that does.
const DETAIL_LEVELS = [
    { favorite: { hours: Infinity, hasSynopsis: true }, other: { hours: Infinity, hasSynopsis: true } },
    { favorite: { hours: Infinity, hasSynopsis: true }, other: { hours: Infinity, hasSynopsis: false } },
    { favorite: { hours: Infinity, hasSynopsis: true }, other: { hours: 6, hasSynopsis: false } },
    { favorite: { hours: Infinity, hasSynopsis: false }, other: { hours: 0, hasSynopsis: false } },
]

function encodeRow(channelId, programmes, { hours, hasSynopsis }, nowMs) {
    const sourceIds = [...new Set(programmes.map((programme) => programme.deviceId))]
    const entries = programmes
        .filter(({ startAt }) => startAt <= nowMs + hours * HOUR_MS)
        .map(({ deviceId, startAt, endAt, title, episodeTitle, synopsis }) => [
            sourceIds.indexOf(deviceId),
            startAt / 1000,
            (endAt - startAt) / 1000,
            title,
            episodeTitle,
            hasSynopsis ? synopsis : null,
        ])
    return { channelId, sourceIds, entries }
}

/** Returns one row per channel, favorites first, in at most `maxBytes`. */
export function encodeGuideRows({ channels, programmesByChannelId }, nowMs, maxBytes) {
    const listedChannels = channels
        .filter((channel) => programmesByChannelId.has(channel.id))
        .sort((first, second) => Number(second.isFavorite) - Number(first.isFavorite))
    let rows = []
    for (const level of DETAIL_LEVELS) {
        rows = []
        let byteCount = 0
        for (const { id, isFavorite } of listedChannels) {
            const row = encodeRow(id, programmesByChannelId.get(id), isFavorite ? level.favorite : level.other, nowMs)
            byteCount += countUtf8Bytes(JSON.stringify(row)) + 1
            if (byteCount > maxBytes) break
            rows.push(row)
        }
        if (rows.length === listedChannels.length) break
    }
    return rows
}

function isValidEntry(entry) {
    const isOptionalText = (value) => value === null || typeof value === 'string'
    return (
        Array.isArray(entry) &&
        entry.length === 6 &&
        entry.slice(0, 3).every(Number.isFinite) &&
        entry.slice(3).every(isOptionalText)
    )
}

export function decodeGuideRows(rows) {
    return rows
        .filter((row) => Array.isArray(row?.entries) && Array.isArray(row.sourceIds))
        .flatMap(({ channelId, sourceIds, entries }) =>
            entries.filter(isValidEntry).map(([sourceIndex, startSec, durationSec, title, episodeTitle, synopsis]) => {
                const times = { startAt: startSec * 1000, endAt: (startSec + durationSec) * 1000 }
                return { channelId, deviceId: sourceIds[sourceIndex], title, episodeTitle, synopsis, ...times }
            }),
        )
}
