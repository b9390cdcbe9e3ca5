import { StyleSheet, View } from 'react-native'
import { Banner } from '../../comp/banner.js'
import { useControls, useSession } from '../../comp/services.js'
import { spacing } from '../../comp/theme.js'
import { NoticeCode } from '../../player/session.js'
import { describeNotice, describePlaybackError, STALL_TEXT, UNSUPPORTED_AUDIO_TEXT } from './player-text.js'
import { useRecentValue } from './use-recent-value.js'

const NOTICE_DURATION_MS = 6000

/** Messages that leave the picture visible. */
export function PlayerBanners({ top, isOverlayVisible }) {
    const session = useSession()
    const controls = useControls()
    const recentNotice = useRecentValue(session.notice, NOTICE_DURATION_MS)
    // A viewer whose pause outlasts the buffer is probably away, so that notice stays until playback resumes.
    const notice = session.isPaused && session.notice?.code === NoticeCode.PLAYHEAD_EVICTED ? session.notice : recentNotice
    const error = describePlaybackError(session)

    return (
        <View style={[styles.banners, { top: top + spacing.small }]}>
            {error && session.hasStarted && (
                <Banner icon={error.icon} text={error.title} onRetry={error.canRetry ? () => controls.retry() : undefined} />
            )}
            {!error && session.isStalled && <Banner text={STALL_TEXT} />}
            {session.hasUnsupportedAudio && isOverlayVisible && <Banner icon="audio" text={UNSUPPORTED_AUDIO_TEXT} />}
            {notice && notice.code !== NoticeCode.AT_LIVE_EDGE && <Banner icon="info" text={describeNotice(notice)} />}
        </View>
    )
}

const styles = StyleSheet.create({
    banners: {
        position: 'absolute',
        left: spacing.large,
        right: spacing.large,
        alignItems: 'center',
        gap: spacing.small,
        pointerEvents: 'box-none',
    },
})
