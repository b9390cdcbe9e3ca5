import assert from 'node:assert/strict'
import { test } from 'node:test'
import { STATION_FORMATS } from '../../../dev/simulator/stations.js'
import { createSession } from '../../../src/player/session.js'
import { TrackSelector } from '../../../src/player/track/track-selector.js'
import { VideoBinding } from '../../../src/player/video-binding.js'
import { assertNear } from '../../support/assertions.js'
import { createFakeTimePlayer, startWatching } from './fake-time-player.js'

const getCaptionText = (session) => session.captionRows.map((row) => row.text).join('\n')
const getAudioLabel = (session) => session.audioTracks.find((track) => track.id === session.audioTrack).label

function setStationAudio(tuner, audio) {
    tuner.stations = [{ ...STATION_FORMATS.sport, number: '7.1', pmtVersion: 1, audio }]
}

test('audio tracks are named as a viewer would name them', async (context) => {
    const { session } = await startWatching(context, 1000)
    assert.deepEqual(
        session.audioTracks.map((track) => track.label),
        ['English 5.1', 'Spanish stereo', 'Audio description'],
    )
})

test('the audio description is not the default even when it is listed first', async (context) => {
    const { tuner, session, watchChannel } = await createFakeTimePlayer(context)
    setStationAudio(
        tuner,
        STATION_FORMATS.sport.audio.toReversed().filter((track) => track.language === 'eng'),
    )
    await watchChannel('7.1')
    assert.equal(getAudioLabel(session), 'English 5.1')
    assert.ok(session.video.props.source.options.includes(`--audio-track-id=${session.audioTrack}`))
})

test('an audio choice follows its track to a new PID, and back when rewinding across the change', async (context) => {
    const { tuner, session, controls, clock } = await startWatching(context)
    const originalPid = session.audioTracks[1].id
    controls.selectAudioTrack(originalPid)
    setStationAudio(
        tuner,
        STATION_FORMATS.sport.audio.map((track, index) => ({ ...track, pid: 300 + index })),
    )
    tuner.disconnectStreams()
    await clock.advance(10_000)
    assert.equal(session.audioTrack, 301)
    controls.seekTo(0)
    assert.equal(session.audioTrack, originalPid)
})

test('a channel with only AC-4 plays, and reports that its sound cannot', async (context) => {
    const { session, watchChannel } = await createFakeTimePlayer(context)
    await watchChannel('107.1')
    assert.deepEqual([session.hasUnsupportedAudio, session.audioTracks], [true, []])
})

test('radio has no video, and skips by its audio', async (context) => {
    const { session, controls, watchChannel } = await createFakeTimePlayer(context)
    await watchChannel('7.10', 10_000)
    controls.skipBack()
    assert.equal(session.hasVideo, false)
    assertNear(session.playheadMs, 3000, 400)
})

test('a stream with only caption padding offers no captions', async (context) => {
    const { session, watchChannel } = await createFakeTimePlayer(context)
    await watchChannel('2.3', 8000)
    assert.deepEqual(session.captionTracks, [])
})

test('captions appear at once when turned on while paused', async (context) => {
    const { session, controls, clock } = await startWatching(context)
    controls.togglePause()
    controls.toggleCaptions()
    await clock.advance(50)
    assert.equal(getCaptionText(session), 'Skies stay clear all evening.\nThe north bridge has reopened.')
})

test('captions follow a seek', async (context) => {
    const { session, controls } = await startWatching(context, 30_000)
    controls.toggleCaptions()
    controls.seekTo(14_000)
    assert.equal(getCaptionText(session), 'The north bridge has reopened.\n[ bell chiming ]')
})

test('the second caption language can be chosen', async (context) => {
    const { session, controls, clock } = await startWatching(context)
    controls.selectCaptionTrack('CC3')
    await clock.advance(50)
    assert.equal(getCaptionText(session), 'El cielo seguirá despejado.\nEl puente norte ya abrió.')
})

test('the captions switch is remembered for the next channel', async (context) => {
    const { session, controls, household, watchChannel } = await startWatching(context, 0)
    controls.toggleCaptions()
    await watchChannel('2.2')
    assert.deepEqual([session.captionsOn, household.state.settings.captionsOn], [true, true])
})

function mountWithSubtitles() {
    const session = createSession()
    session.captionsOn = true
    const videoBinding = new VideoBinding(session)
    new TrackSelector({ session, videoBinding }).setTracks({ hasVideo: true, audio: [{ id: 130 }], captions: [{ id: 140 }] })
    videoBinding.mount({ engine: 'vlc', uri: 'file:///buffer.ts', isCovered: false, listener: {} })
    session.video.props.onPosition({ fraction: 0.5 })
    return session
}

test('DVB subtitles are passed to the engine under the captions switch', () => {
    const session = mountWithSubtitles()
    session.video.props.onTracks({ audio: [{ id: 130 }], video: [{ id: 120 }], subtitle: [{ id: 140 }] })
    assert.deepEqual(session.video.props.tracks, { audio: 130, video: 120, subtitle: 140 })
})

test('no track id is passed to the engine before it has listed that id', () => {
    const session = mountWithSubtitles()
    session.video.props.onTracks({ audio: [], video: [{ id: 120 }], subtitle: [] })
    assert.equal(session.video.props.tracks, undefined)
})
