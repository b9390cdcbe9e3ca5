import { StyleSheet, View } from 'react-native'
import { AppText } from './app-text.js'
import { spacing } from './theme.js'

export function Section({ title, description, children }) {
    return (
        <View style={styles.section}>
            <AppText variant="heading" role="heading" aria-level={2}>
                {title}
            </AppText>
            {description && (
                <AppText variant="detail" color="secondaryText">
                    {description}
                </AppText>
            )}
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    section: { gap: spacing.small },
})
