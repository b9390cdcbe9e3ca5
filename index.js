import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { fetch } from 'expo/fetch'
import { createApp } from './src/app/create-app.js'
import { systemClock } from './src/common/clock.js'
import { DeviceClient } from './src/device/device-client.js'
import { cacheFiles } from './src/phone/cache-files.js'
import { haptics } from './src/phone/haptics.js'
import { HlsVideoView } from './src/phone/hls-video-view.js'
import { keepScreenAwake } from './src/phone/keep-screen-awake.js'
import { subscribeToNetwork } from './src/phone/network.js'
import { screenReader } from './src/phone/screen-reader.js'
import { VLC_PROFILE, VlcVideoView } from './src/phone/vlc-video-view.js'

registerRootComponent(
    createApp({
        clock: systemClock,
        deviceClient: new DeviceClient({ fetch, clock: systemClock }),
        keyValueStorage: AsyncStorage,
        files: cacheFiles,
        videoViews: { vlc: VlcVideoView, hls: HlsVideoView },
        vlcProfile: VLC_PROFILE,
        subscribeToNetwork,
        haptics,
        screenReader,
        keepScreenAwake,
    }),
)
