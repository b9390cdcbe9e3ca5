import { getChannelId, startHttpHome } from '../../support/home-fixture.js'
import { startPlayer } from '../../support/player-fixture.js'
import { waitUntil } from '../../support/wait-until.js'
import { OutputLog } from './output-log.js'
import { VlcView } from './vlc-view.js'

/**
 * The app's player on real HTTP, a real file and the real libVLC.
 * The app expects `fileCachingMs`; libVLC applies `forcedCachingMs`.
 */
export async function startEnginePlayer(context, { fileCachingMs = 300, forcedCachingMs = fileCachingMs, ...options } = {}) {
    const home = await startHttpHome(context)
    const output = new OutputLog()
    const createView = (props) => new VlcView(props, { output, gatewayOrigin: home.gatewayOrigin, forcedCachingMs })
    const player = await startPlayer(context, home, { createView, fileCachingMs, ...options })

    // The first picture is the first keyframe, which is time 0 on the buffer's timeline.
    let timelineOriginMs = 0
    return {
        ...player,
        output,

        async tuneAndWaitForPicture(channelNumber) {
            const startMs = performance.now()
            player.controls.tune(getChannelId(player.household, channelNumber))
            await waitUntil(() => output.getPicturesSince(startMs).length > 0)
            timelineOriginMs = output.pictureTimeMs
        },

        /** The time of the decoded picture on the session's timeline. */
        getPictureMs: () => output.pictureTimeMs - timelineOriginMs,
    }
}
