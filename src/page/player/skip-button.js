import { StyleSheet } from 'react-native'
import { AppText } from '../../comp/app-text.js'
import { Icon } from '../../comp/icon.js'
import { Touchable } from '../../comp/touchable.js'

export function SkipButton({ label, icon, durationMs, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={styles.button} {...touchableProps}>
            <Icon name={icon} size={44} strokeWidth={1.3} />
            <AppText variant="label" allowFontScaling={false} style={styles.seconds}>
                {durationMs / 1000}
            </AppText>
        </Touchable>
    )
}

const styles = StyleSheet.create({
    button: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
    seconds: { position: 'absolute' },
})
