import { setListField } from '../session.js'
import { TRACK_OFF } from '../video-binding.js'
import { createTrackOptions, getAudioLabel, getCaptionLabel } from './track-labels.js'

const UNSUPPORTED_AUDIO_CODECS = ['ac4']

/** Converts a StreamReader's tracks for `TrackSelector.setTracks`. libVLC identifies a track by its PID. */
export function convertStreamTracks(streamTracks) {
    const listTracks = (kind) =>
        streamTracks.filter((track) => track.kind === kind).map((track) => ({ ...track, id: track.pid }))
    return { hasVideo: listTracks('video').length > 0, audio: listTracks('audio'), captions: listTracks('subtitle') }
}

/** A broadcaster can move a track to another PID, so a choice is also matched by language and purpose. */
function findChosenTrack(tracks, chosenTrack) {
    if (chosenTrack === null) return undefined
    const equivalentTracks = tracks.filter(
        ({ language, isDescription }) => language === chosenTrack.language && isDescription === chosenTrack.isDescription,
    )
    return equivalentTracks.find((track) => track.id === chosenTrack.id) ?? equivalentTracks[0]
}

/** Holds one playback's track choices, and applies them whenever the available tracks change. */
export class TrackSelector {
    constructor({ session, videoBinding }) {
        Object.assign(this, { session, videoBinding })
        this.chosenAudioTrack = null
        this.chosenCaptionTrack = null
        this.setTracks({ hasVideo: true, audio: [], captions: [] })
    }

    /** A caption track has a numeric id if the engine draws it, and a CEA-608 channel name if the app does. */
    setTracks(availableTracks) {
        this.availableTracks = availableTracks
        this.applySelection()
    }

    selectAudioTrack(trackId) {
        this.chosenAudioTrack = this.availableTracks.audio.find((track) => track.id === trackId) ?? null
        this.applySelection()
    }

    selectCaptionTrack(trackId) {
        this.chosenCaptionTrack = this.availableTracks.captions.find((track) => track.id === trackId) ?? null
        this.applySelection()
    }

    applySelection() {
        const { session } = this
        const { hasVideo, audio, captions } = this.availableTracks
        const playableAudio = audio.filter((track) => !UNSUPPORTED_AUDIO_CODECS.includes(track.codec))
        const mainAudioTrack = playableAudio.find((track) => !track.isDescription) ?? playableAudio[0]

        session.hasVideo = hasVideo
        session.hasUnsupportedAudio = audio.length > 0 && playableAudio.length === 0
        session.audioTrack = (findChosenTrack(playableAudio, this.chosenAudioTrack) ?? mainAudioTrack)?.id ?? null
        session.captionTrack = (findChosenTrack(captions, this.chosenCaptionTrack) ?? captions[0])?.id ?? null
        setListField(session, 'audioTracks', createTrackOptions(playableAudio, getAudioLabel))
        setListField(session, 'captionTracks', createTrackOptions(captions, getCaptionLabel))

        const isEngineDrawn = session.captionsOn && typeof session.captionTrack === 'number'
        this.videoBinding.setTracks({
            audio: session.audioTrack,
            subtitle: isEngineDrawn ? session.captionTrack : TRACK_OFF,
        })
    }
}
