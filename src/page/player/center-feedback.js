import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { formatDuration } from '../../comp/format.js'
import { Icon } from '../../comp/icon.js'
import { useSession } from '../../comp/services.js'
import { colors, CORNER_RADIUS, spacing } from '../../comp/theme.js'
import { NoticeCode } from '../../player/session.js'
import { describeNotice, FINISHED_TEXT } from './player-text.js'
import { useRecentValue } from './use-recent-value.js'

const LIVE_FEEDBACK_DURATION_MS = 1200
const TEXTS_BY_WAITING_STATE = { connecting: 'Connecting…', buffering: 'Buffering…' }

function describeFeedback({ activeSkip, hasEnded, state }, notice) {
    if (activeSkip) {
        const isBackward = activeSkip.offsetMs <= 0
        return {
            icon: isBackward ? 'skipBack' : 'skipAhead',
            text: `${isBackward ? '−' : '+'}${formatDuration(activeSkip.offsetMs)}`,
        }
    }
    if (hasEnded) return { icon: 'check', text: FINISHED_TEXT }
    if (notice?.code === NoticeCode.AT_LIVE_EDGE) return { icon: 'television', text: describeNotice(notice) }
    return { text: TEXTS_BY_WAITING_STATE[state] }
}

/** The total of a series of skips, the live-edge feedback, or a spinner. */
export function CenterFeedback() {
    const session = useSession()
    const { icon, text } = describeFeedback(session, useRecentValue(session.notice, LIVE_FEEDBACK_DURATION_MS))
    if (!text) return null
    return (
        <View style={styles.layer}>
            <View accessible testID="center-feedback" style={styles.badge}>
                {icon ? <Icon name={icon} color={colors.accent} /> : <ActivityIndicator aria-hidden color={colors.accent} />}
                <AppText variant="heading">{text}</AppText>
            </View>
        </View>
    )
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.medium,
        padding: spacing.large,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.surface,
    },
})
