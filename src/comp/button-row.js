import { Children } from 'react'
import { StyleSheet, View } from 'react-native'
import { spacing } from './theme.js'

/** Buttons that share a line, and wrap when their labels do not fit. */
export function ButtonRow({ children, style }) {
    return (
        <View style={[styles.row, style]}>
            {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.small },
    cell: { flexGrow: 1, minWidth: 80, maxWidth: '100%' },
})
