import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useEffect, useState } from 'react'
import { ActivityIndicator, StyleSheet, View } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'
import { isTuner } from '../../common/device.js'
import { AppText } from '../../comp/app-text.js'
import { Button } from '../../comp/button.js'
import { EmptyState } from '../../comp/empty-state.js'
import { ScrollPage } from '../../comp/scroll-page.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { colors, spacing } from '../../comp/theme.js'
import { hasGuideServer } from '../../household/guide/guide-sources.js'
import { Route } from '../routes.js'
import { HouseholdBanners } from '../shared/household-banners.js'
import { GuideGrid } from './guide-grid.js'

// One frame.
const GRID_DELAY_MS = 16
const TEXTS_BY_GUIDE_STATUS = {
    reading: 'Updating listings…',
    'waiting-for-tuner': 'Listings update when a spare tuner is free.',
}

function describeGuideStatus(state) {
    const cableTuner = !hasGuideServer(state) && state.devices.find((device) => device.isCableCard)
    const cableText = cableTuner && `Listings for ${cableTuner.name} need a DVR server with a guide. Add one in Settings.`
    return [cableText, TEXTS_BY_GUIDE_STATUS[state.guideStatus]].filter(Boolean).join(' ')
}

export function GuidePage({ navigation }) {
    const { household, clock } = useServices()
    const state = useHouseholdState()
    const statusText = describeGuideStatus(state)
    // The tab responds to its tap first, and the grid follows in a render of its own.
    const [canRenderGrid, setCanRenderGrid] = useState(false)
    useEffect(() => clock.startTimeout(() => setCanRenderGrid(true), GRID_DELAY_MS), [clock])
    useFocusEffect(
        useCallback(() => {
            household.setGuideVisible(true)
            return () => household.setGuideVisible(false)
        }, [household]),
    )

    if (state.channels.length === 0) {
        return (
            <ScrollPage>
                <EmptyState
                    icon="grid"
                    title="No channels yet"
                    message="Add a tuner in Settings, and its channels appear here."
                >
                    <Button label="Go to Settings" onPress={() => navigation.navigate(Route.SETTINGS)} />
                </EmptyState>
            </ScrollPage>
        )
    }
    return (
        <SafeAreaView edges={['left', 'right']} style={styles.page}>
            <View style={styles.banners}>
                <HouseholdBanners isRelevantDevice={isTuner} />
            </View>
            <View style={styles.page}>
                {!canRenderGrid && <ActivityIndicator aria-hidden color={colors.accent} style={styles.page} />}
                {canRenderGrid && (
                    <GuideGrid channels={state.channels} programmesByChannelId={state.programmesByChannelId} />
                )}
            </View>
            {statusText !== '' && (
                <AppText variant="small" color="secondaryText" style={styles.status}>
                    {statusText}
                </AppText>
            )}
        </SafeAreaView>
    )
}

const styles = StyleSheet.create({
    page: { flex: 1 },
    banners: { paddingHorizontal: spacing.large },
    status: { paddingHorizontal: spacing.large, paddingVertical: spacing.small },
})
