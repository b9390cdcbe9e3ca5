import { useEffect } from 'react'
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { AppText } from './app-text.js'
import { IconButton } from './icon-button.js'
import { useModalFocus } from './screen-reader-hooks.js'
import { colors, CORNER_RADIUS, spacing } from './theme.js'

const SLIDE_DISTANCE = 240
const SLIDE_TIMING = { duration: 180 }
const DISMISS_DISTANCE = 60

/** A panel that slides up over the video while it is mounted. Sideways it takes one side, so the picture stays visible. */
export function Sheet({ title, openerRef, onClose, children }) {
    const insets = useSafeAreaInsets()
    const { width, height } = useWindowDimensions()
    const titleRef = useModalFocus(openerRef)
    // Reanimated skips timing animations when the system's reduced-motion setting is on.
    const offsetY = useSharedValue(SLIDE_DISTANCE)
    const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }))
    useEffect(() => offsetY.set(withTiming(0, SLIDE_TIMING)), [offsetY])

    const dragGesture = Gesture.Pan()
        .runOnJS(true)
        .activeOffsetY(10)
        .onUpdate(({ translationY }) => offsetY.set(Math.max(0, translationY)))
        .onEnd(({ translationY }) =>
            translationY > DISMISS_DISTANCE ? onClose() : offsetY.set(withTiming(0, SLIDE_TIMING)),
        )
    const layoutStyle =
        width > height ? [styles.sidePanel, { marginRight: insets.right + spacing.small }] : styles.bottomPanel

    return (
        <View
            collapsable={false}
            role="dialog"
            aria-modal
            aria-label={title}
            style={styles.container}
            onAccessibilityEscape={onClose}
        >
            <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
            <Animated.View style={[styles.panel, layoutStyle, { paddingBottom: insets.bottom }, slideStyle]}>
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} style={styles.header}>
                        <AppText ref={titleRef} variant="heading" role="heading" style={styles.title}>
                            {title}
                        </AppText>
                        <IconButton label={`Close ${title}`} icon="close" onPress={onClose} />
                    </View>
                </GestureDetector>
                {children}
            </Animated.View>
        </View>
    )
}

const styles = StyleSheet.create({
    container: { position: 'absolute', inset: 0, justifyContent: 'flex-end', overflow: 'hidden' },
    panel: {
        paddingHorizontal: spacing.medium,
        borderTopWidth: 1,
        borderColor: colors.outline,
        borderTopLeftRadius: CORNER_RADIUS,
        borderTopRightRadius: CORNER_RADIUS,
        backgroundColor: colors.background,
    },
    bottomPanel: { maxHeight: '50%' },
    sidePanel: { alignSelf: 'flex-end', width: 380, maxWidth: '70%', maxHeight: '90%' },
    header: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.tiny },
    title: { flex: 1, paddingLeft: spacing.tiny },
})
