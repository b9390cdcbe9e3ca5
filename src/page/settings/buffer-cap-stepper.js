import { StyleSheet, View } from 'react-native'
import { clamp } from '../../common/number.js'
import { AppText } from '../../comp/app-text.js'
import { IconButton } from '../../comp/icon-button.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { colors, CORNER_RADIUS, spacing } from '../../comp/theme.js'
import { MAX_BUFFER_CAP_MIN, MIN_BUFFER_CAP_MIN } from '../../household/settings.js'

const STEP_MIN = 10

function describeCap(bufferCapMin) {
    return `Up to ${bufferCapMin} minutes`
}

export function BufferCapStepper() {
    const { household, screenReader } = useServices()
    const { bufferCapMin } = useHouseholdState().settings

    function createStepProps(stepMin) {
        const newCapMin = clamp(bufferCapMin + stepMin, MIN_BUFFER_CAP_MIN, MAX_BUFFER_CAP_MIN)
        function onPress() {
            household.updateSettings({ bufferCapMin: newCapMin })
            screenReader.announce(describeCap(newCapMin))
        }
        return { disabled: newCapMin === bufferCapMin, style: styles.button, onPress }
    }

    return (
        <View style={styles.stepper}>
            <IconButton label="Shorter buffer" icon="minus" {...createStepProps(-STEP_MIN)} />
            <AppText variant="strong" style={styles.value}>
                {describeCap(bufferCapMin)}
            </AppText>
            <IconButton label="Longer buffer" icon="plus" {...createStepProps(STEP_MIN)} />
        </View>
    )
}

const styles = StyleSheet.create({
    stepper: {
        flexDirection: 'row',
        alignItems: 'center',
        padding: spacing.small,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.surface,
    },
    button: { backgroundColor: colors.panel },
    value: { flex: 1, textAlign: 'center' },
})
