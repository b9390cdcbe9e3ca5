import { ContinuityChecker } from '../../src/broadcast/continuity-checker.js'
import { TICKS_PER_MS } from '../../src/broadcast/media/pes.js'
import { ADAPTATION_FIELD_FLAG, PACKET_SIZE, PAT_PID, readPid } from '../../src/broadcast/packet.js'
import { readUint32 } from '../../src/common/bytes.js'
import { ControlIndex } from './decoder-protocol.js'

const WAIT_INTERVAL_MS = 15
// FFmpeg holds back its last frames until its input ends.
const END_OF_INPUT_MARGIN_MS = 200
// The PAT, PMT and PCR before each keyframe of the ring file.
const KEYFRAME_PREFIX_SIZE = 4 * PACKET_SIZE
const PROBE_READ_AHEAD_MS = 3000

export function readPcrMs(bytes, offset) {
    const hasPcr = bytes[offset + 3] & ADAPTATION_FIELD_FLAG && bytes[offset + 4] >= 7 && bytes[offset + 5] & 0x10
    return hasPcr ? (2 * readUint32(bytes, offset + 6)) / TICKS_PER_MS : null
}

export function findFirstPcr(source, startOffset) {
    const bytes = source.read(startOffset, 2000 * PACKET_SIZE)
    for (let offset = 0; offset < bytes.length; offset += PACKET_SIZE) {
        const pcrMs = readPcrMs(bytes, offset)
        if (pcrMs !== null) return { pid: readPid(bytes, offset + 1), timeMs: pcrMs }
    }
    return bytes.length > 0 ? findFirstPcr(source, startOffset + bytes.length) : { pid: null, timeMs: 0 }
}

/** Feeds FFmpeg as libVLC reads: by the PCR, at most `readAheadMs` ahead of the picture. */
export class PacedInput {
    constructor({ source, startOffset, readAheadMs, control }) {
        Object.assign(this, { source, readAheadMs, control })
        this.offset = startOffset
        this.firstPcr = findFirstPcr(source, startOffset)
        this.deliveredMs = 0
        this.hasOutputStarted = false
        this.videoPid = null
        this.videoContinuity = new ContinuityChecker()
        this.lastPatOffset = startOffset
        this.isAtDiscontinuity = false
    }

    get playedMs() {
        return Atomics.load(this.control, ControlIndex.PLAYED_MS)
    }

    /** Blocks until packets are due. An empty result ends FFmpeg's input. */
    readPackets(maxLength) {
        while (!Atomics.load(this.control, ControlIndex.IS_STOPPED) && !this.isAtDiscontinuity) {
            const bytes = this.source.read(this.offset, maxLength)
            const dueLength = this.measureDuePackets(bytes)
            this.offset += dueLength
            if (dueLength > 0) return bytes.subarray(0, dueLength)

            const isPlayedOut = this.hasOutputStarted && this.playedMs >= this.deliveredMs - END_OF_INPUT_MARGIN_MS
            if (bytes.length < PACKET_SIZE && (!this.source.canGrow || isPlayedOut)) break
            Atomics.wait(this.control, ControlIndex.IS_STOPPED, 0, WAIT_INTERVAL_MS)
        }
        return new Uint8Array(0)
    }

    /** Returns true if the input ended at a discontinuity, and moves to the PAT that precedes it. */
    continueAfterDiscontinuity() {
        if (!this.isAtDiscontinuity) return false
        Object.assign(this, { offset: this.lastPatOffset, isAtDiscontinuity: false, hasOutputStarted: false })
        this.videoContinuity = new ContinuityChecker()
        return true
    }

    // libVLC flushes its decoder where video restarts. Without that, H.264 that has no IDR frames can freeze for seconds.
    detectDiscontinuity(bytes, packetOffset) {
        const pid = readPid(bytes, packetOffset + 1)
        if (pid === PAT_PID) this.lastPatOffset = this.offset + packetOffset
        const hasGap = pid === this.videoPid && this.videoContinuity.checkPacket(bytes, packetOffset).hasGap
        const isAtKeyframe = this.offset + packetOffset - this.lastPatOffset <= KEYFRAME_PREFIX_SIZE
        this.isAtDiscontinuity = hasGap && isAtKeyframe
        return this.isAtDiscontinuity
    }

    measureDuePackets(bytes) {
        const limitMs = this.playedMs + this.readAheadMs + (this.hasOutputStarted ? 0 : PROBE_READ_AHEAD_MS)
        let length = 0
        while (length + PACKET_SIZE <= bytes.length && this.deliveredMs <= limitMs) {
            if (this.detectDiscontinuity(bytes, length)) break
            const pcrMs = readPcrMs(bytes, length)
            // The video packets of the ring file still hold the broadcast's own PCRs.
            if (pcrMs !== null && readPid(bytes, length + 1) === this.firstPcr.pid)
                this.deliveredMs = pcrMs - this.firstPcr.timeMs
            length += PACKET_SIZE
        }
        return length
    }
}
