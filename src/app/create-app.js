import { ServicesContext } from '../comp/services.js'
import { Household } from '../household/household.js'
import { createPlayer } from '../player/create-player.js'
import { AppRoot } from './app-root.js'

/** Builds the app from an entry point's platform implementations (docs/architecture.md), and returns its root component. */
export function createApp(platform) {
    const household = new Household(platform)
    const player = createPlayer({ ...platform, household })
    const { clock, videoViews, screenReader, keepScreenAwake, subscribeToNetwork } = platform
    const services = { household, player, clock, videoViews, screenReader, keepScreenAwake, subscribeToNetwork }

    return function App() {
        return (
            <ServicesContext value={services}>
                <AppRoot />
            </ServicesContext>
        )
    }
}
