import { Text } from 'react-native'
import { colors, fonts, spacing } from './theme.js'

const DEFAULT_STYLE = { fontFamily: fonts.regular, color: colors.captionText, backgroundColor: colors.captionBackground }
const HIGH_CONTRAST_STYLE = {
    fontFamily: fonts.semibold,
    color: colors.highContrastCaptionText,
    backgroundColor: colors.background,
}
const APPEARANCES_BY_CAPTION_STYLE = {
    default: { scale: 1, style: DEFAULT_STYLE },
    large: { scale: 1.5, style: DEFAULT_STYLE },
    'high-contrast': { scale: 1.15, style: HIGH_CONTRAST_STYLE },
}

export function CaptionText({ captionStyle, baseFontSize, children }) {
    const { scale, style } = APPEARANCES_BY_CAPTION_STYLE[captionStyle]
    const fontSize = Math.round(baseFontSize * scale)
    const sizeStyle = { flexShrink: 1, fontSize, lineHeight: Math.round(fontSize * 1.35), paddingHorizontal: spacing.tiny }
    return (
        <Text maxFontSizeMultiplier={1.3} style={[style, sizeStyle]}>
            {children}
        </Text>
    )
}
