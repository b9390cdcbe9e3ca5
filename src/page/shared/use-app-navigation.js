import { useNavigation } from '@react-navigation/native'
import { useMemo } from 'react'
import { useControls } from '../../comp/services.js'
import { Route } from '../routes.js'

/** The navigation steps that several pages share. */
export function useAppNavigation() {
    const navigation = useNavigation()
    const controls = useControls()
    return useMemo(
        () => ({
            watchChannel(channelId) {
                controls.tune(channelId)
                navigation.navigate(Route.PLAYER)
            },
            watchRecording(recording) {
                controls.playRecording(recording)
                navigation.navigate(Route.PLAYER)
            },
            openChannelInfo: (channelId) => navigation.navigate(Route.CHANNEL_INFO, { channelId }),
            resetToOnNow: () => navigation.reset({ index: 0, routes: [{ name: Route.TABS }] }),
        }),
        [navigation, controls],
    )
}
