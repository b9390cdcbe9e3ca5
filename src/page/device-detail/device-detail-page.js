import { isTuner } from '../../common/device.js'
import { useHouseholdState } from '../../comp/services.js'
import { findDevice } from '../../household/household-state.js'
import { DvrDetail } from './dvr-detail.js'
import { TunerDetail } from './tuner-detail.js'

export function DeviceDetailPage({ route }) {
    const device = findDevice(useHouseholdState(), route.params.deviceId)
    if (!device) return null
    return isTuner(device) ? <TunerDetail device={device} /> : <DvrDetail device={device} />
}
