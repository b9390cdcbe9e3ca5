import { useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSession } from '../../comp/services.js'
import { spacing } from '../../comp/theme.js'
import { BufferBar } from './buffer-bar.js'
import { PlayerToolbar } from './player-toolbar.js'
import { PositionLabels } from './position-labels.js'
import { TransportControls } from './transport-controls.js'

// From these widths on, the toolbar and then the position labels share the row of the transport buttons.
const MIN_INLINE_TOOLBAR_WIDTH = 560
const MIN_INLINE_LABELS_WIDTH = 800

export function PlaybackControls({ onDragStart, onDragEnd, ...toolbarProps }) {
    const { hasStarted, playheadMs, activeSkip } = useSession()
    const { width } = useWindowDimensions()
    const [dragTimeMs, setDragTimeMs] = useState(null)
    const positionMs = dragTimeMs ?? activeSkip?.targetMs ?? playheadMs
    const isToolbarInline = width >= MIN_INLINE_TOOLBAR_WIDTH
    const areLabelsInline = width >= MIN_INLINE_LABELS_WIDTH
    const positionLabels = hasStarted && <PositionLabels positionMs={positionMs} />

    function finishDrag() {
        setDragTimeMs(null)
        onDragEnd()
    }

    return (
        <>
            {!areLabelsInline && positionLabels}
            {hasStarted && (
                <BufferBar positionMs={positionMs} onDragStart={onDragStart} onDrag={setDragTimeMs} onDragEnd={finishDrag} />
            )}
            <View style={[styles.buttons, isToolbarInline && styles.inlineButtons]}>
                <TransportControls />
                {isToolbarInline && <View style={styles.middle}>{areLabelsInline && positionLabels}</View>}
                <PlayerToolbar isInline={isToolbarInline} {...toolbarProps} />
            </View>
        </>
    )
}

const styles = StyleSheet.create({
    buttons: { gap: spacing.small, pointerEvents: 'box-none' },
    inlineButtons: { flexDirection: 'row', alignItems: 'center' },
    middle: { flex: 1, pointerEvents: 'box-none' },
})
