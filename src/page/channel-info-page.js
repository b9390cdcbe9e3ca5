import { ButtonRow } from '../comp/button-row.js'
import { Button } from '../comp/button.js'
import { formatChannelName, formatTime, formatTitle, joinDetails } from '../comp/format.js'
import { PropertyList } from '../comp/property-list.js'
import { ScrollPage } from '../comp/scroll-page.js'
import { Section } from '../comp/section.js'
import { useHouseholdState, useServices } from '../comp/services.js'
import { colors } from '../comp/theme.js'
import { getCurrentAndUpcoming } from '../household/guide/programme-list.js'
import { findChannel, findDevice } from '../household/household-state.js'
import { ChannelHeading } from './shared/channel-heading.js'
import { HouseholdBanners } from './shared/household-banners.js'
import { ProgrammeSummary } from './shared/programme-summary.js'
import { useNow } from './shared/use-now.js'
import { WatchButton } from './shared/watch-button.js'

const UPCOMING_PROGRAMME_COUNT = 3

export function ChannelInfoPage({ route }) {
    const { household } = useServices()
    const state = useHouseholdState()
    const nowMs = useNow()
    const channel = findChannel(state, route.params.channelId)
    if (!channel) return null

    const { current, upcoming } = getCurrentAndUpcoming(state.programmesByChannelId.get(channel.id), nowMs)
    const upcomingEntries = upcoming
        .slice(0, UPCOMING_PROGRAMME_COUNT)
        .map((programme) => [formatTime(programme.startAt), formatTitle(programme)])
    const subtitle = joinDetails([channel.isHd && 'HD', findDevice(state, channel.deviceId).name])

    return (
        <ScrollPage>
            <HouseholdBanners isRelevantDevice={(device) => device.id === channel.deviceId} />
            <ChannelHeading channel={channel} title={formatChannelName(channel)} subtitle={subtitle} />
            <ButtonRow>
                <WatchButton channel={channel} />
                {(!channel.isDrm || channel.isFavorite) && (
                    <Button
                        label="Favourite"
                        role="switch"
                        aria-checked={channel.isFavorite}
                        icon={channel.isFavorite ? 'filledStar' : 'star'}
                        iconColor={channel.isFavorite ? colors.accent : colors.text}
                        variant="secondary"
                        onPress={() => household.toggleFavorite(channel.id)}
                    />
                )}
            </ButtonRow>
            <Section title="Now" description={current ? undefined : 'No guide data'}>
                {current && <ProgrammeSummary programme={current} title={formatTitle(current)} nowMs={nowMs} />}
            </Section>
            {upcomingEntries.length > 0 && (
                <Section title="Next">
                    <PropertyList entries={upcomingEntries} />
                </Section>
            )}
        </ScrollPage>
    )
}
