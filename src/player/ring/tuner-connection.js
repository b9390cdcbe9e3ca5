import { createChildAbortController } from '../../common/abort.js'
import { startInterval } from '../../common/clock.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../../common/device-error.js'
import { PlayerErrorCode } from '../session.js'

const WATCHDOG_INTERVAL_MS = 500
const DATA_TIMEOUT_MS = 8000
// Still-picture music channels send a keyframe only every several seconds.
const KEYFRAME_TIMEOUT_MS = 15_000
const MAX_UNSYNCHRONIZED_BYTES = 256 * 1024

async function copyChunks(stream, recorder, signal, onChunk) {
    const { reader } = recorder
    let unsynchronizedBytes = 0
    for (let chunk = await stream.readChunk(); chunk !== null && !signal.aborted; chunk = await stream.readChunk()) {
        recorder.push(chunk)
        onChunk()
        unsynchronizedBytes = reader.isSynchronized ? 0 : unsynchronizedBytes + chunk.length
        if (reader.isScrambled) return DeviceErrorCode.PROTECTED
        if (unsynchronizedBytes > MAX_UNSYNCHRONIZED_BYTES) break
    }
    return unsynchronizedBytes > 0 ? PlayerErrorCode.INVALID_STREAM : DeviceErrorCode.NO_SIGNAL
}

/**
 * Streams `channel` into `recorder` over one connection. A live stream has no normal end, so this resolves to the error
 * code that ended it, and the connection is closed by then.
 */
export async function runTunerConnection({ deviceClient, clock, recorder, channel, signal, onData, onKeyframe }) {
    const controller = createChildAbortController(signal)
    let watchdogErrorCode = null
    try {
        const stream = await deviceClient.openStream(channel, { signal: controller.signal })
        let lastDataAtMs = clock.getMonotonicMs()
        let lastKeyframeAtMs = lastDataAtMs
        let { keyframeCount } = recorder

        function checkTimeouts() {
            const nowMs = clock.getMonotonicMs()
            if (nowMs - lastDataAtMs < DATA_TIMEOUT_MS && nowMs - lastKeyframeAtMs < KEYFRAME_TIMEOUT_MS) return
            watchdogErrorCode = DeviceErrorCode.NO_SIGNAL
            controller.abort()
        }
        startInterval(clock, checkTimeouts, WATCHDOG_INTERVAL_MS, controller.signal)

        return await copyChunks(stream, recorder, controller.signal, () => {
            lastDataAtMs = clock.getMonotonicMs()
            onData(lastDataAtMs)
            if (recorder.keyframeCount === keyframeCount) return
            keyframeCount = recorder.keyframeCount
            lastKeyframeAtMs = lastDataAtMs
            onKeyframe()
        })
    } catch (error) {
        return watchdogErrorCode ?? getDeviceErrorCode(error)
    } finally {
        controller.abort()
    }
}
