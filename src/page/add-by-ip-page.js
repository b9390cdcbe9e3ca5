import { useState } from 'react'
import { Platform } from 'react-native'
import { DeviceErrorCode } from '../common/device-error.js'
import { DeviceKind, isTuner } from '../common/device.js'
import { AppText } from '../comp/app-text.js'
import { Button } from '../comp/button.js'
import { OptionGroup } from '../comp/option-group.js'
import { ScrollPage } from '../comp/scroll-page.js'
import { useServices } from '../comp/services.js'
import { TextField } from '../comp/text-field.js'
import { describeDeviceError } from './shared/device-text.js'
import { useAppNavigation } from './shared/use-app-navigation.js'
import { useDeviceRequest } from './shared/use-device-request.js'

const KIND_OPTIONS = [
    { id: DeviceKind.TUNER, label: 'Tuner' },
    { id: DeviceKind.DVR, label: 'DVR server' },
]
// Android's numeric keypads have no colon, which a port needs.
const KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'url' })

const NO_RESPONSE_TEXT =
    'No answer from that address within 5 seconds. Check the address, and that the device is switched on.'
const TEXTS_BY_ERROR_CODE = {
    [DeviceErrorCode.INVALID_ADDRESS]:
        'That is not a valid IP address. Enter four numbers from 0 to 255, like 192.168.1.20.',
    [DeviceErrorCode.PUBLIC_ADDRESS]:
        'That is not a home network address. It must start with 192.168, 10, or 172.16 to 172.31.',
    [DeviceErrorCode.TIMEOUT]: NO_RESPONSE_TEXT,
    [DeviceErrorCode.UNREACHABLE]: NO_RESPONSE_TEXT,
    [DeviceErrorCode.UNKNOWN_DEVICE]: 'Something answered at that address, but it is not a tuner or DVR server.',
}
const WRONG_KIND_TEXTS_BY_CHOSEN_KIND = {
    [DeviceKind.TUNER]: 'That address is a DVR server. Choose "DVR server" to add it.',
    [DeviceKind.DVR]: 'That address is a tuner. Choose "Tuner" to add it.',
}

function describeAddError(error, chosenKind) {
    if (error.code === DeviceErrorCode.WRONG_KIND) return WRONG_KIND_TEXTS_BY_CHOSEN_KIND[chosenKind]
    return TEXTS_BY_ERROR_CODE[error.code] ?? describeDeviceError(error)
}

export function AddByIpPage({ navigation }) {
    const { household, screenReader } = useServices()
    const { resetToOnNow } = useAppNavigation()
    const [form, setForm] = useState({ addressText: '', kind: DeviceKind.TUNER })
    const { isPending, error, startRequest, resetRequest } = useDeviceRequest()

    function updateForm(changes) {
        resetRequest()
        setForm({ ...form, ...changes })
    }

    function submitForm() {
        startRequest(async (signal) => {
            const hadTuner = household.state.devices.some(isTuner)
            const device = await household.addDeviceByAddress(form.addressText, { kind: form.kind, signal })
            screenReader.announce(`${device.name} added`)
            if (isTuner(device) && !hadTuner) resetToOnNow()
            else navigation.goBack()
        })
    }

    return (
        <ScrollPage>
            <OptionGroup
                label="Device type"
                options={KIND_OPTIONS}
                selectedId={form.kind}
                onSelect={(kind) => updateForm({ kind })}
            />
            <TextField
                label="IP address"
                value={form.addressText}
                errorText={error && describeAddError(error, form.kind)}
                autoFocus
                autoCapitalize="none"
                keyboardType={KEYBOARD_TYPE}
                enterKeyHint="done"
                onChangeText={(addressText) => updateForm({ addressText })}
                onSubmitEditing={submitForm}
            />
            <Button label="Add device" isBusy={isPending} onPress={submitForm} />
            <AppText variant="detail" color="secondaryText">
                Your router&apos;s list of connected devices shows the address. If the device uses a port of its own, add it
                after a colon, like 192.168.1.20:8089.
            </AppText>
        </ScrollPage>
    )
}
