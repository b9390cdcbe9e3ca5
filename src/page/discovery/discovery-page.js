import { Linking, Platform, StyleSheet, View } from 'react-native'
import { isTuner } from '../../common/device.js'
import { ButtonRow } from '../../comp/button-row.js'
import { Button } from '../../comp/button.js'
import { EmptyState } from '../../comp/empty-state.js'
import { useAnnouncement } from '../../comp/screen-reader-hooks.js'
import { ScrollPage } from '../../comp/scroll-page.js'
import { useHouseholdState } from '../../comp/services.js'
import { spacing } from '../../comp/theme.js'
import { Route } from '../routes.js'
import { useAppNavigation } from '../shared/use-app-navigation.js'
import { FoundDeviceRow } from './found-device-row.js'
import { SearchProgress } from './search-progress.js'
import { useDeviceSearch } from './use-device-search.js'
import { WelcomeHeader } from './welcome-header.js'

const HAS_LOCAL_NETWORK_PERMISSION = Platform.OS === 'ios'
const OFF_WIFI_STATE = {
    icon: 'wifiOff',
    title: 'Connect to your home Wi-Fi',
    message: 'The search starts by itself once you are on the same network as your tuner.',
}
const NO_TUNERS_STATE = {
    icon: 'search',
    title: 'No tuners found on this network',
    message:
        'Check that the tuner is switched on and plugged into your router. If it is on another part of your network, add it by IP.' +
        (HAS_LOCAL_NETWORK_PERMISSION ? ' Local Network must also be on for Rooftop in the Settings app.' : ''),
}

export function DiscoveryPage({ navigation }) {
    const { network, devices: savedDevices } = useHouseholdState()
    const { resetToOnNow } = useAppNavigation()
    const { devices, progress, isSearching, isInitialResultDue, restartSearch } = useDeviceSearch()
    const isFirstRun = navigation.getState().routes[0].name === Route.DISCOVERY
    const hasNoTuners = network.isOnLan && isInitialResultDue && !devices.some(isTuner)
    const emptyState = network.isOnLan ? hasNoTuners && NO_TUNERS_STATE : OFF_WIFI_STATE
    const openAddByIp = () => navigation.navigate(Route.ADD_BY_IP)
    useAnnouncement(emptyState && emptyState.title)

    return (
        <ScrollPage>
            {isFirstRun && !emptyState && <WelcomeHeader />}
            {network.isOnLan && (
                <View style={styles.results}>
                    <SearchProgress
                        label={isSearching ? 'Searching your network…' : 'Search finished'}
                        progress={isSearching ? progress : 1}
                    />
                    {devices.map((device) => (
                        <FoundDeviceRow key={device.id} device={device} onAddByIp={openAddByIp} />
                    ))}
                </View>
            )}
            {emptyState && <EmptyState {...emptyState} />}
            <ButtonRow>
                {hasNoTuners && <Button label="Retry" onPress={restartSearch} />}
                {!emptyState && !isSearching && <Button label="Search again" variant="secondary" onPress={restartSearch} />}
                <Button label="Add by IP" variant="secondary" onPress={openAddByIp} />
                {hasNoTuners && HAS_LOCAL_NETWORK_PERMISSION && (
                    <Button label="Open Settings app" variant="secondary" onPress={() => Linking.openSettings()} />
                )}
                {isFirstRun && savedDevices.length > 0 && <Button label="Continue" onPress={resetToOnNow} />}
            </ButtonRow>
        </ScrollPage>
    )
}

const styles = StyleSheet.create({
    results: { gap: spacing.small },
})
