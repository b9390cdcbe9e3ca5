import { StyleSheet, View } from 'react-native'
import { AppText } from './app-text.js'
import { Icon } from './icon.js'
import { colors, CORNER_RADIUS, MIN_TOUCH_SIZE, spacing } from './theme.js'
import { Touchable } from './touchable.js'

export function Banner({ icon = 'warning', text, onRetry }) {
    return (
        <View style={[styles.banner, !onRetry && styles.untouchable]}>
            <Icon name={icon} color={colors.accent} size={20} />
            <AppText variant="detail" style={styles.text}>
                {text}
            </AppText>
            {onRetry && (
                <Touchable aria-label="Retry" style={styles.retry} onPress={onRetry}>
                    <AppText variant="label" color="accent">
                        Retry
                    </AppText>
                </Touchable>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    banner: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.small,
        maxWidth: '100%',
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.medium,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.panel,
    },
    untouchable: { pointerEvents: 'none' },
    text: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.small },
    retry: { alignItems: 'center', justifyContent: 'center' },
})
