import { createRange } from '../../../src/common/collection.js'
import { DAY_MS, HOUR_MS } from '../../../src/common/number.js'
import { listProgrammes } from '../guide/schedule.js'
import { FRAME_MS } from '../media/clip-catalog.js'
import { ProgramSource, readSource } from '../media/program-source.js'

export const SEGMENT_DURATION_MS = 120 * FRAME_MS
const SEGMENT_COUNT = 45
const DURATION_MS = SEGMENT_COUNT * SEGMENT_DURATION_MS

// The first third has several times the bitrate of the rest, so byte position and time are not proportional.
function getVideoBitrate(timeMs) {
    return timeMs < DURATION_MS / 3 ? 2_500_000 : 0
}

class SimulatedRecording {
    constructor(station, id) {
        const airTimeMs = Math.floor((Date.now() - id * DAY_MS) / HOUR_MS) * HOUR_MS
        const [programme] = listProgrammes(station, airTimeMs, airTimeMs + 1)
        Object.assign(this, { id: String(id), station, programme, durationMs: DURATION_MS, media: null })
    }

    /** Generates the recording on first use, and returns it whole as `bytes` and split as `segments`. */
    getMedia() {
        if (this.media === null) {
            const source = new ProgramSource({ ...this.station, getVideoBitrate }, { epochMs: this.programme.startAt })
            const segments = createRange(SEGMENT_COUNT).map(() => readSource(source, SEGMENT_DURATION_MS))
            this.media = { segments, bytes: Buffer.concat(segments) }
        }
        return this.media
    }
}

/** One three-minute recording per station, each a day older than the one before. */
export function createRecordings(stations) {
    return stations.map((station, index) => new SimulatedRecording(station, index + 1))
}
