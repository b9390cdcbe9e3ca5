import { StyleSheet, View } from 'react-native'
import { colors } from './theme.js'

export function ProgressBar({ fraction }) {
    return (
        <View style={styles.track}>
            <View style={[styles.fill, { width: `${100 * fraction}%` }]} />
        </View>
    )
}

const styles = StyleSheet.create({
    track: { height: 3, backgroundColor: colors.outline },
    fill: { height: '100%', backgroundColor: colors.accent },
})
