import { StyleSheet, View } from 'react-native'
import { DeviceStatus } from '../../common/device.js'
import { Banner } from '../../comp/banner.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { spacing } from '../../comp/theme.js'
import { canContactDevice } from '../../household/household-state.js'
import { OFF_NETWORK_TEXT } from './device-text.js'

/** Reports a failed save, and those devices that match `isRelevantDevice` and cannot be reached. */
export function HouseholdBanners({ isRelevantDevice }) {
    const { household } = useServices()
    const state = useHouseholdState()
    const devices = state.devices.filter(isRelevantDevice)
    const isOffNetwork = devices.some((device) => !canContactDevice(state, device))
    const offlineDevices = isOffNetwork ? [] : devices.filter((device) => device.status === DeviceStatus.OFFLINE)
    if (!state.hasStorageError && !isOffNetwork && offlineDevices.length === 0) return null

    return (
        <View style={styles.banners}>
            {state.hasStorageError && (
                <Banner
                    text="Your latest changes could not be saved. Free some storage."
                    onRetry={() => household.saveChanges()}
                />
            )}
            {isOffNetwork && <Banner icon="wifiOff" text={`${OFF_NETWORK_TEXT}. Connect to its Wi-Fi to watch.`} />}
            {offlineDevices.map(({ id, name }) => (
                <Banner key={id} text={`${name} is offline. Check its power and network cable.`} />
            ))}
        </View>
    )
}

const styles = StyleSheet.create({
    banners: { gap: spacing.small, marginBottom: spacing.small },
})
