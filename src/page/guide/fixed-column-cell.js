import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { colors } from '../../comp/theme.js'

/** Stays at the left edge while its row scrolls. It is part of the row, so a screen reader reads the row in order. */
export function FixedColumnCell({ width, scrollX, children }) {
    const positionStyle = useAnimatedStyle(() => ({ transform: [{ translateX: scrollX.get() }] }))
    return <Animated.View style={[styles.cell, { width }, positionStyle]}>{children}</Animated.View>
}

const styles = StyleSheet.create({
    cell: { zIndex: 1, backgroundColor: colors.background },
})
