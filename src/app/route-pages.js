import { AddByIpPage } from '../page/add-by-ip-page.js'
import { ChannelInfoPage } from '../page/channel-info-page.js'
import { DeviceDetailPage } from '../page/device-detail/device-detail-page.js'
import { DiscoveryPage } from '../page/discovery/discovery-page.js'
import { GuidePage } from '../page/guide/guide-page.js'
import { LicencesPage } from '../page/licences-page.js'
import { OnNowPage } from '../page/on-now-page.js'
import { PlayerPage } from '../page/player/player-page.js'
import { ProgrammeDetailPage } from '../page/programme-detail-page.js'
import { Route } from '../page/routes.js'
import { SettingsPage } from '../page/settings/settings-page.js'

export const TAB_PAGES = [
    { name: Route.ON_NOW, component: OnNowPage, title: 'On Now', icon: 'television' },
    { name: Route.GUIDE, component: GuidePage, title: 'Guide', icon: 'grid' },
    { name: Route.SETTINGS, component: SettingsPage, title: 'Settings', icon: 'sliders' },
]

export const STACK_PAGES = [
    { name: Route.DISCOVERY, component: DiscoveryPage, options: { title: 'Find your tuner' } },
    { name: Route.ADD_BY_IP, component: AddByIpPage, options: { title: 'Add by IP' } },
    { name: Route.DEVICE_DETAIL, component: DeviceDetailPage, options: { title: 'Device' } },
    { name: Route.CHANNEL_INFO, component: ChannelInfoPage, options: { title: 'Channel Info' } },
    { name: Route.PROGRAMME_DETAIL, component: ProgrammeDetailPage, options: { title: 'Programme' } },
    { name: Route.LICENCES, component: LicencesPage, options: { title: 'Licences' } },
    {
        name: Route.PLAYER,
        component: PlayerPage,
        // The iOS back gesture would conflict with the swipe that skips ahead.
        options: {
            title: 'Player',
            headerShown: false,
            gestureEnabled: false,
            animation: 'fade',
            autoHideHomeIndicator: true,
        },
    },
]
