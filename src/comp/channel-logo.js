import { StyleSheet, View } from 'react-native'
import { AppText } from './app-text.js'
import { createMonogram } from './format.js'
import { colors, CORNER_RADIUS } from './theme.js'

/** No device offers logos locally, so a channel's logo is a monogram of its name. */
export function ChannelLogo({ name, size }) {
    const textSize = { fontSize: size * 0.27, lineHeight: size * 0.4 }
    return (
        <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
            <AppText variant="label" color="accent" allowFontScaling={false} numberOfLines={1} style={textSize}>
                {createMonogram(name)}
            </AppText>
        </View>
    )
}

const styles = StyleSheet.create({
    tile: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER_RADIUS, backgroundColor: colors.panel },
})
