import { Pressable, StyleSheet } from 'react-native'
import { colors, CORNER_RADIUS, DISABLED_OPACITY, MIN_TOUCH_SIZE } from './theme.js'

/** The base of everything that can be tapped: a minimum size, and a background that changes while pressed. */
export function Touchable({ role = 'button', pressedColor = colors.outline, disabled, style, ...pressableProps }) {
    const getStyle = ({ pressed }) => [
        styles.base,
        style,
        pressed && { backgroundColor: pressedColor },
        disabled && styles.disabled,
    ]
    return <Pressable role={role} disabled={disabled} style={getStyle} {...pressableProps} />
}

const styles = StyleSheet.create({
    base: { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE, borderRadius: CORNER_RADIUS, outlineColor: colors.focus },
    disabled: { opacity: DISABLED_OPACITY },
})
