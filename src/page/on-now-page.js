import { useWindowDimensions } from 'react-native'
import { isTuner } from '../common/device.js'
import { Button } from '../comp/button.js'
import { EmptyState } from '../comp/empty-state.js'
import { ListPage } from '../comp/list-page.js'
import { useHouseholdState } from '../comp/services.js'
import { listFavorites } from '../household/household-state.js'
import { Route } from './routes.js'
import { HouseholdBanners } from './shared/household-banners.js'
import { NowNextRow } from './shared/now-next-row.js'
import { useAppNavigation } from './shared/use-app-navigation.js'
import { useNow } from './shared/use-now.js'

const MIN_WIDE_LAYOUT_WIDTH = 640
const NO_FAVORITES_TEXT = 'Open your tuner in Settings and tap the channels you watch most. The Guide has every channel.'
const NO_CHANNELS_TEXT = 'Add a tuner in Settings, then tap the channels you watch most.'

export function OnNowPage({ navigation }) {
    const { channels, programmesByChannelId } = useHouseholdState()
    const { watchChannel, openChannelInfo } = useAppNavigation()
    const { width, fontScale } = useWindowDimensions()
    const nowMs = useNow()

    return (
        <ListPage
            items={listFavorites(channels)}
            header={<HouseholdBanners isRelevantDevice={isTuner} />}
            emptyState={
                <EmptyState
                    icon="star"
                    title="No favourites yet"
                    message={channels.length > 0 ? NO_FAVORITES_TEXT : NO_CHANNELS_TEXT}
                >
                    <Button label="Go to Settings" onPress={() => navigation.navigate(Route.SETTINGS)} />
                </EmptyState>
            }
            renderItem={(channel) => (
                <NowNextRow
                    channel={channel}
                    programmes={programmesByChannelId.get(channel.id)}
                    nowMs={nowMs}
                    isWide={width / fontScale >= MIN_WIDE_LAYOUT_WIDTH}
                    onPress={() => watchChannel(channel.id)}
                    onOpenInfo={() => openChannelInfo(channel.id)}
                />
            )}
        />
    )
}
