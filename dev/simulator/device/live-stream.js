import { PACKET_SIZE } from '../../../src/broadcast/packet.js'
import { startInterval } from '../../../src/common/clock.js'
import { createRange } from '../../../src/common/collection.js'
import { FRAME_MS } from '../media/clip-catalog.js'
import { createSeededRandom } from '../seeded-random.js'

const SEND_INTERVAL_MS = 16

function dropPackets(bytes, lossRate, getRandom) {
    const packets = createRange(bytes.length / PACKET_SIZE).map((index) =>
        bytes.subarray(index * PACKET_SIZE, (index + 1) * PACKET_SIZE),
    )
    return Buffer.concat(packets.filter(() => getRandom() >= lossRate))
}

/** Writes `source` to `response` in real time, with no opening burst. `faults` is read again on every send. */
export function sendLiveStream(response, source, { faults, durationMs, clock, signal }) {
    const getRandom = createSeededRandom(1)
    const startedAtMs = clock.getMonotonicMs()
    const queuedChunks = []
    let intervalCount = 0
    let nextSendAtMs = 0

    function sendDueIntervals() {
        if (response.writableEnded) return
        const elapsedMs = clock.getMonotonicMs() - startedAtMs
        for (; intervalCount * FRAME_MS <= elapsedMs; intervalCount++) {
            const bytes = source.readInterval()
            if (faults.isSignalLost) continue
            queuedChunks.push(faults.packetLossRate > 0 ? dropPackets(bytes, faults.packetLossRate, getRandom) : bytes)
        }
        if (elapsedMs >= durationMs) {
            response.end()
        } else if (!faults.isStalled && elapsedMs >= nextSendAtMs) {
            for (const chunk of queuedChunks.splice(0)) response.write(chunk)
            nextSendAtMs = elapsedMs + getRandom() * faults.jitterMs
        }
    }

    startInterval(clock, sendDueIntervals, SEND_INTERVAL_MS, signal)
}
