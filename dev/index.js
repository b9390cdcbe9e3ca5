import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { createApp } from '../src/app/create-app.js'
import { systemClock } from '../src/common/clock.js'
import { DeviceClient } from '../src/device/device-client.js'
import { CanvasVideoView } from './browser/canvas-video-view.js'
import { connectDevPanel } from './browser/dev-panel.js'
import { fetchFromHomeNetwork } from './browser/home-network-fetch.js'
import { originPrivateFiles } from './browser/origin-private-files.js'
import { haptics, keepScreenAwake, phoneState, screenReader, subscribeToNetwork } from './browser/simulated-phone.js'

connectDevPanel()
// Browser tests change and read the simulated phone through this.
window.simulatedPhone = phoneState

registerRootComponent(
    createApp({
        clock: systemClock,
        deviceClient: new DeviceClient({ fetch: fetchFromHomeNetwork, clock: systemClock }),
        keyValueStorage: AsyncStorage,
        files: originPrivateFiles,
        videoViews: { vlc: CanvasVideoView, hls: CanvasVideoView },
        vlcProfile: { fileCachingMs: 300, options: [] },
        subscribeToNetwork,
        haptics,
        screenReader,
        keepScreenAwake,
    }),
)
