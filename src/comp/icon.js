import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { FILLED_ICON_NAMES, ICON_PATHS } from './icon-paths.js'
import { colors } from './theme.js'

export function Icon({ name, color = colors.text, size = 24, strokeWidth = 2 }) {
    const fill = FILLED_ICON_NAMES.includes(name) ? color : 'none'
    return (
        <View aria-hidden>
            <Svg width={size} height={size} viewBox="0 0 24 24">
                <Path
                    d={ICON_PATHS[name]}
                    fill={fill}
                    stroke={color}
                    strokeWidth={strokeWidth}
                    strokeLinecap="round"
                    strokeLinejoin="round"
                />
            </Svg>
        </View>
    )
}
