import { useState } from 'react'
import { StyleSheet, TextInput, View } from 'react-native'
import { AppText } from './app-text.js'
import { useAnnouncement } from './screen-reader-hooks.js'
import { colors, CORNER_RADIUS, fonts, MAX_FONT_SCALE, MIN_TOUCH_SIZE, spacing } from './theme.js'

export function TextField({ label, errorText, ...inputProps }) {
    const [isFocused, setIsFocused] = useState(false)
    const idleBorderColor = errorText ? colors.error : colors.outline
    useAnnouncement(errorText)

    return (
        <View style={styles.field}>
            <AppText variant="label" color="secondaryText" aria-hidden>
                {label}
            </AppText>
            <TextInput
                aria-label={label}
                autoCorrect={false}
                disableFullscreenUI
                keyboardAppearance="dark"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
                placeholderTextColor={colors.secondaryText}
                selectionColor={colors.accent}
                style={[styles.input, { borderColor: isFocused ? colors.focus : idleBorderColor }]}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                {...inputProps}
            />
            {errorText && (
                <AppText variant="detail" color="error">
                    {errorText}
                </AppText>
            )}
        </View>
    )
}

const styles = StyleSheet.create({
    field: { gap: spacing.tiny },
    input: {
        minHeight: MIN_TOUCH_SIZE,
        paddingHorizontal: spacing.medium,
        borderWidth: 2,
        borderRadius: CORNER_RADIUS,
        outlineColor: colors.focus,
        backgroundColor: colors.surface,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: 17,
    },
})
