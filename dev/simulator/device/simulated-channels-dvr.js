import { listProgrammes } from '../guide/schedule.js'
import { SEGMENT_DURATION_MS } from './recording-library.js'
import { sendJson, sendNotFound, sendVideo } from './responses.js'

/** The HTTP interface of a Channels DVR server. */
export class SimulatedChannelsDvr {
    constructor(recordings, stations) {
        this.ports = [8089]
        Object.assign(this, { recordings, stations })
    }

    handleRequest(url, request, response) {
        if (url.pathname === '/status') return sendJson(response, { name: 'channels-dvr', version: '2026.08.07.0346' })
        if (url.pathname === '/api/v1/all') return sendJson(response, this.recordings.map(describeRecording))
        if (url.pathname === '/devices/ANY/guide') return sendJson(response, this.listAirings(url.searchParams))

        const [, recordingId, fileName] = /^\/dvr\/files\/(\w+)\/(.+)$/.exec(url.pathname) ?? []
        const media = this.recordings.find(({ id }) => id === recordingId)?.getMedia()
        if (!media) return sendNotFound(response)
        if (fileName === 'hls/master.m3u8') return sendPlaylist(response, media.segments)
        const bytes = fileName === 'stream.mpg' ? media.bytes : media.segments[/^hls\/(\d+)\.ts$/.exec(fileName)?.[1]]
        if (bytes) sendVideo(request, response, bytes)
        else sendNotFound(response)
    }

    listAirings(searchParams) {
        const startMs = Number(searchParams.get('time')) * 1000
        const endMs = startMs + Number(searchParams.get('duration')) * 1000
        return this.stations.map((station) => ({
            Channel: { Number: station.number, Name: station.name },
            Airings: station.genre ? listProgrammes(station, startMs, endMs).map(describeAiring) : [],
        }))
    }
}

function describeAiring({ title, episodeTitle, synopsis, startAt, endAt }) {
    return {
        Time: startAt / 1000,
        Duration: (endAt - startAt) / 1000,
        Title: title,
        EpisodeTitle: episodeTitle,
        Summary: synopsis,
    }
}

function describeRecording({ id, station, programme, durationMs }) {
    return {
        id,
        channel: station.number,
        title: programme.title,
        episode_title: programme.episodeTitle,
        summary: programme.synopsis,
        duration: durationMs / 1000,
        completed: true,
        created_at: programme.startAt,
    }
}

function sendPlaylist(response, segments) {
    const lines = [
        '#EXTM3U',
        `#EXT-X-TARGETDURATION:${Math.ceil(SEGMENT_DURATION_MS / 1000)}`,
        ...segments.flatMap((_, index) => [`#EXTINF:${SEGMENT_DURATION_MS / 1000},`, `${index}.ts`]),
        '#EXT-X-ENDLIST',
    ]
    response.writeHead(200, { 'Content-Type': 'application/vnd.apple.mpegurl' }).end(lines.join('\n'))
}
