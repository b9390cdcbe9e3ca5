import { test } from 'node:test'
import { setTimeout as delay } from 'node:timers/promises'
import { AUDIO_CLIPS } from '../../dev/simulator/media/clip-catalog.js'
import { STATION_FORMATS } from '../../dev/simulator/stations.js'
import { assertAtLeast, assertNear } from '../support/assertions.js'
import { getChannelId } from '../support/home-fixture.js'
import { createStream } from '../support/streams.js'
import { waitUntil } from '../support/wait-until.js'
import { startEnginePlayer } from './support/engine-fixture.js'
import { assertPlaying } from './support/playback-assertions.js'

async function assertAudible({ output }, clipName) {
    const startMs = performance.now()
    await delay(1500)
    assertAtLeast(output.getAudioCoverageSince(startMs), 0.75)
    assertNear(output.getAudioFrequencySince(startMs), AUDIO_CLIPS[clipName].frequencyHz, 25)
}

/** Tunes a stream whose stereo audio becomes `laterStation`'s after 6 s, and waits until that has been played. */
async function playAcrossAudioChange(context, laterStation) {
    const player = await startEnginePlayer(context)
    const parts = [
        createStream({ durationMs: 6006 }),
        createStream({ station: laterStation, startFrameNumber: 180, durationMs: 30_000 }),
    ]
    player.tuner.stations = [{ number: '2.1', captureBytes: Buffer.concat(parts) }]
    await player.tuneAndWaitForPicture('2.1')
    await waitUntil(() => player.getPictureMs() > 7500, 20_000)
    return player
}

test('choosing a track changes the sound', async (context) => {
    const player = await startEnginePlayer(context)
    await player.tuneAndWaitForPicture('7.2')
    await assertAudible(player, 'surround')
    player.controls.selectAudioTrack(player.session.audioTracks[2].id)
    await delay(1500)
    await assertAudible(player, 'description')
})

test('the main track plays from the start when the description is listed first', async (context) => {
    const player = await startEnginePlayer(context)
    const [mainTrack, , descriptionTrack] = STATION_FORMATS.travel.audio
    player.tuner.stations = [{ ...STATION_FORMATS.travel, number: '7.2', audio: [descriptionTrack, mainTrack] }]
    await player.tuneAndWaitForPicture('7.2')
    await assertAudible(player, 'surround')
})

test('a change from stereo to 5.1 on one PID plays on in sync', async (context) => {
    const player = await playAcrossAudioChange(context, { audio: [{ clipName: 'surround', language: 'eng' }] })
    await assertAudible(player, 'surround')
    await assertPlaying(player)
})

test('audio that moves to another PID is followed, also when rewinding across the change', async (context) => {
    const player = await playAcrossAudioChange(context, {
        pmtVersion: 1,
        audio: [{ clipName: 'surround', language: 'eng', pid: 300 }],
    })
    await assertAudible(player, 'surround')
    player.controls.seekTo(1000)
    await delay(1000)
    await assertAudible(player, 'stereo')
})

test('radio plays, and plays on after a skip back', async (context) => {
    const player = await startEnginePlayer(context)
    player.controls.tune(getChannelId(player.household, '7.10'))
    await waitUntil(() => player.session.playheadMs > 9000, 20_000)
    player.controls.skipBack()
    await delay(500)
    await assertAudible(player, 'stereo')
    assertNear(player.session.playheadMs, 4000, 800)
})
