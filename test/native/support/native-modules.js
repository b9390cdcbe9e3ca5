// Replaces only the modules that need native code. Everything in index.js and src/ runs as it does on a phone.

jest.mock('@react-native-async-storage/async-storage', () =>
    require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default)
jest.mock('expo/fetch', () => ({ fetch: jest.fn(require('./mock-fetch.js').mockFetch) }))
jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    registerRootComponent: (App) => (globalThis.RegisteredApp = App),
}))
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), impactAsync: jest.fn(async () => {}) }))
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: 'VideoView' }))

jest.mock('expo-network', () => ({
    ...jest.requireActual('expo-network'),
    getNetworkStateAsync: jest.fn(async () => ({ type: 'WIFI' })),
    getIpAddressAsync: jest.fn(async () => '192.168.1.23'),
    addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}))

jest.mock('expo-file-system', () => {
    const writeBytes = jest.fn()
    class File {
        exists = true
        size = 0
        constructor(directory, name) {
            this.uri = `${directory.uri}/${name}`
        }
        create() {}
        delete() {}
        open() {
            return { writeBytes: (bytes) => writeBytes(bytes.length), close() {} }
        }
    }
    return {
        File,
        Directory: File,
        FileMode: { ReadWrite: 'rw' },
        Paths: { cache: { uri: 'file:///cache' }, availableDiskSpace: 50e9 },
        writeBytes,
    }
})

jest.mock('expo-libvlc-player', () => ({ LibVlcPlayerView: require('./mock-vlc-view.js').MockVlcView }))
