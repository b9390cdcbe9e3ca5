import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { formatDay, formatTimeRange, joinDetails } from '../../comp/format.js'
import { ProgressBar } from '../../comp/progress-bar.js'
import { colors, CORNER_RADIUS, spacing } from '../../comp/theme.js'
import { getProgress, isAiring } from '../../household/guide/programme-list.js'

export function ProgrammeSummary({ programme, title, nowMs }) {
    const heading = joinDetails([title, programme.episodeTitle])
    return (
        <View accessible style={styles.summary}>
            {heading !== '' && <AppText variant="strong">{heading}</AppText>}
            <AppText variant="detail" color="secondaryText">
                {joinDetails([formatDay(programme.startAt), formatTimeRange(programme)])}
            </AppText>
            {isAiring(programme, nowMs) && <ProgressBar fraction={getProgress(programme, nowMs)} />}
            <AppText color={programme.synopsis ? 'text' : 'secondaryText'}>{programme.synopsis ?? 'No description'}</AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    summary: { gap: spacing.small, padding: spacing.medium, borderRadius: CORNER_RADIUS, backgroundColor: colors.surface },
})
