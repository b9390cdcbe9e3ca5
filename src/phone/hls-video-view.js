import { useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'

// The player also stops briefly for a seek or to buffer, and at the end, without having been interrupted.
const INTERRUPTION_DELAY_MS = 700

function setPlayerProperties(player, properties) {
    Object.assign(player, properties)
}

function configurePlayer(player) {
    setPlayerProperties(player, { allowsExternalPlayback: false, timeUpdateEventInterval: 0.25 })
}

/** A track's id is its index. */
function convertTracks(tracks) {
    return tracks.map(({ language, label }, index) => ({ id: index, language, name: label }))
}

/** The video view contract (docs/architecture.md) on the platform's own player. */
export function HlsVideoView({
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
    const player = useVideoPlayer({ uri: source.uri, contentType: 'hls' }, configurePlayer)
    const isReadyRef = useRef(false)
    const interruptionTimeoutRef = useRef(null)

    useImperativeHandle(
        ref,
        () => ({ seek: (fraction) => setPlayerProperties(player, { currentTime: fraction * player.duration }) }),
        [player],
    )

    useEffect(() => {
        if (paused) player.pause()
        else player.play()
        return () => clearTimeout(interruptionTimeoutRef.current)
    }, [player, paused])

    useEffect(() => setPlayerProperties(player, { muted }), [player, muted])

    const { audio: audioIndex, subtitle: subtitleIndex } = tracks ?? {}
    useEffect(() => {
        const audioTrack = player.availableAudioTracks[audioIndex]
        if (audioTrack) setPlayerProperties(player, { audioTrack })
        setPlayerProperties(player, { subtitleTrack: player.availableSubtitleTracks[subtitleIndex] ?? null })
    }, [player, audioIndex, subtitleIndex])

    function reportTracks() {
        onTracks({
            audio: convertTracks(player.availableAudioTracks),
            video: [],
            subtitle: convertTracks(player.availableSubtitleTracks),
        })
    }

    useEventListener(player, 'statusChange', ({ status }) => {
        if (status === 'error') onError()
        if (status !== 'readyToPlay' || isReadyRef.current) return
        isReadyRef.current = true
        reportTracks()
        onReady()
    })
    useEventListener(player, 'playingChange', ({ isPlaying }) => {
        clearTimeout(interruptionTimeoutRef.current)
        if (isPlaying || paused) return
        interruptionTimeoutRef.current = setTimeout(() => {
            if (player.status === 'readyToPlay') onInterrupted()
        }, INTERRUPTION_DELAY_MS)
    })
    useEventListener(player, 'timeUpdate', ({ currentTime }) => {
        if (player.playing && player.duration > 0)
            onPosition({ fraction: currentTime / player.duration, timeMs: currentTime * 1000 })
    })
    useEventListener(player, 'availableAudioTracksChange', reportTracks)
    useEventListener(player, 'availableSubtitleTracksChange', reportTracks)
    useEventListener(player, 'playToEnd', () => onEnd())

    return (
        <VideoView
            player={player}
            style={StyleSheet.absoluteFill}
            contentFit="contain"
            nativeControls={false}
            allowsPictureInPicture={false}
            allowsVideoFrameAnalysis={false}
            fullscreenOptions={{ enable: false }}
        />
    )
}
