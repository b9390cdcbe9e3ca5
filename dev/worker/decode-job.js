import { StreamReader } from '../../src/broadcast/media/stream-reader.js'
import { PACKET_SIZE } from '../../src/broadcast/packet.js'
import { openHlsSource, openTransportStreamSource } from './byte-sources.js'
import { OUTPUT_CHANNEL_COUNT, OUTPUT_FRAME_MS, OUTPUT_FRAME_RATE, OUTPUT_SAMPLE_RATE } from './decoder-protocol.js'
import { findFirstPcr, PacedInput } from './paced-input.js'
import { Y4mParser } from './y4m-parser.js'

const POSITION_INTERVAL_MS = 250
const RING_INPUT = { readAheadMs: 430, analyzeDurationMs: 300 }
// A recording is entered between keyframes, and its video is up to a second ahead of its audio.
const RECORDING_INPUT = { readAheadMs: 1500, analyzeDurationMs: 2500 }
const AUDIO_FILTERS = `aresample=${OUTPUT_SAMPLE_RATE}:async=1:first_pts=0`
// At most 540 lines, with square pixels.
const VIDEO_FILTERS =
    "scale=w='trunc(min(ih,540)*dar/2)*2':h='trunc(min(ih,540)/2)*2':flags=fast_bilinear,yadif=mode=2:deint=interlaced"

function readTracks(source, startOffset) {
    const reader = new StreamReader({})
    for (let offset = startOffset; reader.tracks.length === 0;) {
        const bytes = source.read(offset, 64 * PACKET_SIZE)
        if (bytes.length === 0) throw new Error(`found no PMT after offset ${startOffset}`)
        reader.push(bytes)
        offset += bytes.length
    }
    const listTracks = (kind) =>
        reader.tracks
            .filter((track) => track.kind === kind && track.codec !== 'ac4')
            .map(({ pid, language, isDescription }) => ({ id: pid, language, isDescription }))
    return { audio: listTracks('audio'), video: listTracks('video'), subtitle: [] }
}

async function openInput({ uri, fraction, control }) {
    if (uri.endsWith('.m3u8')) {
        const source = openHlsSource(uri, fraction)
        const input = new PacedInput({
            source,
            startOffset: 0,
            readAheadMs: RECORDING_INPUT.readAheadMs + source.skipMs,
            control,
        })
        const getTimeMs = () => fraction * source.durationMs + input.playedMs
        return {
            ...RECORDING_INPUT,
            input,
            skipMs: source.skipMs,
            getPosition: () => ({ fraction: getTimeMs() / source.durationMs, timeMs: getTimeMs() }),
        }
    }
    const source = await openTransportStreamSource(uri)
    const settings = source.canGrow ? RING_INPUT : RECORDING_INPUT
    const fileStartMs = findFirstPcr(source, 0).timeMs
    const startOffset = Math.floor((fraction * source.getSize()) / PACKET_SIZE) * PACKET_SIZE
    const input = new PacedInput({ source, startOffset, readAheadMs: settings.readAheadMs, control })
    const getPosition = () => ({
        fraction: input.offset / source.getSize(),
        timeMs: input.firstPcr.timeMs - fileStartMs + input.playedMs,
    })
    return { ...settings, input, skipMs: 0, getPosition }
}

/** Decodes `job.uri` from `job.fraction` on, and posts its tracks, pictures, audio and positions to the page. */
export async function runDecodeJob(ffmpegRunner, job) {
    const { input, analyzeDurationMs, skipMs, getPosition } = await openInput(job)
    let positionPlayedMs = 0

    function readInput(maxLength) {
        const bytes = input.readPackets(maxLength)
        if (input.playedMs > positionPlayedMs) {
            positionPlayedMs = input.playedMs + POSITION_INTERVAL_MS
            postMessage({ type: 'position', position: getPosition() })
        }
        return bytes
    }

    function postOutput(message, buffer) {
        input.hasOutputStarted = true
        postMessage(message, [buffer])
    }

    function createOutputArguments(tracks, createOutput) {
        const selectTrack = ({ id }) => ['-map', `0:i:${id}`, '-ss', `${Math.round(skipMs)}ms`, '-flush_packets', '1']
        const startMs = input.deliveredMs
        let pictureCount = 0
        const videoParser = new Y4mParser((frame) =>
            postOutput({ type: 'picture', frame, timeMs: startMs + pictureCount++ * OUTPUT_FRAME_MS }, frame.pixels.buffer),
        )
        const videoArguments = tracks.video.map((track) => [
            ...[
                ...selectTrack(track),
                '-vf',
                VIDEO_FILTERS,
                '-pix_fmt',
                'yuv420p',
                '-vsync',
                'cfr',
                '-r',
                OUTPUT_FRAME_RATE,
            ],
            ...['-f', 'yuv4mpegpipe', createOutput((bytes) => videoParser.push(bytes))],
        ])
        // Every audio track is decoded, so that the page can switch between them at once.
        const audioArguments = tracks.audio.map((track) => {
            let sampleCount = 0
            const outputPath = createOutput((bytes) => {
                const samples = new Float32Array(bytes.slice().buffer)
                const timeMs = startMs + (1000 * sampleCount) / OUTPUT_CHANNEL_COUNT / OUTPUT_SAMPLE_RATE
                sampleCount += samples.length
                postOutput({ type: 'audio', trackId: track.id, samples, timeMs }, samples.buffer)
            })
            return [...selectTrack(track), '-af', AUDIO_FILTERS, '-ac', `${OUTPUT_CHANNEL_COUNT}`, '-f', 'f32le', outputPath]
        })
        return [...videoArguments, ...audioArguments].flat()
    }

    try {
        const tracks = readTracks(input.source, input.offset)
        input.videoPid = tracks.video[0]?.id
        postMessage({ type: 'tracks', tracks })
        do {
            await ffmpegRunner.run(({ createInput, createOutput }) => [
                ...['-loglevel', 'error', '-max_error_rate', '1', '-skip_loop_filter', 'noref', '-fpsprobesize', '0'],
                ...[
                    '-analyzeduration',
                    String(analyzeDurationMs * 1000),
                    '-scan_all_pmts',
                    '0',
                    '-f',
                    'mpegts',
                    '-i',
                    createInput(readInput),
                ],
                ...createOutputArguments(tracks, createOutput),
            ])
        } while (input.continueAfterDiscontinuity())
    } finally {
        input.source.close()
    }
}
