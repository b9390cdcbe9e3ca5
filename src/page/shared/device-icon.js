import { DeviceKind } from '../../common/device.js'
import { Icon } from '../../comp/icon.js'
import { colors } from '../../comp/theme.js'

export function DeviceIcon({ device }) {
    const color = device.isLegacy ? colors.secondaryText : colors.accent
    return <Icon name={device.kind === DeviceKind.DVR ? 'server' : 'tuner'} color={color} size={28} />
}
