import appConfig from '../../../app.json'
import { ButtonRow } from '../../comp/button-row.js'
import { Button } from '../../comp/button.js'
import { Icon } from '../../comp/icon.js'
import { ListRow } from '../../comp/list-row.js'
import { ScrollPage } from '../../comp/scroll-page.js'
import { Section } from '../../comp/section.js'
import { useHouseholdState } from '../../comp/services.js'
import { colors } from '../../comp/theme.js'
import { Route } from '../routes.js'
import { HouseholdBanners } from '../shared/household-banners.js'
import { BufferCapStepper } from './buffer-cap-stepper.js'
import { CaptionStylePicker } from './caption-style-picker.js'
import { SavedDeviceRow } from './saved-device-row.js'

export function SettingsPage({ navigation }) {
    const { devices } = useHouseholdState()
    const devicesDescription =
        devices.length > 0
            ? 'Open a tuner to choose favourites, or a DVR server to play recordings.'
            : 'No devices yet. Search your network, or add one by its address.'

    return (
        <ScrollPage>
            <Section title="Devices" description={devicesDescription}>
                <HouseholdBanners isRelevantDevice={() => true} />
                {devices.map((device) => (
                    <SavedDeviceRow
                        key={device.id}
                        device={device}
                        onPress={() => navigation.navigate(Route.DEVICE_DETAIL, { deviceId: device.id })}
                    />
                ))}
                <ButtonRow>
                    <Button
                        label="Rediscover"
                        icon="search"
                        variant="secondary"
                        onPress={() => navigation.navigate(Route.DISCOVERY)}
                    />
                    <Button
                        label="Add by IP"
                        icon="plus"
                        variant="secondary"
                        onPress={() => navigation.navigate(Route.ADD_BY_IP)}
                    />
                </ButtonRow>
            </Section>
            <Section
                title="Pause and rewind"
                description="An hour of HD takes up to 9 GB while you watch. Less is kept when storage runs low. A change applies from the next channel you tune."
            >
                <BufferCapStepper />
            </Section>
            <Section title="Caption style">
                <CaptionStylePicker />
            </Section>
            <Section title="About" description={`Rooftop ${appConfig.expo.version}`}>
                <ListRow
                    title="Licences"
                    details={['libVLC (LGPL 2.1) and IBM Plex Sans (OFL 1.1)']}
                    trailing={<Icon name="chevron" color={colors.secondaryText} />}
                    onPress={() => navigation.navigate(Route.LICENCES)}
                />
            </Section>
        </ScrollPage>
    )
}
