import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { AppText } from './app-text.js'
import { createLabel } from './format.js'
import { colors, spacing } from './theme.js'
import { Touchable } from './touchable.js'

// Large text on a narrow phone needs the icon's space.
const MIN_WIDTH_WITH_LEADING = 240

/** One screen-reader stop, labelled with its text unless `aria-label` is given. */
export function ListRow({ title, titleColor, details = [], leading, trailing, ...touchableProps }) {
    const { width, fontScale } = useWindowDimensions()
    const detailLines = details.filter(Boolean)
    return (
        <Touchable aria-label={createLabel([title, ...detailLines])} style={styles.row} {...touchableProps}>
            {width / fontScale >= MIN_WIDTH_WITH_LEADING && leading}
            <View style={styles.text}>
                <AppText variant="strong" color={titleColor} numberOfLines={2}>
                    {title}
                </AppText>
                {detailLines.map((line, index) => (
                    <AppText key={index} variant="detail" color="secondaryText">
                        {line}
                    </AppText>
                ))}
            </View>
            {trailing}
        </Touchable>
    )
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.medium,
        padding: spacing.medium,
        backgroundColor: colors.surface,
    },
    text: { flex: 1 },
})
