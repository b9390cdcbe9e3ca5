import { runConcurrently } from '../common/collection.js'
import { fetchDvrList } from './dvr-list.js'
import { createRecording } from './recording.js'
import { readNumber } from './reply-fields.js'
import { rebuildReportedUrl } from './reported-url.js'

// Android allows five connections to one host; one stays free for pings and one for a stream.
const SERIES_REQUEST_CONCURRENCY = 3

function parseRecording(row, device) {
    const streamUrl = rebuildReportedUrl(row.PlayURL, device.ip)
    if (streamUrl === null) return null
    const startSec = readNumber(row.RecordStartTime) ?? readNumber(row.StartTime)
    const endSec = readNumber(row.RecordEndTime) ?? readNumber(row.EndTime)
    return createRecording(device, {
        id: new URL(streamUrl).searchParams.get('id') ?? streamUrl,
        title: row.Title,
        episodeTitle: row.EpisodeTitle,
        synopsis: row.Synopsis,
        channelNumber: row.ChannelNumber,
        recordedAt: startSec * 1000,
        durationSec: startSec === null || endSec === null ? null : Math.max(0, endSec - startSec),
        isIncomplete: readNumber(row.RecordSuccess) === 0,
        streamUrl,
    })
}

export async function fetchHdhomerunRecordings(http, device, signal) {
    const fetchRows = (url) => fetchDvrList(http, url, 'recording list', signal)
    const rows = await fetchRows(device.storageUrl)
    const seriesUrls = rows.map((row) => rebuildReportedUrl(row.EpisodesURL, device.ip)).filter(Boolean)
    await runConcurrently(seriesUrls, SERIES_REQUEST_CONCURRENCY, async (url) => rows.push(...(await fetchRows(url))))
    return rows.map((row) => parseRecording(row, device)).filter(Boolean)
}
