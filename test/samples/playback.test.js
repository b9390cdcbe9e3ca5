import assert from 'node:assert/strict'
import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { startEnginePlayer } from '../engine/support/engine-fixture.js'
import { assertAtLeast } from '../support/assertions.js'
import { getChannelId } from '../support/home-fixture.js'
import { waitUntil } from '../support/wait-until.js'
import { readCapture } from './sample-files.js'

const MEASURED_MS = 6000
// Where a capture loops, video that was sent ahead of the end of its audio has no sound.
const MIN_AUDIO_COVERAGE_BY_CAPTURE = {
    'atsc-720p-mpeg2-ac3-surround-xds.ts': 0.75,
    'atsc-480i-mpeg2-ac3-captions.ts': 0.75,
    'dvb-gulli-1080i-h264-no-idr.ts': 0.6,
    'hevc-aac.ts': 0.75,
    'h264-aac-pts-wraparound.ts': 0.75,
}

async function tuneCapture(context, fileName, options) {
    const player = await startEnginePlayer(context, options)
    player.tuner.stations = [{ number: '2.1', captureBytes: readCapture(fileName) }]
    player.controls.tune(getChannelId(player.household, '2.1'))
    return player
}

async function measureOutput({ output }) {
    const startMs = performance.now()
    const startDisplayCount = output.displayCount
    await delay(MEASURED_MS)
    return {
        audioCoverage: output.getAudioCoverageSince(startMs),
        frameRate: (1000 * (output.displayCount - startDisplayCount)) / MEASURED_MS,
    }
}

for (const [fileName, minAudioCoverage] of Object.entries(MIN_AUDIO_COVERAGE_BY_CAPTURE)) {
    for (const fileCachingMs of [300, 1500]) {
        test(`${fileName} plays on libVLC with picture and sound after a skip, at ${fileCachingMs} ms caching`, async (context) => {
            const player = await tuneCapture(context, fileName, { fileCachingMs })
            await waitUntil(() => player.session.playheadMs > 9000, 30_000)
            player.controls.skipBack()
            const { audioCoverage, frameRate } = await measureOutput(player)
            assertAtLeast(frameRate, 18)
            assertAtLeast(audioCoverage, minAudioCoverage)
        })
    }
}

for (const fileCachingMs of [300, 1500]) {
    test(`an off-air capture, whose audio is only just ahead of its clock, has sound at ${fileCachingMs} ms caching`, async (context) => {
        const { output } = await tuneCapture(context, 'dvb-france2-1080i-h264-multi-audio.ts', { fileCachingMs })
        const [{ atMs }] = await waitUntil(() => output.audioBlocks.length > 0 && output.audioBlocks)
        // The capture has 1.7 s of audio after its first keyframe.
        await delay(atMs + 1400 - performance.now())
        assertAtLeast(output.getAudioCoverageSince(atMs), 0.85)
    })
}

test('a capture with only audio plays as radio', async (context) => {
    const player = await tuneCapture(context, 'audio-only-ac3-surround.ts')
    await waitUntil(() => player.session.state === 'playing')
    assertAtLeast((await measureOutput(player)).audioCoverage, 0.85)
    assert.equal(player.session.hasVideo, false)
})

test('the main French track is the default, and the narrated one is offered as audio description', async (context) => {
    const { session } = await tuneCapture(context, 'dvb-france2-1080i-h264-multi-audio.ts')
    await waitUntil(() => session.state === 'playing')
    assert.equal(session.audioTrack, 130)
    assert.deepEqual(
        session.audioTracks.map((track) => track.label),
        ['French stereo', 'Audio description', 'Original language stereo'],
    )
})

test('a scrambled capture is reported as protected', async (context) => {
    const { session } = await tuneCapture(context, 'dvb-multiplex-mostly-scrambled.ts')
    assert.equal(await waitUntil(() => session.errorCode), 'protected')
})
