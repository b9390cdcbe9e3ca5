import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { CAPTION_COLUMN_COUNT, CAPTION_ROW_COUNT } from '../../common/caption-grid.js'
import { CaptionText } from '../../comp/caption-text.js'
import { useHouseholdState, useSession } from '../../comp/services.js'

const PICTURE_ASPECT_RATIO = 16 / 9
const MIN_FONT_SIZE = 14
const FONT_SIZE_PER_PICTURE_HEIGHT = 0.048
const PICTURE_MARGIN_FRACTION = 0.06

/** Draws captions at their grid position within the picture. `overlayInsets` is the space that the controls cover. */
export function CaptionLayer({ overlayInsets }) {
    const { captionRows } = useSession()
    const { captionStyle } = useHouseholdState().settings
    const { width, height } = useWindowDimensions()
    if (captionRows.length === 0) return null

    const pictureHeight = Math.min(height, width / PICTURE_ASPECT_RATIO)
    const margin = pictureHeight * PICTURE_MARGIN_FRACTION
    const verticalInset = (height - pictureHeight) / 2 + margin
    const baseFontSize = Math.max(MIN_FONT_SIZE, pictureHeight * FONT_SIZE_PER_PICTURE_HEIGHT)
    // Proportional type is narrower than the grid's cells; this keeps a full row near the width of the grid.
    const horizontalInset = Math.max(margin, (width - 0.78 * baseFontSize * CAPTION_COLUMN_COUNT) / 2)
    const areaStyle = {
        top: Math.max(verticalInset, overlayInsets.top),
        bottom: Math.max(verticalInset, overlayInsets.bottom),
        left: horizontalInset,
        right: horizontalInset,
    }

    // Flexible spacers stand for the empty cells, so that text of any size keeps its relative position without overflow.
    return (
        <View testID="captions" style={[styles.area, areaStyle]}>
            <View style={{ flex: captionRows[0].row }} />
            {captionRows.map(({ row, column, text }, index) => (
                <View key={row} style={{ flexGrow: (captionRows[index + 1]?.row ?? CAPTION_ROW_COUNT) - row - 1 }}>
                    <View style={styles.row}>
                        <View style={{ flex: column }} />
                        <CaptionText captionStyle={captionStyle} baseFontSize={baseFontSize}>
                            {text}
                        </CaptionText>
                        <View style={{ flex: CAPTION_COLUMN_COUNT - column - text.length }} />
                    </View>
                </View>
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    area: { position: 'absolute', justifyContent: 'flex-end', pointerEvents: 'none' },
    row: { flexDirection: 'row', justifyContent: 'center' },
})
