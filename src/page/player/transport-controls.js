import { StyleSheet, View } from 'react-native'
import { IconButton } from '../../comp/icon-button.js'
import { useControls, useSession } from '../../comp/services.js'
import { colors, spacing } from '../../comp/theme.js'
import { SKIP_AHEAD_MS, SKIP_BACK_MS } from '../../player/player-controls.js'
import { ControlLabel } from './player-text.js'
import { SkipButton } from './skip-button.js'

export function TransportControls() {
    const { isPaused, hasStarted, state } = useSession()
    const controls = useControls()
    return (
        <View style={styles.row}>
            <SkipButton
                label={ControlLabel.SKIP_BACK}
                icon="skipBack"
                durationMs={SKIP_BACK_MS}
                disabled={!hasStarted}
                onPress={() => controls.skipBack()}
            />
            <IconButton
                label={isPaused ? 'Play' : 'Pause'}
                icon={isPaused ? 'play' : 'pause'}
                iconSize={28}
                disabled={state === 'error'}
                color={colors.textOnAccent}
                pressedColor={colors.pressedAccent}
                style={styles.pauseButton}
                onPress={() => controls.togglePause()}
            />
            <SkipButton
                label={ControlLabel.SKIP_AHEAD}
                icon="skipAhead"
                durationMs={SKIP_AHEAD_MS}
                disabled={!hasStarted}
                onPress={() => controls.skipAhead()}
            />
        </View>
    )
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.large, pointerEvents: 'box-none' },
    pauseButton: { width: 64, height: 56, backgroundColor: colors.accent },
})
