import { LibVlcPlayerView } from 'expo-libvlc-player'
import { useImperativeHandle, useLayoutEffect, useRef } from 'react'
import { Platform, StyleSheet } from 'react-native'
import { VlcPauseState } from './vlc-pause-state.js'

export const VLC_PROFILE = Platform.select({
    // Android's binding sets 1500 ms on every media, whatever the options say. `--spdif` tries surround passthrough.
    android: { fileCachingMs: 1500, options: ['--spdif'] },
    ios: { fileCachingMs: 300, options: [] },
})

// A view method rejects only if the native view is gone, and then its command no longer matters.
function ignoreUnmountedView() {}

/** Each of the wrapper's lists starts with a "Disable" entry, whose id is -1. */
function convertTracks({ audio, video, subtitle }) {
    const isRealTrack = (track) => track.id >= 0
    return { audio: audio.filter(isRealTrack), video: video.filter(isRealTrack), subtitle: subtitle.filter(isRealTrack) }
}

/** The video view contract (docs/architecture.md) on libVLC. */
export function VlcVideoView({
    ref,
    source,
    paused,
    muted,
    tracks,
    onReady,
    onPosition,
    onTracks,
    onInterrupted,
    onEnd,
    onError,
}) {
    const nativeViewRef = useRef(null)
    const pauseStateRef = useRef(null)
    const engineRef = useRef({ isReady: false, timeMs: 0 })

    useImperativeHandle(
        ref,
        () => ({ seek: (fraction) => nativeViewRef.current?.seek(fraction, 'position').catch(ignoreUnmountedView) }),
        [],
    )

    useLayoutEffect(() => {
        pauseStateRef.current ??= new VlcPauseState((shouldPause) => {
            const command = shouldPause ? nativeViewRef.current?.pause() : nativeViewRef.current?.play()
            command?.catch(ignoreUnmountedView)
        })
        pauseStateRef.current.requestState(paused)
    }, [paused])

    // The wrapper sends this twice for media of unknown length.
    function handleFirstPlay(mediaInfo) {
        onTracks(convertTracks(mediaInfo.tracks))
        if (engineRef.current.isReady) return
        engineRef.current.isReady = true
        onReady()
    }

    function handlePaused() {
        const isInterruption = pauseStateRef.current.reportState(true)
        if (isInterruption) onInterrupted()
    }

    return (
        <LibVlcPlayerView
            ref={nativeViewRef}
            style={StyleSheet.absoluteFill}
            source={source.uri}
            options={source.options}
            tracks={tracks}
            mute={muted}
            onFirstPlay={handleFirstPlay}
            onPlaying={() => pauseStateRef.current.reportState(false)}
            onPaused={handlePaused}
            onTimeChanged={({ time }) => (engineRef.current.timeMs = time)}
            onPositionChanged={({ position }) => onPosition({ fraction: position, timeMs: engineRef.current.timeMs })}
            onESAdded={(mediaTracks) => onTracks(convertTracks(mediaTracks))}
            onEndReached={() => onEnd()}
            onEncounteredError={() => onError()}
        />
    )
}
