import { formatChannelName, formatTitle } from '../../comp/format.js'
import { useHouseholdState, useSession } from '../../comp/services.js'
import { findChannel } from '../../household/household-state.js'

/** The name of the open channel, or the title of the open recording. */
export function usePlaybackTitle() {
    const { channelId, recording } = useSession()
    const channel = findChannel(useHouseholdState(), channelId)
    if (recording) return formatTitle(recording)
    return channel ? formatChannelName(channel) : ''
}
