import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { ButtonRow } from '../../comp/button-row.js'
import { PropertyList } from '../../comp/property-list.js'
import { useServices } from '../../comp/services.js'
import { TextField } from '../../comp/text-field.js'
import { spacing } from '../../comp/theme.js'
import { MAX_DEVICE_NAME_LENGTH } from '../../household/device-store.js'
import { describeDeviceStatus } from '../shared/device-text.js'
import { HouseholdBanners } from '../shared/household-banners.js'
import { RemoveDeviceButton } from './remove-device-button.js'

/** The top of both kinds of device page. */
export function DeviceSummary({ device, refreshButton, children }) {
    const { household } = useServices()
    // The name is saved as it is typed, so leaving the page loses nothing.
    const [nameInput, setNameInput] = useState({ text: device.name, isSaved: true })
    const entries = [
        ['Status', describeDeviceStatus(device)],
        ['Model', device.model],
        ['Firmware', device.firmware],
        ['IP address', device.port === 80 ? device.ip : `${device.ip}:${device.port}`],
        ['Tuners', device.tunerCount],
    ]

    return (
        <View style={styles.summary}>
            <HouseholdBanners isRelevantDevice={({ id }) => id === device.id} />
            <TextField
                label="Name"
                value={nameInput.text}
                errorText={nameInput.isSaved ? null : `Enter a name, or it stays "${device.name}".`}
                maxLength={MAX_DEVICE_NAME_LENGTH}
                enterKeyHint="done"
                onChangeText={(text) => setNameInput({ text, isSaved: household.renameDevice(device.id, text) })}
            />
            <PropertyList entries={entries} />
            <ButtonRow style={styles.buttons}>
                {refreshButton}
                <RemoveDeviceButton device={device} />
            </ButtonRow>
            {children}
        </View>
    )
}

const styles = StyleSheet.create({
    summary: { gap: spacing.medium, marginBottom: spacing.medium },
    buttons: { marginBottom: spacing.medium },
})
