import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { formatTimeRange, formatTitle, joinDetails } from '../../comp/format.js'
import { IconButton } from '../../comp/icon-button.js'
import { useControls, useHouseholdState, useSession } from '../../comp/services.js'
import { MAX_CONTROL_FONT_SCALE, spacing } from '../../comp/theme.js'
import { getCurrentAndUpcoming } from '../../household/guide/programme-list.js'
import { useNow } from '../shared/use-now.js'
import { usePlaybackTitle } from './use-playback-title.js'

export function TitleBar() {
    const { channelId, recording, broadcastDelayMs } = useSession()
    const { programmesByChannelId } = useHouseholdState()
    const controls = useControls()
    const { current } = getCurrentAndUpcoming(programmesByChannelId.get(channelId), useNow() - broadcastDelayMs)
    const subtitle = recording
        ? recording.episodeTitle
        : current && joinDetails([formatTitle(current), formatTimeRange(current)])

    return (
        <View style={styles.bar}>
            <IconButton label="Close" icon="close" onPress={() => controls.requestClose()} />
            <View style={styles.titles}>
                <AppText variant="heading" role="heading" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {usePlaybackTitle()}
                </AppText>
                {subtitle && (
                    <AppText variant="detail" numberOfLines={1} maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                        {subtitle}
                    </AppText>
                )}
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.small, pointerEvents: 'box-none' },
    titles: { flex: 1 },
})
