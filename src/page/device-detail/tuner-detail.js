import { useState } from 'react'
import { AppText } from '../../comp/app-text.js'
import { Banner } from '../../comp/banner.js'
import { Button } from '../../comp/button.js'
import { formatCount } from '../../comp/format.js'
import { ListPage } from '../../comp/list-page.js'
import { useAnnouncement } from '../../comp/screen-reader-hooks.js'
import { Section } from '../../comp/section.js'
import { useHouseholdState, useServices } from '../../comp/services.js'
import { TextField } from '../../comp/text-field.js'
import { filterChannels } from '../../household/channel-filter.js'
import { describeDeviceError } from '../shared/device-text.js'
import { useDeviceRequest } from '../shared/use-device-request.js'
import { DeviceSummary } from './device-summary.js'
import { LineupRow } from './lineup-row.js'

const MIN_FILTERABLE_CHANNEL_COUNT = 8

export function TunerDetail({ device }) {
    const { household } = useServices()
    const lineup = useHouseholdState().channels.filter((channel) => channel.deviceId === device.id)
    const [filterText, setFilterText] = useState('')
    const { isPending, result: isRefreshed, error, startRequest } = useDeviceRequest()
    const refreshText = error
        ? describeDeviceError(error)
        : isRefreshed && `Lineup refreshed: ${formatCount(lineup.length, 'channel')}.`
    useAnnouncement(refreshText)

    function refreshLineup() {
        startRequest((signal) => household.refreshLineup(device.id, { signal }).then(() => true))
    }

    const header = (
        <DeviceSummary
            device={device}
            refreshButton={<Button label="Refresh lineup" variant="secondary" isBusy={isPending} onPress={refreshLineup} />}
        >
            {refreshText && <Banner icon={error ? 'warning' : 'check'} text={refreshText} />}
            <Section title="Channels" description={lineup.length > 0 && 'Tap a channel to make it a favourite.'}>
                {(lineup.length >= MIN_FILTERABLE_CHANNEL_COUNT || filterText !== '') && (
                    <TextField
                        label="Filter by number or name"
                        value={filterText}
                        autoCapitalize="none"
                        enterKeyHint="search"
                        onChangeText={setFilterText}
                    />
                )}
            </Section>
        </DeviceSummary>
    )
    const emptyText =
        lineup.length > 0
            ? 'No channel matches that filter.'
            : `This tuner has no channels yet. Run a channel scan at http://${device.ip} in a browser, then refresh the lineup.`

    return (
        <ListPage
            items={filterChannels(lineup, filterText)}
            header={header}
            emptyState={<AppText color="secondaryText">{emptyText}</AppText>}
            renderItem={(channel) => <LineupRow channel={channel} />}
        />
    )
}
