import { useCallback, useEffect } from 'react'
import { MINUTE_MS } from '../../common/number.js'
import { AppText } from '../../comp/app-text.js'
import { Banner } from '../../comp/banner.js'
import { Button } from '../../comp/button.js'
import { formatDate, formatDurationInWords, formatTime, formatTitle, joinDetails } from '../../comp/format.js'
import { Icon } from '../../comp/icon.js'
import { ListPage } from '../../comp/list-page.js'
import { ListRow } from '../../comp/list-row.js'
import { useAnnouncement } from '../../comp/screen-reader-hooks.js'
import { Section } from '../../comp/section.js'
import { useServices } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
import { describeDeviceError } from '../shared/device-text.js'
import { useAppNavigation } from '../shared/use-app-navigation.js'
import { useDeviceRequest } from '../shared/use-device-request.js'
import { DeviceSummary } from './device-summary.js'

function describeRecording({ episodeTitle, channelNumber, recordedAt, durationSec, isIncomplete }) {
    const lengthText = durationSec
        ? formatDurationInWords(Math.max(1, Math.round(durationSec / 60)) * MINUTE_MS)
        : 'Length unknown'
    return [
        joinDetails([episodeTitle, channelNumber && `Channel ${channelNumber}`]),
        joinDetails([
            recordedAt && `${formatDate(recordedAt)}, ${formatTime(recordedAt)}`,
            lengthText,
            isIncomplete && 'Incomplete',
        ]),
    ]
}

export function DvrDetail({ device }) {
    const { household } = useServices()
    const { watchRecording } = useAppNavigation()
    const { isPending, result: recordings, error, startRequest } = useDeviceRequest()
    const { id: deviceId, status } = device
    const errorText = error && describeDeviceError(error)
    useAnnouncement(errorText)

    const loadRecordings = useCallback(() => {
        startRequest((signal) => household.getRecordings(deviceId, { signal }))
    }, [startRequest, household, deviceId])
    useEffect(() => loadRecordings(), [loadRecordings, status])

    const header = (
        <DeviceSummary
            device={device}
            refreshButton={
                <Button label="Refresh recordings" variant="secondary" isBusy={isPending} onPress={loadRecordings} />
            }
        >
            <Section title="Recordings" />
        </DeviceSummary>
    )
    const emptyText = recordings ? "No recordings yet. Schedule them in the DVR server's own app." : 'Loading recordings…'

    return (
        <ListPage
            items={recordings ?? []}
            header={header}
            emptyState={
                errorText ? (
                    <Banner text={errorText} onRetry={loadRecordings} />
                ) : (
                    <AppText color="secondaryText">{emptyText}</AppText>
                )
            }
            renderItem={(recording) => (
                <ListRow
                    title={formatTitle(recording)}
                    details={describeRecording(recording)}
                    trailing={<Icon name="play" color={colors.accent} size={20} />}
                    onPress={() => watchRecording(recording)}
                />
            )}
        />
    )
}
