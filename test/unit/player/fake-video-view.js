import { closeSync, existsSync, fstatSync, openSync, readSync } from 'node:fs'
import { fileURLToPath } from 'node:url'
import { readPcrMs } from '../../../dev/worker/paced-input.js'
import { PACKET_SIZE } from '../../../src/broadcast/packet.js'
import { startInterval } from '../../../src/common/clock.js'

const TICK_MS = 125
const READ_AHEAD_MS = 430
// The remuxer's offset between the buffer's timeline and the timestamps in the file.
const FILE_TIME_OFFSET_MS = 10_000

/** Reads the ring file at the pace of its PCRs, as libVLC does, but on a fake clock and without decoding. */
export class FakeVideoView {
    constructor(props, { clock, faults }) {
        Object.assign(this, { props, faults, tickCount: 0, seekCount: 0, offset: 0, readMs: null, pictureMs: null })
        const filePath = fileURLToPath(props.source.uri)
        this.descriptor = existsSync(filePath) ? openSync(filePath, 'r') : null
        this.readBuffer = Buffer.alloc(256 * PACKET_SIZE)
        this.controller = new AbortController()
        startInterval(clock, () => this.advance(), TICK_MS, this.controller.signal)
    }

    seek(fraction) {
        this.seekCount++
        this.offset = Math.ceil((fraction * fstatSync(this.descriptor).size) / PACKET_SIZE) * PACKET_SIZE
        this.readFirstPicture()
    }

    update(props) {
        this.props = props
    }

    close() {
        this.controller.abort()
        if (this.descriptor !== null) closeSync(this.descriptor)
    }

    readFirstPicture() {
        this.readMs = null
        this.readUntil(-Infinity)
        this.pictureMs = this.readMs
    }

    advance() {
        const { props } = this
        if (this.faults.isFailing || this.descriptor === null) return props.onError()
        if (this.faults.isUnresponsive) return
        if (this.tickCount++ === 0) {
            this.readFirstPicture()
            return props.onReady()
        }
        if (props.paused) return

        this.pictureMs = Math.min(this.pictureMs + TICK_MS, this.readMs)
        if (this.readUntil(this.pictureMs + READ_AHEAD_MS)) {
            if (this.tickCount % 2 === 0) props.onPosition({ fraction: this.offset / fstatSync(this.descriptor).size })
        } else if (this.pictureMs === this.readMs) {
            props.onEnd()
        }
    }

    /** Returns false at the end of the file. */
    readUntil(timeMs) {
        const needsMore = () => this.readMs === null || this.readMs < timeMs
        while (needsMore()) {
            const length = readSync(this.descriptor, this.readBuffer, { position: this.offset })
            if (length < PACKET_SIZE) return false
            for (let offset = 0; offset + PACKET_SIZE <= length && needsMore(); offset += PACKET_SIZE) {
                const pcrMs = readPcrMs(this.readBuffer, offset)
                if (pcrMs !== null) this.readMs = pcrMs - FILE_TIME_OFFSET_MS
                this.offset += PACKET_SIZE
            }
        }
        return true
    }
}
