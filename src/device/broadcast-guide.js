import { GuideReader } from '../broadcast/guide/guide-reader.js'
import { createChildAbortController } from '../common/abort.js'
import { startInterval } from '../common/clock.js'
import { DeviceErrorCode } from '../common/device-error.js'
import { fetchTunerStatus, openVideoStream } from './hdhomerun-tuner.js'

const SHORT_READ_LIMITS = { maxDurationMs: 6000, firstTableTimeoutMs: 6000 }
const FULL_DAY_READ_LIMITS = { maxDurationMs: 75_000, firstTableTimeoutMs: 12_000 }
const REPORT_INTERVAL_MS = 500

function isSameService(channel, service) {
    if (service.standard === 'atsc') return channel.number === service.number
    if (channel.programNumber === null) return channel.name === service.name?.trim()
    const transportStreamId = channel.transportStreamId ?? service.transportStreamId
    return channel.programNumber === service.programNumber && transportStreamId === service.transportStreamId
}

function matchProgrammes(services, channels) {
    return services.flatMap((service) =>
        channels
            .filter((channel) => isSameService(channel, service))
            .flatMap(({ id, number }) =>
                service.programmes.map((programme) => ({ ...programme, channelId: id, channelNumber: number })),
            ),
    )
}

/** Older firmware omits frequencies from the lineup, but reports them for a channel that is streaming. */
async function findFrequency(http, device, channel, signal) {
    if (channel.frequencyHz !== null) return channel.frequencyHz
    const stream = await openVideoStream(http, channel.streamUrl, signal)
    try {
        const tuners = await fetchTunerStatus(http, device, signal)
        return tuners.find((tuner) => tuner.channelNumber === channel.number)?.frequencyHz ?? null
    } finally {
        stream.close()
    }
}

/** Reads the guide tables of the multiplex that carries `multiplexChannel`. This occupies one tuner. */
export async function readBroadcastGuide(http, device, { channels, multiplexChannel, isFullDay, signal, onProgrammes }) {
    const frequencyHz = await findFrequency(http, device, multiplexChannel, signal)
    if (frequencyHz === null) return

    const { clock } = http
    const { maxDurationMs, firstTableTimeoutMs } = isFullDay ? FULL_DAY_READ_LIMITS : SHORT_READ_LIMITS
    // `duration` makes the device release the tuner even if the app is killed.
    const url = `${new URL(multiplexChannel.streamUrl).origin}/auto/ch${frequencyHz}?duration=${maxDurationMs / 1000}`
    const controller = createChildAbortController(signal)
    const reader = new GuideReader()
    let reportedSectionCount = 0

    function reportNewProgrammes() {
        if (reader.sectionCount === reportedSectionCount) return
        reportedSectionCount = reader.sectionCount
        onProgrammes(matchProgrammes(reader.getServices(), channels))
    }

    function checkProgress(elapsedMs) {
        reportNewProgrammes()
        const isComplete = isFullDay ? reader.hasFullSchedule(clock.getUtcMs()) : reader.hasCurrentEvents()
        if (isComplete || elapsedMs >= (reader.sectionCount > 0 ? maxDurationMs : firstTableTimeoutMs)) controller.abort()
    }

    try {
        const stream = await openVideoStream(http, url, controller.signal)
        const startedAtMs = clock.getMonotonicMs()
        startInterval(
            clock,
            () => checkProgress(clock.getMonotonicMs() - startedAtMs),
            REPORT_INTERVAL_MS,
            controller.signal,
        )
        for (let chunk = await stream.readChunk(); chunk !== null; chunk = await stream.readChunk()) reader.push(chunk)
        reportNewProgrammes()
    } catch (error) {
        const wasStoppedByProgressCheck = error.code === DeviceErrorCode.ABORTED && !signal?.aborted
        if (!wasStoppedByProgressCheck) throw error
    } finally {
        controller.abort()
    }
}
