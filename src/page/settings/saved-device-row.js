import { DeviceStatus } from '../../common/device.js'
import { AppText } from '../../comp/app-text.js'
import { createLabel } from '../../comp/format.js'
import { ListRow } from '../../comp/list-row.js'
import { DeviceIcon } from '../shared/device-icon.js'
import { describeDevice, describeDeviceStatus } from '../shared/device-text.js'

export function SavedDeviceRow({ device, onPress }) {
    const statusText = describeDeviceStatus(device)
    return (
        <ListRow
            aria-label={createLabel([device.name, describeDevice(device), statusText])}
            title={device.name}
            details={[describeDevice(device)]}
            leading={<DeviceIcon device={device} />}
            trailing={
                <AppText
                    variant="label"
                    color={device.status === DeviceStatus.ONLINE ? 'success' : 'error'}
                    maxFontSizeMultiplier={1.3}
                >
                    {statusText}
                </AppText>
            }
            onPress={onPress}
        />
    )
}
