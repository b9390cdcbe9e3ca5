import { StyleSheet, View } from 'react-native'
import { CaptionText } from '../../comp/caption-text.js'
import { OptionGroup } from '../../comp/option-group.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { colors, CORNER_RADIUS, spacing } from '../../comp/theme.js'

const STYLE_OPTIONS = [
    { id: 'default', label: 'Default' },
    { id: 'large', label: 'Large' },
    { id: 'high-contrast', label: 'High contrast' },
]

export function CaptionStylePicker() {
    const { household } = useServices()
    const { captionStyle } = useHouseholdState().settings
    return (
        <>
            <View style={styles.preview}>
                <CaptionText captionStyle={captionStyle} baseFontSize={16}>
                    Captions look like this.
                </CaptionText>
            </View>
            <OptionGroup
                label="Caption style"
                options={STYLE_OPTIONS}
                selectedId={captionStyle}
                onSelect={(id) => household.updateSettings({ captionStyle: id })}
            />
        </>
    )
}

const styles = StyleSheet.create({
    preview: {
        minHeight: 80,
        alignItems: 'center',
        justifyContent: 'center',
        padding: spacing.small,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.captionPreviewBackground,
    },
})
