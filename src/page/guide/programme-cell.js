import { useNavigation } from '@react-navigation/native'
import { memo } from 'react'
import { StyleSheet } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'
import { AppText } from '../../comp/app-text.js'
import { createLabel, formatChannelName, formatTimeRange, formatTitle } from '../../comp/format.js'
import { colors, spacing } from '../../comp/theme.js'
import { Touchable } from '../../comp/touchable.js'
import { Route } from '../routes.js'

export const CELL_GAP = 3
const MIN_VISIBLE_TEXT_WIDTH = 100

/** Without a `programme` it opens the channel, which can still be watched. */
export const ProgrammeCell = memo(function ProgrammeCell({ channel, programme, isOnAir, left, width, scrollX }) {
    const navigation = useNavigation()
    const title = programme ? formatTitle(programme) : 'No guide data'
    const timeRange = programme && formatTimeRange(programme)
    // The text of a long programme stays in view while its start scrolls away.
    const textStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: Math.max(0, Math.min(scrollX.get() - left, width - MIN_VISIBLE_TEXT_WIDTH)) }],
    }))

    function openDetails() {
        if (programme) navigation.navigate(Route.PROGRAMME_DETAIL, { programme })
        else navigation.navigate(Route.CHANNEL_INFO, { channelId: channel.id })
    }

    return (
        <Touchable
            aria-label={createLabel([formatChannelName(channel), title, timeRange])}
            style={[
                styles.cell,
                { left, width: Math.max(1, width - CELL_GAP), backgroundColor: isOnAir ? colors.panel : colors.surface },
            ]}
            onPress={openDetails}
        >
            <Animated.View style={[styles.text, textStyle]}>
                <AppText
                    variant={programme ? 'label' : 'detail'}
                    color={programme ? 'text' : 'secondaryText'}
                    numberOfLines={1}
                >
                    {title}
                </AppText>
                {programme && (
                    <AppText variant="small" color="secondaryText" numberOfLines={1}>
                        {timeRange}
                    </AppText>
                )}
            </Animated.View>
        </Touchable>
    )
})

const styles = StyleSheet.create({
    cell: { position: 'absolute', top: 0, bottom: CELL_GAP, minWidth: 0, justifyContent: 'center', overflow: 'hidden' },
    text: { paddingHorizontal: spacing.small },
})
