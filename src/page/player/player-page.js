import { usePreventRemove } from '@react-navigation/native'
import { useEffect, useRef, useState } from 'react'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useControls, useServices, useSession } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
import { DiscardBufferDialog } from './discard-buffer-dialog.js'
import { PlayerAnnouncer } from './player-announcer.js'
import { PlayerOverlay } from './player-overlay.js'
import { QuickGuideSheet } from './quick-guide-sheet.js'
import { TrackSheet } from './track-sheet.js'
import { VideoLayer } from './video-layer.js'

export function PlayerPage({ navigation }) {
    const { keepScreenAwake } = useServices()
    const controls = useControls()
    const isOpen = useSession().state !== 'idle'
    const { width, height } = useWindowDimensions()
    const [openSheet, setOpenSheet] = useState(null)
    const quickGuideButtonRef = useRef(null)
    const tracksButtonRef = useRef(null)
    const closeSheet = () => setOpenSheet(null)
    const handleBack = () => (openSheet ? closeSheet() : controls.requestClose())

    useEffect(() => keepScreenAwake(), [keepScreenAwake])
    // The page leaves only after the playback has closed, so no way of going back can leave a tuner in use.
    usePreventRemove(isOpen, handleBack)
    useEffect(() => {
        if (!isOpen) navigation.goBack()
    }, [navigation, isOpen])

    return (
        <View
            collapsable={false}
            style={styles.page}
            onAccessibilityEscape={handleBack}
            onMagicTap={() => controls.tunePreviousChannel()}
        >
            <PlayerAnnouncer />
            {/* Upright, the picture moves into the half of the screen that a sheet leaves free. */}
            <View
                collapsable={false}
                style={[styles.page, openSheet && height > width && { transform: [{ translateY: -height / 4 }] }]}
            >
                <VideoLayer />
                <PlayerOverlay
                    isSheetOpen={openSheet !== null}
                    quickGuideButtonRef={quickGuideButtonRef}
                    tracksButtonRef={tracksButtonRef}
                    onOpenQuickGuide={() => setOpenSheet('quick-guide')}
                    onOpenTracks={() => setOpenSheet('tracks')}
                />
            </View>
            {openSheet === 'quick-guide' && <QuickGuideSheet openerRef={quickGuideButtonRef} onClose={closeSheet} />}
            {openSheet === 'tracks' && <TrackSheet openerRef={tracksButtonRef} onClose={closeSheet} />}
            <DiscardBufferDialog />
        </View>
    )
}

const styles = StyleSheet.create({
    page: { flex: 1, overflow: 'hidden', backgroundColor: colors.background, userSelect: 'none' },
})
