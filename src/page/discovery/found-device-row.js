import { ActivityIndicator } from 'react-native'
import { isTuner } from '../../common/device.js'
import { Banner } from '../../comp/banner.js'
import { Icon } from '../../comp/icon.js'
import { ListRow } from '../../comp/list-row.js'
import { useAnnouncement } from '../../comp/screen-reader-hooks.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
import { findDevice } from '../../household/household-state.js'
import { DeviceIcon } from '../shared/device-icon.js'
import { describeDevice, describeDeviceError, describeLegacyTuner } from '../shared/device-text.js'
import { useAppNavigation } from '../shared/use-app-navigation.js'
import { useDeviceRequest } from '../shared/use-device-request.js'

export function FoundDeviceRow({ device, onAddByIp }) {
    const { household, screenReader } = useServices()
    const { resetToOnNow } = useAppNavigation()
    const isSaved = findDevice(useHouseholdState(), device.id) !== undefined
    const { isPending, error, startRequest } = useDeviceRequest()
    const errorText = error && describeDeviceError(error)
    useAnnouncement(errorText)

    function addDevice() {
        // The add is not aborted when this screen closes, so that tapping two tuners in a row saves both.
        startRequest(async (signal) => {
            const hadTuner = household.state.devices.some(isTuner)
            await household.addDevice(device)
            screenReader.announce(`${device.name} added`)
            if (isTuner(device) && !hadTuner && !signal.aborted) resetToOnNow()
        })
    }

    const rowProps = { title: device.name, leading: <DeviceIcon device={device} /> }
    if (device.isLegacy) {
        return (
            <ListRow
                {...rowProps}
                details={[describeDevice(device), describeLegacyTuner(device.model)]}
                trailing={<Icon name="chevron" color={colors.secondaryText} />}
                onPress={onAddByIp}
            />
        )
    }
    const statusIcon = isSaved ? <Icon name="check" color={colors.success} /> : <Icon name="plus" color={colors.accent} />
    return (
        <>
            <ListRow
                {...rowProps}
                details={[describeDevice(device), isSaved && 'Added']}
                trailing={isPending ? <ActivityIndicator aria-hidden color={colors.accent} /> : statusIcon}
                aria-busy={isPending}
                onPress={addDevice}
            />
            {errorText && <Banner text={errorText} />}
        </>
    )
}
