import { ref } from 'valtio/vanilla'
import { MINUTE_MS } from '../common/number.js'
import { findChannel } from '../household/household-state.js'
import { NoticeCode, showNotice } from './session.js'
import { SkipAccumulator } from './skip-accumulator.js'

export const SKIP_BACK_MS = 7000
export const SKIP_AHEAD_MS = 30_000
const CONFIRMATION_THRESHOLD_MS = 5 * MINUTE_MS

/** The viewer's intents. Buttons, gestures and accessibility actions all call these. */
export class PlayerControls {
    constructor({ session, manager, household, haptics, clock }) {
        Object.assign(this, { session, manager, household, haptics })
        this.confirmedAction = null
        this.skipAccumulator = new SkipAccumulator({
            clock,
            onSeek: (timeMs) => manager.playback?.seekTo(timeMs),
            onSeriesEnd: () => this.finishSeek(),
        })
    }

    get canSeek() {
        return this.manager.playback !== null && this.session.hasStarted
    }

    /** Choosing the playing channel, or a protected one, keeps the buffer. */
    tune(channelId) {
        const { session, household, manager } = this
        const channel = findChannel(household.state, channelId)
        if (!channel) return
        if (channelId === session.channelId) {
            if (session.errorCode !== null) this.retry()
        } else if (channel.isDrm && manager.playback !== null) {
            showNotice(session, NoticeCode.PROTECTED_CHANNEL)
        } else {
            this.replacePlayback('tune', () => {
                if (!channel.isDrm) household.recordTunedChannel(channelId)
                manager.openChannel(channelId)
            })
        }
    }

    tunePreviousChannel() {
        if (this.session.recording === null) this.tune(this.household.state.settings.previousChannelId)
    }

    playRecording(recording) {
        this.replacePlayback('tune', () => this.manager.openRecording(recording))
    }

    /** Asks first if the viewer is far behind live. */
    requestClose() {
        this.replacePlayback('close', () => this.manager.close())
    }

    close() {
        this.skipAccumulator.cancelSeries()
        this.manager.close()
    }

    resolveConfirmation(isConfirmed) {
        const action = this.session.pendingConfirmation === null ? null : this.confirmedAction
        this.session.pendingConfirmation = null
        if (isConfirmed) action?.()
    }

    retry() {
        this.manager.playback?.retry()
    }

    togglePause() {
        const shouldPause = !this.session.isPaused
        // A deferred seek to the live edge would undo the pause.
        this.skipAccumulator.finishSeries()
        this.manager.playback?.setPaused(shouldPause)
    }

    skipBack() {
        this.skip(-SKIP_BACK_MS)
    }

    skipAhead() {
        if (!this.session.isLive) return this.skip(SKIP_AHEAD_MS)
        if (!this.canSeek) return
        this.haptics.playLightImpact()
        showNotice(this.session, NoticeCode.AT_LIVE_EDGE)
    }

    seekTo(timeMs) {
        if (!this.canSeek) return
        this.skipAccumulator.cancelSeries()
        this.manager.playback.seekTo(timeMs)
        this.finishSeek()
    }

    goLive() {
        if (this.session.recording === null) this.seekTo(Infinity)
    }

    toggleCaptions() {
        this.setCaptionsOn(!this.session.captionsOn)
    }

    selectCaptionTrack(trackId) {
        this.manager.trackSelector?.selectCaptionTrack(trackId)
        this.setCaptionsOn(true)
    }

    selectAudioTrack(trackId) {
        this.manager.trackSelector?.selectAudioTrack(trackId)
    }

    setCaptionsOn(captionsOn) {
        this.session.captionsOn = captionsOn
        this.household.updateSettings({ captionsOn })
        this.manager.trackSelector?.applySelection()
    }

    skip(offsetMs) {
        if (this.canSeek)
            this.session.activeSkip = ref(this.skipAccumulator.addSkip(offsetMs, this.manager.playback.getRange()))
    }

    finishSeek() {
        const { session } = this
        session.activeSkip = null
        if (!this.canSeek) return
        session.lastSeek = ref({ isLive: session.isLive, playheadMs: session.playheadMs, liveEdgeMs: session.liveEdgeMs })
    }

    /** `intent` is 'tune' or 'close'. */
    replacePlayback(intent, performAction) {
        const { session } = this
        this.confirmedAction = () => {
            this.skipAccumulator.cancelSeries()
            performAction()
        }
        const needsConfirmation = session.channelId !== null && session.behindLiveMs > CONFIRMATION_THRESHOLD_MS
        if (needsConfirmation) session.pendingConfirmation = ref({ intent, behindLiveMs: session.behindLiveMs })
        else this.confirmedAction()
    }
}
