import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from './theme.js'

/** A virtualized list of `items` that each have an `id`. */
export function ItemList({ items, renderItem, header, emptyState, ...listProps }) {
    return (
        <FlatList
            data={items}
            renderItem={({ item }) => <View style={styles.item}>{renderItem(item)}</View>}
            ListHeaderComponent={header}
            ListEmptyComponent={emptyState}
            keyboardShouldPersistTaps="handled"
            windowSize={5}
            {...listProps}
        />
    )
}

const styles = StyleSheet.create({
    item: { paddingBottom: spacing.small },
})
