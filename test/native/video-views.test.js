import { act, render, screen } from '@testing-library/react-native'
import { useVideoPlayer } from 'expo-video'
import { createRef } from 'react'
import { HlsVideoView } from '../../src/phone/hls-video-view.js'
import { VlcVideoView } from '../../src/phone/vlc-video-view.js'
import { MockVlcView } from './support/mock-vlc-view.js'

jest.useFakeTimers()

function renderView(VideoView) {
    const handlers = Object.fromEntries(
        ['onReady', 'onPosition', 'onTracks', 'onInterrupted'].map((name) => [name, jest.fn()]),
    )
    const props = {
        ...handlers,
        ref: createRef(),
        source: { uri: 'file:///video', options: ['--quiet'] },
        paused: false,
        muted: false,
    }
    render(<VideoView {...props} />)
    jest.advanceTimersByTime(1)
    return { ...props, updateProps: (changes) => screen.rerender(<VideoView {...props} {...changes} />) }
}

describe('the libVLC view', () => {
    test('is ready once, although the wrapper says so twice', () => {
        expect(renderView(VlcVideoView).onReady).toHaveBeenCalledTimes(1)
    })

    test('reports a pause that it did not ask for', () => {
        const { onInterrupted } = renderView(VlcVideoView)
        screen.UNSAFE_getByType(MockVlcView).props.onPaused()
        expect(onInterrupted).toHaveBeenCalledTimes(1)
    })

    test.each([
        ['after', 100],
        ['together with', 0],
    ])('stays paused when the app pauses %s the wrapper', (_order, delayMs) => {
        const { updateProps } = renderView(VlcVideoView)
        const nativeView = screen.UNSAFE_getByType(MockVlcView).instance
        nativeView.pause()
        jest.advanceTimersByTime(delayMs)
        updateProps({ paused: true })
        jest.advanceTimersByTime(2000)
        expect(nativeView.isPlaying).toBe(false)
    })

    test('does not report its own pause, even when that arrives after a resume', () => {
        const { onInterrupted, updateProps } = renderView(VlcVideoView)
        updateProps({ paused: true })
        updateProps({ paused: false })
        jest.advanceTimersByTime(100)
        expect(onInterrupted).not.toHaveBeenCalled()
    })
})

describe('the HLS view', () => {
    function renderHlsView() {
        const listeners = {}
        const player = {
            duration: 200,
            status: 'readyToPlay',
            availableAudioTracks: [],
            availableSubtitleTracks: [{ language: 'en' }],
            play() {},
            pause() {},
            addListener(eventName, listener) {
                listeners[eventName] = listener
                return { remove() {} }
            },
        }
        useVideoPlayer.mockImplementation((_source, configurePlayer) => {
            configurePlayer(player)
            return player
        })
        return { ...renderView(HlsVideoView), player, listeners }
    }

    test('offers no controls, picture-in-picture or external playback', () => {
        expect(renderHlsView().player.allowsExternalPlayback).toBe(false)
        expect(screen.root.props).toMatchObject({ nativeControls: false, allowsPictureInPicture: false })
    })

    test('seeks by a fraction of the duration', () => {
        const { ref, player } = renderHlsView()
        ref.current.seek(0.25)
        expect(player.currentTime).toBe(50)
    })

    test('selects a subtitle track by its index', () => {
        const { player, updateProps } = renderHlsView()
        updateProps({ tracks: { audio: -1, video: -1, subtitle: 0 } })
        expect(player.subtitleTrack).toEqual({ language: 'en' })
    })

    test('reports a lasting pause that it did not ask for', () => {
        const { listeners, onInterrupted } = renderHlsView()
        act(() => listeners.playingChange({ isPlaying: false }))
        jest.advanceTimersByTime(1000)
        expect(onInterrupted).toHaveBeenCalledTimes(1)
    })
})
