import { ScrollView, StyleSheet } from 'react-native'
import { OptionGroup } from '../../comp/option-group.js'
import { Section } from '../../comp/section.js'
import { useControls, useSession } from '../../comp/services.js'
import { Sheet } from '../../comp/sheet.js'
import { spacing } from '../../comp/theme.js'

export function TrackSheet({ openerRef, onClose }) {
    const { audioTracks, audioTrack, captionTracks, captionTrack, captionsOn } = useSession()
    const controls = useControls()

    function selectAudioTrack(trackId) {
        controls.selectAudioTrack(trackId)
        onClose()
    }

    function selectCaptionTrack(trackId) {
        controls.selectCaptionTrack(trackId)
        onClose()
    }

    return (
        <Sheet title="Audio" openerRef={openerRef} onClose={onClose}>
            <ScrollView contentContainerStyle={styles.content}>
                <OptionGroup
                    isVertical
                    label="Audio track"
                    options={audioTracks}
                    selectedId={audioTrack}
                    onSelect={selectAudioTrack}
                />
                {captionTracks.length > 1 && (
                    <Section title="Captions">
                        <OptionGroup
                            label="Caption track"
                            options={captionTracks}
                            selectedId={captionsOn ? captionTrack : null}
                            onSelect={selectCaptionTrack}
                        />
                    </Section>
                )}
            </ScrollView>
        </Sheet>
    )
}

const styles = StyleSheet.create({
    content: { gap: spacing.large, paddingHorizontal: spacing.tiny, paddingBottom: spacing.large },
})
