import { countBytes } from '../../common/bytes.js'
import { TICKS_PER_MS, writePesTimestamps } from '../media/pes.js'
import { NULL_PID, PACKET_SIZE, PAT_PID } from '../packet.js'
import { encodePat } from '../table/pat.js'
import { encodePmt } from '../table/pmt.js'
import { SectionPacketizer } from '../table/section-writer.js'
import { Interleaver } from './interleaver.js'
import { createPcrPacket, getNullPackets } from './packet-writer.js'

// The first decode time on the timeline is negative; output timestamps must not be.
const TIMESTAMP_OFFSET_TICKS = 10_000 * TICKS_PER_MS
const MIN_PCR_INTERVAL_TICKS = 20 * TICKS_PER_MS
const BITRATE_WINDOW_TICKS = 500 * TICKS_PER_MS
// libVLC delays all frames if the first one that it completes is behind the PCR.
const UNADVANCED_FRAME_COUNT = 3

function findUnusedPid({ pmtPid, tracks }) {
    let pid = NULL_PID - 1
    while (pid === pmtPid || tracks.some((track) => track.pid === pid)) pid--
    return pid
}

/**
 * Rewrites a StreamReader's frames as a transport stream that starts playing at any keyframe without delay:
 * frames are in decode order, timestamps are continuous, the PCR equals the decode time, and a PAT and PMT precede
 * every keyframe. See docs/playback.md for the reasons, and for `pcrAdvanceMs` and `minBitrate`.
 *
 * `onBlock({ chunks, timeMs, keyframeTimeMs })` receives the bytes of each frame. `timeMs` is its decode time and
 * never decreases; `keyframeTimeMs` is its presentation time, or null if it is no keyframe.
 */
export class Remuxer {
    constructor({ pcrAdvanceMs, minBitrate }, onBlock) {
        this.minBytesPerTick = minBitrate / 8000 / TICKS_PER_MS
        this.surplusBytes = 0
        this.pcrAdvanceTicks = pcrAdvanceMs * TICKS_PER_MS
        this.onBlock = onBlock
        this.interleaver = new Interleaver((frame) => this.emitFrame(frame))
        this.packetizer = new SectionPacketizer()
        this.programKey = null
        this.tables = null
        this.lastEmittedTables = null
        this.lastPcrTime = -Infinity
        this.framesSinceKeyframe = 0
        this.time = null
    }

    setProgram(program) {
        // A reconnect repeats the PMT. A new version number would make the engine restart its decoders.
        const pcrPid = findUnusedPid(program)
        const programKey = `${program.pmtPid}:${encodePmt(program, { pcrPid }).join()}`
        if (programKey === this.programKey) return
        this.programKey = programKey

        const version = this.tables ? this.tables.version + 1 : 0
        this.tables = {
            version,
            pcrPid,
            pmtPid: program.pmtPid,
            pat: encodePat([program], { version }),
            pmt: encodePmt(program, { pcrPid, version }),
        }
        this.interleaver.setTracks(program.tracks)
    }

    push({ track, packets: borrowedPackets, pts, dts, isKeyframe, isSegmentStart }) {
        const packets = borrowedPackets.slice()
        writePesTimestamps(packets, pts + TIMESTAMP_OFFSET_TICKS, dts + TIMESTAMP_OFFSET_TICKS)
        this.interleaver.push({ track, packets, pts, dts, isKeyframe, isSegmentStart, tables: this.tables })
    }

    flush() {
        this.interleaver.flush()
    }

    emitFrame({ packets, pts, dts, isKeyframe, tables }) {
        const previousTime = this.time ?? dts
        this.time = Math.max(previousTime, dts)
        this.framesSinceKeyframe = isKeyframe ? 0 : this.framesSinceKeyframe + 1
        const chunks = []
        if (isKeyframe || tables.version > this.lastEmittedTables.version) {
            chunks.push(...this.packetizeTables(tables))
        }
        if (isKeyframe || this.time - this.lastPcrTime >= MIN_PCR_INTERVAL_TICKS) {
            this.lastPcrTime = this.time
            const advanceTicks = this.framesSinceKeyframe < UNADVANCED_FRAME_COUNT ? 0 : this.pcrAdvanceTicks
            chunks.push(createPcrPacket(this.lastEmittedTables.pcrPid, this.time + TIMESTAMP_OFFSET_TICKS + advanceTicks))
        }
        chunks.push(packets)
        this.appendPadding(chunks, this.time - previousTime)
        this.onBlock({ chunks, timeMs: this.time / TICKS_PER_MS, keyframeTimeMs: isKeyframe ? pts / TICKS_PER_MS : null })
    }

    appendPadding(chunks, elapsedTicks) {
        const surplusBytes = this.surplusBytes + countBytes(chunks) - elapsedTicks * this.minBytesPerTick
        this.surplusBytes = Math.min(surplusBytes, BITRATE_WINDOW_TICKS * this.minBytesPerTick)
        if (this.surplusBytes >= 0) return
        const paddingSize = Math.ceil(-this.surplusBytes / PACKET_SIZE) * PACKET_SIZE
        this.surplusBytes += paddingSize
        chunks.push(getNullPackets(paddingSize))
    }

    packetizeTables(frameTables) {
        // Reordering can put a frame of the previous PMT after one of the next; the PMT must not change back.
        if (frameTables.version >= (this.lastEmittedTables?.version ?? 0)) this.lastEmittedTables = frameTables
        const { pat, pmt, pmtPid } = this.lastEmittedTables
        return [this.packetizer.packetizeSection(PAT_PID, pat), this.packetizer.packetizeSection(pmtPid, pmt)]
    }
}
