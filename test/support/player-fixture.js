import { createPlayer } from '../../src/player/create-player.js'
import { loadHousehold } from './home-fixture.js'
import { NodeFiles } from './node-files.js'
import { VideoViewHost } from './video-view-host.js'
import { waitUntil } from './wait-until.js'

/** The app's household and player on `home` and a real temporary directory, until `context` ends. */
export async function startPlayer(
    context,
    home,
    { createView, fileCachingMs = 300, files = new NodeFiles(), ...householdOptions },
) {
    const household = await loadHousehold(context, home, { deviceKeys: ['antennaTuner'], ...householdOptions })
    const haptics = { impactCount: 0, playLightImpact: () => haptics.impactCount++ }
    const { deviceClient, clock } = home
    const { session, controls } = createPlayer({
        household,
        deviceClient,
        files,
        haptics,
        clock,
        vlcProfile: { fileCachingMs, options: [] },
    })
    const viewHost = new VideoViewHost(session, createView)

    context.after(async () => {
        controls.close()
        await waitUntil(() => viewHost.viewsByKey.size === 0 && files.listFilePaths().length === 0)
        await Promise.all(viewHost.closePromises)
        files.removeDirectory()
    })
    return { home, tuner: home.antennaTuner, clock, household, files, haptics, session, controls, viewHost }
}
