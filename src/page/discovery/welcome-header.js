import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { Icon } from '../../comp/icon.js'
import { colors, spacing } from '../../comp/theme.js'

export function WelcomeHeader() {
    return (
        <View accessible style={styles.header}>
            <Icon name="rooftop" color={colors.accent} size={56} />
            <View style={styles.text}>
                <AppText variant="title">Rooftop</AppText>
                <AppText color="secondaryText">Live TV from your HDHomeRun. Tap your tuner to start.</AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.large },
    text: { flex: 1 },
})
