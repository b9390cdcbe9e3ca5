import { proxy, ref } from 'valtio/vanilla'

export const STALL_THRESHOLD_MS = 3000

/** Failures of the player itself. `session.errorCode` holds one of these or a DeviceErrorCode. */
export const PlayerErrorCode = {
    OFF_NETWORK: 'off-network',
    INVALID_STREAM: 'invalid-stream',
    STORAGE_FAILURE: 'storage-failure',
    ENGINE_FAILURE: 'engine-failure',
}

export const NoticeCode = {
    AT_LIVE_EDGE: 'at-live-edge',
    PLAYHEAD_EVICTED: 'playhead-evicted',
    GAP_CROSSED: 'gap-crossed',
    STORAGE_LOW: 'storage-low',
    PROTECTED_CHANNEL: 'protected-channel',
}

export function createInitialSessionFields() {
    return {
        channelId: null,
        recording: null,
        hasStarted: false,
        hasEnded: false,
        isPaused: false,
        isBuffering: false,
        isStalled: false,
        isLive: false,
        errorCode: null,

        bufferStartMs: 0,
        playheadMs: 0,
        liveEdgeMs: 0,
        bufferFileBytes: 0,
        gaps: ref([]),
        // `{ targetMs, offsetMs }` while a series of skips is open.
        activeSkip: null,

        hasVideo: true,
        audioTracks: ref([]),
        audioTrack: null,
        hasUnsupportedAudio: false,
        captionTracks: ref([]),
        captionTrack: null,
        captionRows: ref([]),

        // Each event is a new object, so that a page can react to it exactly once.
        notice: null,
        lastSeek: null,
        pendingConfirmation: null,
    }
}

/** Pages read snapshots of this; only src/player writes it. */
export function createSession() {
    // No spread in this literal: the phone's Babel preset would compile it to Object.assign, which flattens the getters.
    const session = proxy({
        captionsOn: false,
        // The video view to render: `{ key, engine, isCovered, props }`.
        video: null,
        // The previous view, paused and drawn on top while `video` starts.
        frozenVideo: null,

        /** A stream error leaves the state alone while buffered video can still play. */
        get state() {
            if (this.channelId === null && this.recording === null) return 'idle'
            if (this.errorCode !== null && (!this.hasStarted || this.isBuffering)) return 'error'
            if (this.isPaused) return 'paused'
            if (!this.hasStarted) return 'connecting'
            return this.isBuffering ? 'buffering' : 'playing'
        },

        get behindLiveMs() {
            return this.liveEdgeMs - this.playheadMs
        },

        /** How long ago the picture was broadcast, which includes the gaps after it. */
        get broadcastDelayMs() {
            const laterGaps = this.gaps.filter((gap) => gap.atMs > this.playheadMs)
            return laterGaps.reduce((delayMs, gap) => delayMs + gap.missedMs, this.behindLiveMs)
        },
    })
    return Object.assign(session, createInitialSessionFields())
}

export function showNotice(session, code, details = {}) {
    session.notice = ref({ code, ...details })
}

/** Replaces a list only if its content differs, so that an unchanged list causes no render. */
export function setListField(session, fieldName, items) {
    if (JSON.stringify(items) !== JSON.stringify(session[fieldName])) session[fieldName] = ref(items)
}
