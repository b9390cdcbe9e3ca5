import { Banner } from '../../comp/banner.js'
import { Button } from '../../comp/button.js'
import { PROTECTED_CHANNEL_TEXT } from './device-text.js'
import { useAppNavigation } from './use-app-navigation.js'

export function WatchButton({ channel }) {
    const { watchChannel } = useAppNavigation()
    if (channel.isDrm) return <Banner icon="lock" text={PROTECTED_CHANNEL_TEXT} />
    return <Button label="Watch" icon="play" onPress={() => watchChannel(channel.id)} />
}
