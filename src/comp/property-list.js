import { StyleSheet, View } from 'react-native'
import { AppText } from './app-text.js'
import { colors, CORNER_RADIUS, spacing } from './theme.js'

/** Shows each `[label, value]` entry that has a value. */
export function PropertyList({ entries }) {
    return (
        <View style={styles.list}>
            {entries
                .filter(([, value]) => value)
                .map(([label, value], index) => (
                    <View key={index} accessible style={styles.row}>
                        <AppText color="secondaryText">{label}</AppText>
                        <AppText style={styles.value}>{value}</AppText>
                    </View>
                ))}
        </View>
    )
}

const styles = StyleSheet.create({
    list: { gap: spacing.small, padding: spacing.medium, borderRadius: CORNER_RADIUS, backgroundColor: colors.surface },
    row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.large },
    value: { maxWidth: '100%' },
})
