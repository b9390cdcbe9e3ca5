import { ActivityIndicator, StyleSheet } from 'react-native'
import { AppText } from './app-text.js'
import { Icon } from './icon.js'
import { colors, spacing } from './theme.js'
import { Touchable } from './touchable.js'

const VARIANTS = {
    primary: { backgroundColor: colors.accent, pressedColor: colors.pressedAccent, textColor: 'textOnAccent' },
    secondary: { backgroundColor: colors.panel, pressedColor: colors.outline, textColor: 'text' },
    destructive: { backgroundColor: colors.panel, pressedColor: colors.outline, textColor: 'error' },
}

export function Button({ label, icon, iconColor, variant = 'primary', isBusy = false, style, ...touchableProps }) {
    const { backgroundColor, pressedColor, textColor } = VARIANTS[variant]
    return (
        <Touchable
            aria-label={label}
            aria-busy={isBusy}
            disabled={isBusy}
            pressedColor={pressedColor}
            style={[styles.button, { backgroundColor }, style]}
            {...touchableProps}
        >
            {isBusy && <ActivityIndicator aria-hidden color={colors[textColor]} />}
            {icon && !isBusy && <Icon name={icon} color={iconColor ?? colors[textColor]} size={20} />}
            <AppText variant="strong" color={textColor} style={styles.label}>
                {label}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.small,
        paddingHorizontal: spacing.large,
        paddingVertical: spacing.small,
    },
    label: { flexShrink: 1, textAlign: 'center' },
})
