import { StyleSheet, View } from 'react-native'
import { colors } from '../../comp/theme.js'

export function NowLine({ x }) {
    return <View style={[styles.line, { left: x }]} />
}

const styles = StyleSheet.create({
    line: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.accent, pointerEvents: 'none' },
})
