import { createFakeTimeHome, getChannelId } from '../../support/home-fixture.js'
import { startPlayer } from '../../support/player-fixture.js'
import { FakeVideoView } from './fake-video-view.js'

/** The app's player on the simulated home, a real file, a fake clock and a FakeVideoView. */
export async function createFakeTimePlayer(context, { home = createFakeTimeHome(), ...options } = {}) {
    const viewFaults = { isFailing: false, isUnresponsive: false }
    const createView = (props) => new FakeVideoView(props, { clock: home.clock, faults: viewFaults })
    const player = await startPlayer(context, home, { createView, ...options })
    const tuneChannel = (channelNumber) => player.controls.tune(getChannelId(player.household, channelNumber))
    return {
        ...player,
        viewFaults,
        tuneChannel,
        getPictureMs: () => player.viewHost.currentView.pictureMs,

        async watchChannel(channelNumber, durationMs = 0) {
            tuneChannel(channelNumber)
            await home.clock.advanceUntil(() => player.session.state === 'playing')
            await home.clock.advance(durationMs)
        },

        async pauseFor(durationMs) {
            player.controls.togglePause()
            await home.clock.advance(durationMs)
            player.controls.togglePause()
        },
    }
}

/** A player that has watched channel 7.1 live for `watchedMs`. Its keyframes are 1 s apart. */
export async function startWatching(context, watchedMs = 10_000, options) {
    const player = await createFakeTimePlayer(context, options)
    await player.watchChannel('7.1', watchedMs)
    return player
}
