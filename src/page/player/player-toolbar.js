import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import { useControls, useHouseholdState, useSession } from '../../comp/services.js'
import { findChannel } from '../../household/household-state.js'
import { ControlLabel } from './player-text.js'
import { ToolbarButton } from './toolbar-button.js'

export function PlayerToolbar({ isInline, quickGuideButtonRef, tracksButtonRef, onOpenQuickGuide, onOpenTracks }) {
    const { recording, captionsOn, captionTracks, audioTracks } = useSession()
    const controls = useControls()
    const state = useHouseholdState()
    const hasPreviousChannel = findChannel(state, state.settings.previousChannelId) !== undefined
    const hasCaptions = captionTracks.length > 0
    const isLiveChannel = recording === null
    const swipeUp = Gesture.Pan().runOnJS(true).enabled(isLiveChannel).activeOffsetY(-20).onEnd(onOpenQuickGuide)

    return (
        <GestureDetector gesture={swipeUp}>
            <View collapsable={false} style={[styles.toolbar, isInline && styles.inlineToolbar]}>
                {isLiveChannel && (
                    <ToolbarButton
                        label={ControlLabel.PREVIOUS_CHANNEL}
                        text="Previous"
                        icon="swap"
                        disabled={!hasPreviousChannel}
                        onPress={() => controls.tunePreviousChannel()}
                    />
                )}
                <ToolbarButton
                    label={hasCaptions ? 'Captions' : 'No captions'}
                    role="switch"
                    aria-checked={hasCaptions && captionsOn}
                    icon="captions"
                    color={hasCaptions && captionsOn ? 'accent' : 'text'}
                    disabled={!hasCaptions}
                    onPress={() => controls.toggleCaptions()}
                />
                <ToolbarButton
                    ref={tracksButtonRef}
                    label="Audio track"
                    text="Audio"
                    icon="audio"
                    disabled={audioTracks.length === 0 && captionTracks.length < 2}
                    onPress={onOpenTracks}
                />
                {isLiveChannel && (
                    <ToolbarButton ref={quickGuideButtonRef} label="Quick Guide" icon="list" onPress={onOpenQuickGuide} />
                )}
            </View>
        </GestureDetector>
    )
}

const styles = StyleSheet.create({
    toolbar: { flexDirection: 'row', justifyContent: 'center' },
    inlineToolbar: { width: 288, justifyContent: 'flex-end' },
})
