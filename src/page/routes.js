export const Route = {
    TABS: 'Tabs',
    ON_NOW: 'OnNow',
    GUIDE: 'Guide',
    SETTINGS: 'Settings',
    DISCOVERY: 'Discovery',
    ADD_BY_IP: 'AddByIp',
    DEVICE_DETAIL: 'DeviceDetail',
    CHANNEL_INFO: 'ChannelInfo',
    PROGRAMME_DETAIL: 'ProgrammeDetail',
    LICENCES: 'Licences',
    PLAYER: 'Player',
}
