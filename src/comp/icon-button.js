import { StyleSheet } from 'react-native'
import { Icon } from './icon.js'
import { Touchable } from './touchable.js'

export function IconButton({ label, icon, color, iconSize, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <Icon name={icon} color={color} size={iconSize} />
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: { alignItems: 'center', justifyContent: 'center' },
})
