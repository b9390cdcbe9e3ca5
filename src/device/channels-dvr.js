import { groupBy } from '../common/collection.js'
import { createAddressId, DeviceKind } from '../common/device.js'
import { createProgramme } from '../common/programme.js'
import { fetchDvrList } from './dvr-list.js'
import { createRecording } from './recording.js'
import { readFlag, readName, readNumber, readRows } from './reply-fields.js'

// Three hours of a cable lineup are already several megabytes.
const GUIDE_WINDOW_SEC = 3 * 3600
const FULL_DAY_WINDOW_COUNT = 9

export function parseChannelsStatus(reply, location) {
    if (readName(reply.name) !== 'channels-dvr') return []
    const identity = {
        id: createAddressId(location),
        kind: DeviceKind.DVR,
        name: 'Channels DVR',
        model: 'Channels DVR',
    }
    return [{ ...identity, ...location, firmware: readName(reply.version), tunerCount: 0 }]
}

function parseRecording(row, device) {
    const id = readName(row.id)
    if (id === null || !/^[\w-]+$/.test(id)) return null
    const durationSec = readNumber(row.duration)
    return createRecording(device, {
        id,
        title: row.title,
        episodeTitle: row.episode_title,
        synopsis: row.summary,
        channelNumber: row.channel,
        recordedAt: readNumber(row.created_at),
        durationSec: durationSec === null ? null : Math.round(durationSec),
        isIncomplete: readFlag(row.cancelled) || readFlag(row.corrupted),
        streamUrl: `${device.baseUrl}/dvr/files/${id}/stream.mpg`,
        hlsUrl: `${device.baseUrl}/dvr/files/${id}/hls/master.m3u8`,
    })
}

export async function fetchChannelsRecordings(http, device, signal) {
    const url = `${device.baseUrl}/api/v1/all?source=recordings&sort=date_added&order=desc`
    const rows = await fetchDvrList(http, url, 'recording list', signal)
    return rows.map((row) => parseRecording(row, device)).filter(Boolean)
}

/** Where two tuners use one number for different stations, the server's device id or channel name decides. */
function matchChannels(guideChannel, channelsByNumber) {
    const candidates = channelsByNumber.get(readName(guideChannel?.Number)) ?? []
    if (candidates.every((channel) => channel.name === candidates[0].name)) return candidates
    return candidates.filter((channel) => channel.deviceId === guideChannel.DeviceID || channel.name === guideChannel.Name)
}

function parseAiring(airing, channel) {
    const programme = createProgramme({
        channelNumber: channel.number,
        title: airing.Title,
        episodeTitle: airing.EpisodeTitle,
        synopsis: airing.Summary,
        startAt: readNumber(airing.Time) * 1000,
        durationSec: readNumber(airing.Duration),
    })
    return { ...programme, channelId: channel.id }
}

export async function fetchChannelsGuide(http, device, { channels, isFullDay, signal, onProgrammes }) {
    const channelsByNumber = groupBy(channels, (channel) => channel.number)
    const nowSec = Math.floor(http.clock.getUtcMs() / 1000)
    for (let windowIndex = 0; windowIndex < (isFullDay ? FULL_DAY_WINDOW_COUNT : 1); windowIndex++) {
        const query = `time=${nowSec + windowIndex * GUIDE_WINDOW_SEC}&duration=${GUIDE_WINDOW_SEC}`
        const rows = await fetchDvrList(http, `${device.baseUrl}/devices/ANY/guide?${query}`, 'guide', signal)
        const programmes = rows.flatMap((row) => {
            const airings = readRows(row.Airings ?? null, 'Airings')
            return matchChannels(row.Channel, channelsByNumber).flatMap((channel) =>
                airings.map((airing) => parseAiring(airing, channel)),
            )
        })
        onProgrammes(programmes)
    }
}
