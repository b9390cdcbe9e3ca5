import { useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { spacing } from './theme.js'

/** A virtualized list of `items` that each have an `id`. It opens scrolled to `initialIndex`. */
export function ItemList({ items, renderItem, header, emptyState, initialIndex = 0, ...listProps }) {
    const listRef = useRef(null)
    const isPositionedRef = useRef(initialIndex === 0)

    function scrollToInitialItem() {
        if (isPositionedRef.current) return
        isPositionedRef.current = true
        listRef.current.scrollToIndex({ index: initialIndex, viewPosition: 0.5, animated: false })
    }

    // Rows differ in height, so a distant one is approached by estimate until it has been laid out.
    function scrollTowardsItem({ index, averageItemLength }) {
        isPositionedRef.current = false
        listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false })
    }

    return (
        <FlatList
            ref={listRef}
            data={items}
            onContentSizeChange={scrollToInitialItem}
            onScrollToIndexFailed={scrollTowardsItem}
            renderItem={({ item }) => (
                <View style={styles.item} onLayout={initialIndex > 0 ? scrollToInitialItem : undefined}>
                    {renderItem(item)}
                </View>
            )}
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
