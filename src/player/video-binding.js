import { ref } from 'valtio/vanilla'

export const VideoEngine = { VLC: 'vlc', HLS: 'hls' }
export const TRACK_OFF = -1

/** Connects a playback to the one mounted video view, through `session.video`. Events of an unmounted view are dropped. */
export class VideoBinding {
    constructor(session) {
        this.session = session
        this.mountCount = 0
        this.currentMount = null
        this.requestedTracks = { audio: null, subtitle: TRACK_OFF }
    }

    /** `listener` has any of the view's event props. A covered view is hidden, and starts muted. */
    mount({ engine, uri, options = [], isCovered, listener }) {
        const { audio } = this.requestedTracks
        // libVLC ignores a track change while it starts, but honors this option.
        const trackOptions = engine === VideoEngine.VLC && audio !== null ? [`--audio-track-id=${audio}`] : []
        const mount = {
            key: ++this.mountCount,
            engine,
            isCovered,
            isPaused: false,
            isMuted: isCovered,
            handle: null,
            engineTracks: null,
            hasPosition: false,
        }

        const createHandler = (eventName, updateMount) => (payload) => {
            if (this.currentMount !== mount) return
            updateMount?.(payload)
            listener[eventName]?.(payload)
            this.publish()
        }
        mount.fixedProps = {
            source: { uri, options: [...options, ...trackOptions] },
            ref: (handle) => {
                mount.handle = handle
            },
            onReady: createHandler('onReady'),
            onPosition: createHandler('onPosition', () => (mount.hasPosition = true)),
            onTracks: createHandler('onTracks', (engineTracks) => (mount.engineTracks = engineTracks)),
            onInterrupted: createHandler('onInterrupted'),
            onEnd: createHandler('onEnd'),
            onError: createHandler('onError'),
        }
        this.freeze()
        this.currentMount = mount
        this.publish()
    }

    /** Detaches the current view, but keeps its last picture on screen until the next view shows one. */
    freeze() {
        const { video } = this.session
        if (video === null) return
        const frozenVideo = ref({ ...video, props: { ...video.props, paused: true, muted: true } })
        if (!video.isCovered) this.session.frozenVideo ??= frozenVideo
        this.currentMount = null
        this.session.video = null
    }

    unmount() {
        this.currentMount = null
        Object.assign(this.session, { video: null, frozenVideo: null })
    }

    seek(fraction) {
        this.currentMount?.handle?.seek(fraction)
    }

    /** Sets any of `isPaused`, `isMuted` and `isCovered`. */
    update(changes) {
        if (this.currentMount) Object.assign(this.currentMount, changes)
        this.publish()
    }

    setTracks(requestedTracks) {
        this.requestedTracks = requestedTracks
        this.publish()
    }

    /** The native view needs all three ids, and can crash on one that it has not listed. */
    resolveTracks({ engineTracks, hasPosition }) {
        if (engineTracks === null || !hasPosition) return undefined
        const isListed = (kind) => engineTracks[kind].some((track) => track.id === this.requestedTracks[kind])
        if (this.requestedTracks.audio !== null && !isListed('audio')) return undefined
        return {
            audio: this.requestedTracks.audio ?? engineTracks.audio[0]?.id ?? TRACK_OFF,
            video: engineTracks.video[0]?.id ?? TRACK_OFF,
            subtitle: isListed('subtitle') ? this.requestedTracks.subtitle : TRACK_OFF,
        }
    }

    publish() {
        const mount = this.currentMount
        if (mount === null) return
        const { key, engine, isCovered } = mount
        if (!isCovered && (mount.hasPosition || mount.isPaused)) this.session.frozenVideo = null
        const variableProps = { paused: mount.isPaused, muted: mount.isMuted, tracks: this.resolveTracks(mount) }
        const propsJson = JSON.stringify([variableProps, isCovered])
        if (propsJson === mount.publishedPropsJson) return
        mount.publishedPropsJson = propsJson
        this.session.video = ref({ key, engine, isCovered, props: { ...mount.fixedProps, ...variableProps } })
    }
}
