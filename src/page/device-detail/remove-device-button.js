import { useNavigation } from '@react-navigation/native'
import { useRef, useState } from 'react'
import { isTuner } from '../../common/device.js'
import { Button } from '../../comp/button.js'
import { Dialog } from '../../comp/dialog.js'
import { useServices } from '../../comp/services.js'

export function RemoveDeviceButton({ device }) {
    const { household, screenReader } = useServices()
    const navigation = useNavigation()
    const buttonRef = useRef(null)
    const [isConfirming, setIsConfirming] = useState(false)
    const message = isTuner(device)
        ? 'Its channels, favourites and guide will be removed from Rooftop.'
        : 'Its recordings stay on the server.'

    function removeDevice() {
        setIsConfirming(false)
        screenReader.announce(`${device.name} removed`)
        navigation.goBack()
        household.removeDevice(device.id)
    }

    return (
        <>
            <Button ref={buttonRef} label="Remove device" variant="destructive" onPress={() => setIsConfirming(true)} />
            {isConfirming && (
                <Dialog
                    title={`Remove ${device.name}?`}
                    message={message}
                    openerRef={buttonRef}
                    onDismiss={() => setIsConfirming(false)}
                >
                    <Button label="Cancel" variant="secondary" onPress={() => setIsConfirming(false)} />
                    <Button label="Remove" variant="destructive" onPress={removeDevice} />
                </Dialog>
            )}
        </>
    )
}
