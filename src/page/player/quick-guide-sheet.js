import { EmptyState } from '../../comp/empty-state.js'
import { ItemList } from '../../comp/item-list.js'
import { useControls, useHouseholdState, useSession } from '../../comp/services.js'
import { Sheet } from '../../comp/sheet.js'
import { listFavorites } from '../../household/household-state.js'
import { NowNextRow } from '../shared/now-next-row.js'
import { useNow } from '../shared/use-now.js'

export function QuickGuideSheet({ openerRef, onClose }) {
    const { channels, programmesByChannelId } = useHouseholdState()
    const { channelId: playingChannelId } = useSession()
    const controls = useControls()
    const nowMs = useNow()
    const favorites = listFavorites(channels)
    const playingIndex = favorites.findIndex((channel) => channel.id === playingChannelId)

    function tuneChannel(channelId) {
        onClose()
        controls.tune(channelId)
    }

    return (
        <Sheet title="Quick Guide" openerRef={openerRef} onClose={onClose}>
            <ItemList
                items={favorites}
                initialIndex={Math.max(0, playingIndex)}
                emptyState={
                    <EmptyState
                        icon="star"
                        title="No favourites yet"
                        message="Choose them in Settings, on your tuner's page."
                    />
                }
                renderItem={(channel) => (
                    <NowNextRow
                        channel={channel}
                        programmes={programmesByChannelId.get(channel.id)}
                        nowMs={nowMs}
                        isPlaying={channel.id === playingChannelId}
                        onPress={() => tuneChannel(channel.id)}
                    />
                )}
            />
        </Sheet>
    )
}
