import { StreamReader } from '../../broadcast/media/stream-reader.js'
import { createChildAbortController } from '../../common/abort.js'
import { DeviceErrorCode, getDeviceErrorCode } from '../../common/device-error.js'
import { PlayerErrorCode } from '../session.js'

const MAX_PROBE_BYTES = 2 * 1024 * 1024

function hasAllTrackDetails({ tracks }) {
    return tracks.length > 0 && tracks.every((track) => track.channelCount !== null)
}

async function readStreamTracks(stream) {
    const reader = new StreamReader({})
    for (let byteCount = 0; byteCount < MAX_PROBE_BYTES && !hasAllTrackDetails(reader) && !reader.isScrambled;) {
        const chunk = await stream.readChunk()
        if (chunk === null) break
        reader.push(chunk)
        byteCount += chunk.length
    }
    if (reader.isScrambled) return { errorCode: DeviceErrorCode.PROTECTED }
    return reader.tracks.length > 0 ? { streamTracks: reader.tracks } : { errorCode: PlayerErrorCode.INVALID_STREAM }
}

/**
 * Requests a recording before an engine does, because an engine follows redirects and cannot say why it failed.
 * Returns `{ errorCode }`, `{ streamTracks }` for a transport stream, or `{}` for HLS.
 */
export async function probeRecording(deviceClient, { streamUrl, hlsUrl }, signal) {
    const controller = createChildAbortController(signal)
    try {
        const stream = await deviceClient.openStream({ streamUrl: hlsUrl ?? streamUrl }, { signal: controller.signal })
        return hlsUrl ? {} : await readStreamTracks(stream)
    } catch (error) {
        return { errorCode: getDeviceErrorCode(error) }
    } finally {
        controller.abort()
    }
}
