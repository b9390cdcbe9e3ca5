import { formatChannelName, formatTitle } from '../comp/format.js'
import { ScrollPage } from '../comp/scroll-page.js'
import { useHouseholdState } from '../comp/services.js'
import { isAiring } from '../household/guide/programme-list.js'
import { findChannel } from '../household/household-state.js'
import { ChannelHeading } from './shared/channel-heading.js'
import { HouseholdBanners } from './shared/household-banners.js'
import { ProgrammeSummary } from './shared/programme-summary.js'
import { useNow } from './shared/use-now.js'
import { WatchButton } from './shared/watch-button.js'

export function ProgrammeDetailPage({ route }) {
    const state = useHouseholdState()
    const nowMs = useNow()
    const tappedProgramme = route.params.programme
    const channel = findChannel(state, tappedProgramme.channelId)
    if (!channel) return null

    // The description can arrive while this page is open, and the programme leaves the guide when it ends.
    const programme =
        state.programmesByChannelId.get(channel.id)?.find(({ startAt }) => startAt === tappedProgramme.startAt) ??
        tappedProgramme

    return (
        <ScrollPage>
            <HouseholdBanners isRelevantDevice={(device) => device.id === channel.deviceId} />
            <ChannelHeading channel={channel} title={formatTitle(programme)} subtitle={formatChannelName(channel)} />
            {isAiring(programme, nowMs) && <WatchButton channel={channel} />}
            <ProgrammeSummary programme={programme} nowMs={nowMs} />
        </ScrollPage>
    )
}
