import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { createActionProps } from '../../comp/screen-reader-hooks.js'
import { useControls, useServices, useSession } from '../../comp/services.js'
import { ControlLabel } from './player-text.js'
import { TwoFingerTapCounter } from './two-finger-tap-counter.js'
import { usePlaybackTitle } from './use-playback-title.js'

const MIN_SWIPE_DISTANCE = 30
const UNREACHABLE_DISTANCE = 10_000

/** The whole screen below the controls: taps and swipes, and the same intents as accessibility actions. */
export function GestureSurface({ onToggleOverlay, onOpenQuickGuide }) {
    const controls = useControls()
    const isLiveChannel = useSession().recording === null
    const { clock } = useServices()
    const [tapCounter] = useState(() => new TwoFingerTapCounter(clock))
    const title = usePlaybackTitle()

    function handleSwipe({ translationX, translationY }, isSuccessful) {
        if (!isSuccessful) return
        if (Math.abs(translationY) > Math.abs(translationX)) {
            if (translationY < 0 && isLiveChannel) onOpenQuickGuide()
        } else if (translationX < 0) {
            controls.skipBack()
        } else if (translationX > 0) {
            controls.skipAhead()
        }
    }

    const swipe = Gesture.Pan()
        .withTestId('swipe')
        .runOnJS(true)
        .maxPointers(1)
        .minDistance(MIN_SWIPE_DISTANCE)
        .onEnd(handleSwipe)
    const tap = Gesture.Tap().runOnJS(true).maxDistance(MIN_SWIPE_DISTANCE).onStart(onToggleOverlay)
    // A pan that never activates reports raw touches, and resets by itself when they end.
    const twoFingerDoubleTap = Gesture.Pan()
        .minDistance(UNREACHABLE_DISTANCE)
        .runOnJS(true)
        .onTouchesDown(({ numberOfTouches }) => tapCounter.handleTouchesDown(numberOfTouches))
        .onTouchesUp(() => tapCounter.handleTouchesUp() && controls.tunePreviousChannel())

    const actionProps = createActionProps({
        [ControlLabel.SKIP_BACK]: () => controls.skipBack(),
        [ControlLabel.SKIP_AHEAD]: () => controls.skipAhead(),
        ...(isLiveChannel && {
            [ControlLabel.PREVIOUS_CHANNEL]: () => controls.tunePreviousChannel(),
            [ControlLabel.GO_LIVE]: () => controls.goLive(),
        }),
    })

    return (
        <GestureDetector gesture={Gesture.Simultaneous(Gesture.Race(swipe, tap), twoFingerDoubleTap)}>
            <View
                accessible
                role="img"
                aria-label={`Video, ${title}`}
                collapsable={false}
                style={StyleSheet.absoluteFill}
                {...actionProps}
            />
        </GestureDetector>
    )
}
