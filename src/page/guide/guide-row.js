import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { formatChannelName } from '../../comp/format.js'
import { Icon } from '../../comp/icon.js'
import { colors, spacing } from '../../comp/theme.js'
import { Touchable } from '../../comp/touchable.js'
import { isAiring } from '../../household/guide/programme-list.js'
import { useAppNavigation } from '../shared/use-app-navigation.js'
import { FixedColumnCell } from './fixed-column-cell.js'
import { listRowCells } from './grid-layout.js'
import { NowLine } from './now-line.js'
import { CELL_GAP, ProgrammeCell } from './programme-cell.js'

export const GuideRow = memo(function GuideRow({
    channel,
    programmes = [],
    layout,
    windowStartMs,
    windowEndMs,
    nowMs,
    scrollX,
}) {
    const { openChannelInfo } = useAppNavigation()
    const cells = listRowCells(programmes, layout).filter(
        ({ startMs, endMs }) => endMs > windowStartMs && startMs < windowEndMs,
    )
    const label = `${formatChannelName(channel)}, ${channel.isDrm ? 'Protected, ' : ''}channel info`

    return (
        <View style={[styles.row, { height: layout.rowHeight }]}>
            <FixedColumnCell width={layout.channelWidth} scrollX={scrollX}>
                <Touchable aria-label={label} style={styles.channel} onPress={() => openChannelInfo(channel.id)}>
                    <AppText variant="strong" color={channel.isDrm ? 'secondaryText' : 'accent'} numberOfLines={1}>
                        {channel.number}
                    </AppText>
                    <AppText variant="small" color="secondaryText" numberOfLines={1}>
                        {channel.name}
                    </AppText>
                    {channel.isDrm && (
                        <View style={styles.lock}>
                            <Icon name="lock" color={colors.secondaryText} size={14} />
                        </View>
                    )}
                </Touchable>
            </FixedColumnCell>
            <View style={{ width: layout.timelineWidth }}>
                {cells.map(({ startMs, endMs, programme }) => (
                    <ProgrammeCell
                        key={endMs}
                        channel={channel}
                        programme={programme}
                        isOnAir={programme !== null && isAiring(programme, nowMs)}
                        left={layout.getX(startMs)}
                        width={layout.getX(endMs) - layout.getX(startMs)}
                        scrollX={scrollX}
                    />
                ))}
                <NowLine x={layout.getX(nowMs)} />
            </View>
        </View>
    )
})

const styles = StyleSheet.create({
    lock: { position: 'absolute', top: spacing.medium, right: spacing.small },
    row: { flexDirection: 'row' },
    channel: {
        flex: 1,
        justifyContent: 'center',
        marginBottom: CELL_GAP,
        paddingLeft: spacing.large,
        paddingRight: spacing.tiny,
    },
})
