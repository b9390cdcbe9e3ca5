import { sleep, systemClock } from '../../../src/common/clock.js'
import { createRange } from '../../../src/common/collection.js'
import { MultiplexSource } from '../guide/multiplex-source.js'
import { CaptureSource } from '../media/capture-source.js'
import { FRAME_MS, VIDEO_CLIPS } from '../media/clip-catalog.js'
import { ProgramSource } from '../media/program-source.js'
import { sendLiveStream } from './live-stream.js'
import { sendHtml, sendJson, sendNotFound } from './responses.js'

const REFUSAL_TEXTS_BY_CODE = {
    801: 'Unknown Channel',
    803: 'System Busy',
    805: 'All Tuners In Use',
    806: 'Tune Failed',
    807: 'No Video Data',
    811: 'Content Protection Required',
}

function sendRefusal(response, code) {
    const text = `${code} ${REFUSAL_TEXTS_BY_CODE[code]}`
    sendHtml(response, code === 801 ? 404 : 503, text, { 'X-HDHomeRun-Error': text })
}

/** An HDHomeRun tuner's HTTP interface. Tests change `faults` and `stations` while it runs. */
export class SimulatedTuner {
    constructor({ description, stations = [], streamPort = 5004, clock = systemClock }) {
        Object.assign(this, { description, stations, streamPort, clock })
        this.ports = [80, streamPort]
        this.epochMs = this.clock.getUtcMs()
        this.openStreams = new Set()
        this.faults = {
            refusalCode: null,
            tuneDelayMs: 0,
            externallyUsedTunerCount: 0,
            isScanning: false,
            isStalled: false, // data is delayed, as by weak Wi-Fi
            isSignalLost: false, // data is lost, as by poor reception
            packetLossRate: 0,
            jitterMs: 0,
            ignoresTuningQuery: false,
        }
    }

    /** The number of the frame that is on air now. */
    get liveFrameNumber() {
        return Math.floor((this.clock.getUtcMs() - this.epochMs) / FRAME_MS)
    }

    disconnectStreams() {
        for (const { response } of this.openStreams) response.destroy()
    }

    async handleRequest(url, _request, response) {
        if (url.pathname === '/discover.json') return sendJson(response, this.describeDevice(url))
        if (this.description.Legacy) return sendNotFound(response)
        if (url.pathname === '/lineup.json') return sendJson(response, this.listChannels(url))
        if (url.pathname === '/lineup_status.json') return sendJson(response, this.describeScan())
        if (url.pathname === '/status.json') return sendJson(response, this.listTuners())
        if (url.pathname.startsWith('/auto/')) return this.openStream(url, response)
        sendNotFound(response)
    }

    describeDevice({ origin }) {
        const modernFields = { DeviceAuth: 'SIMULATEDDEVICEAUTH', LineupURL: `${origin}/lineup.json` }
        return { ...this.description, BaseURL: origin, ...(this.description.Legacy ? {} : modernFields) }
    }

    describeScan() {
        if (this.faults.isScanning) return { ScanInProgress: 1, Progress: 40, Found: 3 }
        return { ScanInProgress: 0, ScanPossible: 1, Source: 'Antenna', SourceList: ['Antenna', 'Cable'] }
    }

    listChannels(url) {
        if (this.faults.isScanning) return []
        const includesTuning = url.searchParams.has('tuning') && !this.faults.ignoresTuningQuery
        return this.stations.map((station) => ({
            GuideNumber: station.number,
            GuideName: station.name,
            VideoCodec: VIDEO_CLIPS[station.clipName]?.codec.toUpperCase(),
            AudioCodec: station.audio && (station.audio[0].codec ?? 'ac3').toUpperCase(),
            HD: VIDEO_CLIPS[station.clipName]?.height >= 720 ? 1 : undefined,
            DRM: station.isProtected ? 1 : undefined,
            ...(includesTuning && {
                Frequency: station.frequencyHz,
                TransportStreamID: station.transportStreamId,
                ProgramNumber: station.programNumber,
            }),
            URL: `http://${url.hostname}:${this.streamPort}/auto/v${station.number}`,
        }))
    }

    listUsedTuners() {
        const externalRows = new Array(this.faults.externallyUsedTunerCount).fill({ TargetIP: '192.168.1.99' })
        return [...externalRows, ...[...this.openStreams].map((stream) => stream.statusRow)]
    }

    listTuners() {
        const usedRows = this.listUsedTuners()
        return createRange(this.description.TunerCount).map((index) => ({ Resource: `tuner${index}`, ...usedRows[index] }))
    }

    findRefusalCode(station) {
        if (this.faults.refusalCode) return this.faults.refusalCode
        if (this.faults.isScanning) return 803
        if (!station) return 801
        if (this.listUsedTuners().length >= this.description.TunerCount) return 805
        return station.isProtected ? 811 : null
    }

    createChannelSource(station) {
        if (station.captureBytes) return new CaptureSource(station.captureBytes)
        return new ProgramSource(station, { epochMs: this.epochMs, startFrameNumber: this.liveFrameNumber })
    }

    async openStream(url, response) {
        const controller = new AbortController()
        const { signal } = controller
        response.on('close', () => controller.abort())
        if (this.faults.tuneDelayMs > 0) await sleep(this.clock, this.faults.tuneDelayMs, signal)
        if (signal.aborted) return

        const target = url.pathname.slice('/auto/'.length)
        const isMultiplex = target.startsWith('ch')
        const stations = this.stations.filter(({ number, frequencyHz }) =>
            [`v${number}`, `ch${frequencyHz}`].includes(target),
        )
        const [station] = stations
        const refusalCode = this.findRefusalCode(station)
        if (refusalCode) return sendRefusal(response, refusalCode)

        const statusRow = { VctNumber: isMultiplex ? undefined : station.number, Frequency: station.frequencyHz }
        const stream = { response, statusRow: { ...statusRow, TargetIP: '192.168.1.23' } }
        this.openStreams.add(stream)
        response.on('close', () => this.openStreams.delete(stream))
        response.writeHead(200, { 'Content-Type': 'video/mpeg' }).flushHeaders()

        const source = isMultiplex ? new MultiplexSource(stations, this.clock.getUtcMs()) : this.createChannelSource(station)
        const durationMs = Number(url.searchParams.get('duration') ?? Infinity) * 1000
        sendLiveStream(response, source, { faults: this.faults, durationMs, clock: this.clock, signal })
    }
}
