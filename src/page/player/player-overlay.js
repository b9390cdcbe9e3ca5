import { useState } from 'react'
import { StatusBar, StyleSheet, View } from 'react-native'
import { CaptionLayer } from './caption-layer.js'
import { CenterFeedback } from './center-feedback.js'
import { GestureSurface } from './gesture-surface.js'
import { OverlayPanel } from './overlay-panel.js'
import { PlaybackControls } from './playback-controls.js'
import { PlayerBanners } from './player-banners.js'
import { StartupError } from './startup-error.js'
import { TitleBar } from './title-bar.js'
import { useOverlayVisibility } from './use-overlay-visibility.js'

/** Everything that is drawn over the video, except the sheets. */
export function PlayerOverlay({ isSheetOpen, ...toolbarProps }) {
    const { isOverlayVisible, toggleOverlay, showOverlay, holdOverlay } = useOverlayVisibility({ isSheetOpen })
    const [topHeight, setTopHeight] = useState(0)
    const [bottomHeight, setBottomHeight] = useState(0)
    const overlayInsets = { top: topHeight, bottom: bottomHeight }
    const panelProps = { isVisible: isOverlayVisible, onInteraction: showOverlay }

    return (
        <>
            <CaptionLayer overlayInsets={overlayInsets} />
            <View aria-hidden={isSheetOpen} style={[StyleSheet.absoluteFill, isSheetOpen && styles.hidden]}>
                <GestureSurface onToggleOverlay={toggleOverlay} onOpenQuickGuide={toolbarProps.onOpenQuickGuide} />
                <OverlayPanel edge="top" onHeightChange={setTopHeight} {...panelProps}>
                    <TitleBar />
                </OverlayPanel>
                <CenterFeedback />
                <StartupError overlayInsets={overlayInsets} />
                <PlayerBanners top={topHeight} isOverlayVisible={isOverlayVisible} />
                <OverlayPanel edge="bottom" onHeightChange={setBottomHeight} {...panelProps}>
                    <PlaybackControls onDragStart={holdOverlay} onDragEnd={showOverlay} {...toolbarProps} />
                </OverlayPanel>
            </View>
            <StatusBar hidden />
        </>
    )
}

const styles = StyleSheet.create({
    hidden: { display: 'none' },
})
