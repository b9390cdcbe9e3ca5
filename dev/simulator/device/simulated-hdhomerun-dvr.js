import { sendJson, sendNotFound, sendVideo } from './responses.js'

/** The HTTP interface of an HDHomeRun RECORD engine. */
export class SimulatedHdhomerunDvr {
    constructor(recordings) {
        this.ports = [59090]
        this.recordings = recordings
    }

    handleRequest(url, request, response) {
        const recordingId = url.searchParams.get('id') ?? url.searchParams.get('SeriesID')
        const recording = this.recordings.find(({ id }) => id === recordingId)
        if (url.pathname === '/discover.json') return sendJson(response, describeDevice(url))
        if (url.pathname === '/recorded/play' && recording) return sendVideo(request, response, recording.getMedia().bytes)
        if (url.pathname !== '/recorded_files.json') return sendNotFound(response)
        if (recording) return sendJson(response, [describeEpisode(recording, url)])
        sendJson(
            response,
            this.recordings.map((seriesRecording) => describeSeries(seriesRecording, url)),
        )
    }
}

function describeDevice({ origin }) {
    return {
        FriendlyName: 'HDHomeRun RECORD',
        Version: '20260326',
        BaseURL: origin,
        StorageID: '5D0C7A10-0000-4000-8000-000000000051',
        StorageURL: `${origin}/recorded_files.json`,
    }
}

function describeSeries({ id, programme }, { origin }) {
    return { SeriesID: id, Title: programme.title, EpisodesURL: `${origin}/recorded_files.json?SeriesID=${id}` }
}

function describeEpisode({ id, station, programme, durationMs }, { origin }) {
    return {
        Title: programme.title,
        EpisodeTitle: programme.episodeTitle,
        Synopsis: programme.synopsis,
        ChannelNumber: station.number,
        RecordStartTime: programme.startAt / 1000,
        RecordEndTime: Math.round((programme.startAt + durationMs) / 1000),
        PlayURL: `${origin}/recorded/play?id=${id}`,
    }
}
