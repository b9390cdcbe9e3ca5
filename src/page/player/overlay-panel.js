import { useEffect, useState } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useServices } from '../../comp/services.js'
import { colors, spacing } from '../../comp/theme.js'

const FADE_DURATION_MS = 200

/** A fading strip at the 'top' or 'bottom' `edge`. Once it has faded its children are unmounted, so they stop rendering. */
export function OverlayPanel({ edge, isVisible, onHeightChange, onInteraction, children }) {
    const { clock } = useServices()
    const insets = useSafeAreaInsets()
    const [isMounted, setIsMounted] = useState(isVisible)
    if (isVisible && !isMounted) setIsMounted(true)

    const opacity = useSharedValue(1)
    const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))
    useEffect(() => {
        opacity.set(isVisible ? 1 : withTiming(0, { duration: FADE_DURATION_MS }))
        return isVisible ? undefined : clock.startTimeout(() => setIsMounted(false), FADE_DURATION_MS)
    }, [clock, opacity, isVisible])

    const edgeStyle = {
        [edge]: 0,
        paddingTop: spacing.small + (edge === 'top' ? insets.top : 0),
        paddingBottom: spacing.small + (edge === 'bottom' ? insets.bottom : 0),
        paddingLeft: spacing.small + insets.left,
        paddingRight: spacing.small + insets.right,
    }
    // Observes every touch on a control without taking it.
    function handleTouchCapture() {
        onInteraction()
        return false
    }

    return (
        <Animated.View
            style={[styles.panel, edgeStyle, fadeStyle]}
            onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
            onStartShouldSetResponderCapture={handleTouchCapture}
        >
            {isMounted && children}
        </Animated.View>
    )
}

const styles = StyleSheet.create({
    panel: { position: 'absolute', left: 0, right: 0, backgroundColor: colors.scrim, pointerEvents: 'box-none' },
})
