import { StyleSheet, View } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { Button } from '../../comp/button.js'
import { formatDuration } from '../../comp/format.js'
import { useControls, useSession } from '../../comp/services.js'
import { colors, MAX_CONTROL_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from '../../comp/theme.js'
import { THUMB_RADIUS } from './buffer-track.js'
import { ControlLabel } from './player-text.js'

function describeRange({ recording, errorCode, bufferStartMs, liveEdgeMs }, positionMs, isLive) {
    if (recording) return { positionText: formatDuration(positionMs), rangeText: `of ${formatDuration(liveEdgeMs)}` }
    const liveText = errorCode === null ? 'Live' : 'Stopped'
    return {
        positionText: isLive ? liveText : `${formatDuration(liveEdgeMs - positionMs)} behind live`,
        rangeText: `${formatDuration(liveEdgeMs - bufferStartMs)} in buffer`,
    }
}

/** `positionMs` is the playhead, or the target of a drag or skip in progress. */
export function PositionLabels({ positionMs }) {
    const session = useSession()
    const controls = useControls()
    const isLive = session.isLive && positionMs >= session.liveEdgeMs
    const { positionText, rangeText } = describeRange(session, positionMs, isLive)

    return (
        <View style={styles.row}>
            {/* The bar states the same position to a screen reader. */}
            <View aria-hidden style={styles.labels}>
                {isLive && session.errorCode === null && <View style={styles.liveDot} />}
                <AppText variant="strong" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {positionText}
                </AppText>
                <AppText variant="detail" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
                    {rangeText}
                </AppText>
            </View>
            {session.recording === null && !session.isLive && (
                <Button label={ControlLabel.GO_LIVE} onPress={() => controls.goLive()} />
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.small,
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: THUMB_RADIUS,
        pointerEvents: 'box-none',
    },
    labels: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        columnGap: spacing.small,
        pointerEvents: 'none',
    },
    liveDot: { width: 10, height: 10, borderRadius: 5, backgroundColor: colors.accent },
})
