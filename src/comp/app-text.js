import { Text } from 'react-native'
import { colors, MAX_FONT_SCALE, textStyles } from './theme.js'

/** `variant` names an entry of `textStyles`, and `color` one of `colors`. */
export function AppText({ variant = 'body', color = 'text', style, ...textProps }) {
    return (
        <Text
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={[textStyles[variant], { color: colors[color] }, style]}
            {...textProps}
        />
    )
}
