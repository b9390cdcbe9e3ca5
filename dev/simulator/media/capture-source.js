import { StreamReader } from '../../../src/broadcast/media/stream-reader.js'
import { PACKET_SIZE } from '../../../src/broadcast/packet.js'
import { FRAME_TICKS } from './clip-catalog.js'

const CHUNK_SIZE = 7 * PACKET_SIZE
// About 60 Mb/s. Limits the rate of a capture that has no readable timestamps.
const MAX_CHUNKS_PER_INTERVAL = 190

/** Loops the bytes of a capture unchanged, paced by their timestamps. */
export class CaptureSource {
    constructor(captureBytes) {
        this.captureBytes = captureBytes
        this.offset = 0
        this.clockTicks = 0
        this.sentTicks = 0
        this.reader = new StreamReader({
            onFrame: ({ track, dts }) => {
                if (track.kind !== 'subtitle') this.sentTicks = Math.max(this.sentTicks, dts)
            },
        })
    }

    readInterval() {
        this.clockTicks += FRAME_TICKS
        const chunks = []
        while (this.sentTicks < this.clockTicks && chunks.length < MAX_CHUNKS_PER_INTERVAL) {
            const chunk = this.captureBytes.subarray(this.offset, this.offset + CHUNK_SIZE)
            this.offset = (this.offset + chunk.length) % this.captureBytes.length
            this.reader.push(chunk)
            chunks.push(chunk)
        }
        return Buffer.concat(chunks)
    }
}
