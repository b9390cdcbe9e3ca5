import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from './app-text.js'
import { ButtonRow } from './button-row.js'
import { Icon } from './icon.js'
import { colors, spacing } from './theme.js'

const MIN_HEIGHT_WITH_ICON = 450

/** `children` are the buttons that say what to do next. */
export function EmptyState({ icon, title, message, children }) {
    const { height } = useWindowDimensions()
    return (
        <View style={styles.container}>
            {height >= MIN_HEIGHT_WITH_ICON && <Icon name={icon} color={colors.accent} size={56} strokeWidth={1.5} />}
            <AppText variant="heading" style={styles.text}>
                {title}
            </AppText>
            {message && (
                <AppText color="secondaryText" style={styles.text}>
                    {message}
                </AppText>
            )}
            {children && <ButtonRow style={styles.buttons}>{children}</ButtonRow>}
        </View>
    )
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.small, padding: spacing.large },
    text: { maxWidth: 420, textAlign: 'center' },
    buttons: { maxWidth: '100%', marginTop: spacing.medium },
})
