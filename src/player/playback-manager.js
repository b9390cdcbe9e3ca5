import { ref, subscribe } from 'valtio/vanilla'
import { MINUTE_MS } from '../common/number.js'
import { findChannel, findDevice } from '../household/household-state.js'
import { RingPlayback } from './ring/ring-playback.js'
import { createInitialSessionFields } from './session.js'
import { TrackSelector } from './track/track-selector.js'
import { UrlPlayback } from './url/url-playback.js'
import { VideoBinding } from './video-binding.js'

/** Opens and closes the one playback, under one AbortController, and tells it about the network and the app's state. */
export class PlaybackManager {
    /** `dependencies` are `session`, `household`, `deviceClient`, `files`, `vlcProfile` and `clock`. */
    constructor(dependencies) {
        const { session, household, files } = dependencies
        Object.assign(this, { dependencies, session, household })
        this.videoBinding = new VideoBinding(session)
        this.playback = null
        this.trackSelector = null
        this.deviceId = null
        this.controller = null
        this.environment = this.readEnvironment()
        // Playbacks share one file name, so each runs only after the previous one has deleted its file. This first step
        // deletes what a killed process left; if it fails, the next tune tries again and reports the error.
        this.runPromise = Promise.resolve()
            .then(() => files.removeAllFiles())
            .catch(() => {})

        // Synchronous, because timers and promises stop once the app is in the background.
        subscribe(household.state, () => this.handleHouseholdChange(), true)
    }

    openChannel(channelId) {
        const { state } = this.household
        const capMs = state.settings.bufferCapMin * MINUTE_MS
        this.open(
            findChannel(state, channelId).deviceId,
            { channelId },
            (context) => new RingPlayback({ ...context, channelId, capMs }),
        )
    }

    openRecording(recording) {
        this.open(recording.deviceId, { recording: ref(recording) }, (context) => new UrlPlayback({ ...context, recording }))
    }

    /** Frees the tuner synchronously. `runPromise` resolves when the ring file is deleted. */
    close() {
        this.controller?.abort()
        Object.assign(this, { playback: null, trackSelector: null, deviceId: null, controller: null })
        this.videoBinding.unmount()
        Object.assign(this.session, createInitialSessionFields())
    }

    open(deviceId, sessionFields, createPlayback) {
        this.close()
        const { session, videoBinding } = this
        Object.assign(session, sessionFields, { captionsOn: this.household.state.settings.captionsOn })
        const controller = new AbortController()
        const trackSelector = new TrackSelector({ session, videoBinding })
        const playback = createPlayback({ ...this.dependencies, videoBinding, trackSelector, signal: controller.signal })
        Object.assign(this, { playback, trackSelector, deviceId, controller })

        playback.setEnvironment(this.environment)
        this.runPromise = this.runPromise.then(() => playback.run())
    }

    readEnvironment() {
        const { network, appState } = this.household.state
        return { isOnLan: network.isOnLan, isInForeground: appState !== 'background' }
    }

    handleHouseholdChange() {
        if (this.playback && !findDevice(this.household.state, this.deviceId)) this.close()

        // On iOS libVLC does not report an incoming call; the app becoming inactive is the only sign of it.
        if (this.household.state.appState !== 'active' && !this.session.isPaused) this.playback?.setPaused(true)

        const previous = this.environment
        const environment = this.readEnvironment()
        if (environment.isOnLan === previous.isOnLan && environment.isInForeground === previous.isInForeground) return
        this.environment = environment
        this.playback?.setEnvironment(environment)
    }
}
