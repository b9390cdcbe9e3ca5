import { useMemo, useState } from 'react'
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native'
import Animated, { useAnimatedScrollHandler, useSharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'
import { clamp } from '../../common/number.js'
import { useIsScreenReaderEnabled } from '../../comp/screen-reader-hooks.js'
import { MAX_FONT_SCALE } from '../../comp/theme.js'
import { useNow } from '../shared/use-now.js'
import { createGridLayout, getGridStartMs, SLOT_MS } from './grid-layout.js'
import { GuideRow } from './guide-row.js'
import { TimeHeader } from './time-header.js'

const OVERSCAN_SLOT_COUNT = 2

/** Renders only the rows and the hours that are in or near the viewport. */
export function GuideGrid({ channels, programmesByChannelId }) {
    const { width, height, fontScale } = useWindowDimensions()
    const isScreenReaderEnabled = useIsScreenReaderEnabled()
    const nowMs = useNow()
    const startMs = getGridStartMs(nowMs)
    const layout = useMemo(() => createGridLayout(startMs, clamp(fontScale, 1, MAX_FONT_SCALE)), [startMs, fontScale])
    const { slotWidth, rowHeight } = layout

    const scrollX = useSharedValue(0)
    const [firstVisibleSlot, setFirstVisibleSlot] = useState(0)
    const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
        const slot = Math.floor(contentOffset.x / slotWidth)
        if (slot !== Math.floor(scrollX.get() / slotWidth)) scheduleOnRN(setFirstVisibleSlot, slot)
        scrollX.set(contentOffset.x)
    })

    // A screen reader can move only to cells that exist, so it gets whole rows.
    const overscanMs = isScreenReaderEnabled ? Infinity : OVERSCAN_SLOT_COUNT * SLOT_MS
    const firstVisibleMs = startMs + firstVisibleSlot * SLOT_MS
    const windowStartMs = firstVisibleMs - overscanMs
    const windowEndMs = firstVisibleMs + Math.ceil(width / slotWidth) * SLOT_MS + overscanMs
    const rowProps = { layout, windowStartMs, windowEndMs, nowMs, scrollX }

    return (
        <Animated.ScrollView
            horizontal
            bounces={false}
            overScrollMode="never"
            scrollEventThrottle={16}
            onScroll={handleScroll}
        >
            <View style={[styles.content, { width: layout.channelWidth + layout.timelineWidth }]}>
                <TimeHeader {...rowProps} firstVisibleMs={Math.max(firstVisibleMs, nowMs)} />
                <FlatList
                    data={channels}
                    renderItem={({ item }) => (
                        <GuideRow {...rowProps} channel={item} programmes={programmesByChannelId.get(item.id)} />
                    )}
                    getItemLayout={(_, index) => ({ index, length: rowHeight, offset: index * rowHeight })}
                    initialNumToRender={Math.ceil(height / rowHeight)}
                    windowSize={3}
                    removeClippedSubviews={false}
                    nestedScrollEnabled
                />
            </View>
        </Animated.ScrollView>
    )
}

const styles = StyleSheet.create({
    content: { height: '100%' },
})
