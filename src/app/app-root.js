import { useFonts } from 'expo-font'
import { useEffect } from 'react'
import { AppState, StatusBar, StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { SafeAreaProvider } from 'react-native-safe-area-context'
import regularFont from '../../assets/font/ibm-plex-sans-regular.ttf'
import semiboldFont from '../../assets/font/ibm-plex-sans-semibold.ttf'
import { Button } from '../comp/button.js'
import { EmptyState } from '../comp/empty-state.js'
import { useHouseholdState, useServices } from '../comp/services.js'
import { colors, fonts } from '../comp/theme.js'
import { RootNavigator } from './root-navigator.js'

function useHouseholdLifecycle() {
    const { household, subscribeToNetwork } = useServices()
    useEffect(() => {
        const unsubscribeFromNetwork = subscribeToNetwork((network) => household.setNetwork(network))
        const appStateSubscription = AppState.addEventListener('change', (appState) => household.setAppState(appState))
        household.load()
        return () => {
            unsubscribeFromNetwork()
            appStateSubscription.remove()
        }
    }, [household, subscribeToNetwork])
}

export function AppRoot() {
    const { household } = useServices()
    const { isLoaded, hasStorageError } = useHouseholdState()
    const [areFontsLoaded, fontError] = useFonts({ [fonts.regular]: regularFont, [fonts.semibold]: semiboldFont })
    const canRenderText = areFontsLoaded || fontError !== null
    useHouseholdLifecycle()

    return (
        <GestureHandlerRootView style={styles.root} role="main">
            <StatusBar barStyle="light-content" />
            <SafeAreaProvider>
                {canRenderText && isLoaded && <RootNavigator />}
                {canRenderText && !isLoaded && hasStorageError && (
                    <EmptyState
                        icon="warning"
                        title="Your saved devices could not be read"
                        message="Free some storage, then try again."
                    >
                        <Button label="Retry" onPress={() => household.load()} />
                    </EmptyState>
                )}
            </SafeAreaProvider>
        </GestureHandlerRootView>
    )
}

const styles = StyleSheet.create({
    root: { flex: 1, backgroundColor: colors.background },
})
