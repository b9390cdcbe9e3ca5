import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { formatDay, formatTime } from '../../comp/format.js'
import { colors, spacing } from '../../comp/theme.js'
import { FixedColumnCell } from './fixed-column-cell.js'
import { NowLine } from './now-line.js'

/** Hidden from screen readers, because every cell states its own times. */
export function TimeHeader({ layout, windowStartMs, windowEndMs, firstVisibleMs, nowMs, scrollX }) {
    const slotStartTimes = layout.slotStartTimes.filter((timeMs) => timeMs >= windowStartMs && timeMs < windowEndMs)
    return (
        <View aria-hidden style={[styles.header, { height: layout.headerHeight }]}>
            <FixedColumnCell width={layout.channelWidth} scrollX={scrollX}>
                <AppText variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.day}>
                    {formatDay(firstVisibleMs) === formatDay(nowMs) ? 'Today' : 'Tomorrow'}
                </AppText>
            </FixedColumnCell>
            <View style={{ width: layout.timelineWidth }}>
                {slotStartTimes.map((timeMs) => (
                    <AppText
                        key={timeMs}
                        variant="detail"
                        color="secondaryText"
                        style={[styles.time, { left: layout.getX(timeMs) }]}
                    >
                        {formatTime(timeMs)}
                    </AppText>
                ))}
                <NowLine x={layout.getX(nowMs)} />
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    header: { flexDirection: 'row' },
    day: { paddingLeft: spacing.large, paddingTop: spacing.small },
    time: {
        position: 'absolute',
        top: spacing.small,
        paddingLeft: spacing.small,
        borderLeftWidth: 1,
        borderColor: colors.outline,
    },
})
