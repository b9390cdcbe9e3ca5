import { StyleSheet } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { Icon } from '../../comp/icon.js'
import { colors, MAX_CONTROL_FONT_SCALE, spacing } from '../../comp/theme.js'
import { Touchable } from '../../comp/touchable.js'

export function ToolbarButton({ label, text = label, icon, color = 'text', ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.button} {...touchableProps}>
            <Icon name={icon} color={colors[color]} />
            <AppText variant="small" color={color} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE} style={styles.text}>
                {text}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: { flex: 1, maxWidth: 96, alignItems: 'center', gap: 2, paddingVertical: spacing.small },
    text: { textAlign: 'center' },
})
