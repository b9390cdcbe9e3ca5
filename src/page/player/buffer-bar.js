import { useState } from 'react'
import { View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { clamp } from '../../common/number.js'
import { useControls, useSession } from '../../comp/services.js'
import { BufferTrack, THUMB_RADIUS } from './buffer-track.js'
import { describePosition } from './player-text.js'

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }]

/** Shows `positionMs` within the buffer. `onDrag(timeMs)` follows a finger; lifting it seeks. */
export function BufferBar({ positionMs, onDragStart, onDrag, onDragEnd }) {
    const session = useSession()
    const controls = useControls()
    const [width, setWidth] = useState(0)
    const { bufferStartMs, liveEdgeMs } = session
    const lengthMs = liveEdgeMs - bufferStartMs

    const getTimeMs = (fraction) => bufferStartMs + fraction * lengthMs
    const getFractionAtTime = (timeMs) => (lengthMs > 0 ? clamp((timeMs - bufferStartMs) / lengthMs, 0, 1) : 1)
    const getFractionAtX = (x) => clamp((x - THUMB_RADIUS) / (width - 2 * THUMB_RADIUS), 0, 1)

    function seekToX({ x }, isSuccessful) {
        const fraction = getFractionAtX(x)
        if (isSuccessful) controls.seekTo(fraction === 1 ? Infinity : getTimeMs(fraction))
    }

    const drag = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX([-6, 6])
        .onStart(onDragStart)
        .onUpdate(({ x }) => onDrag(getTimeMs(getFractionAtX(x))))
        .onEnd(seekToX)
        .onFinalize(onDragEnd)
    const tap = Gesture.Tap().runOnJS(true).onEnd(seekToX)

    return (
        <GestureDetector gesture={Gesture.Race(drag, tap)}>
            <View
                accessible
                // iOS gives `role="slider"` no adjustable trait.
                accessibilityRole="adjustable"
                aria-label="Playback position"
                aria-valuemin={Math.round(bufferStartMs / 1000)}
                aria-valuemax={Math.round(liveEdgeMs / 1000)}
                aria-valuenow={Math.round(positionMs / 1000)}
                aria-valuetext={describePosition(
                    { isLive: session.isLive, playheadMs: positionMs, liveEdgeMs },
                    session.recording !== null,
                )}
                accessibilityActions={ADJUST_ACTIONS}
                collapsable={false}
                onAccessibilityAction={({ nativeEvent }) =>
                    nativeEvent.actionName === 'increment' ? controls.skipAhead() : controls.skipBack()
                }
                onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            >
                <BufferTrack
                    width={width}
                    playheadFraction={getFractionAtTime(positionMs)}
                    gapFractions={session.gaps.map((gap) => getFractionAtTime(gap.atMs))}
                />
            </View>
        </GestureDetector>
    )
}
