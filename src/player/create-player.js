import { PlaybackManager } from './playback-manager.js'
import { PlayerControls } from './player-controls.js'
import { createSession } from './session.js'

/** Returns the valtio `session` that pages read, and the `controls` that they call. */
export function createPlayer({ household, deviceClient, files, vlcProfile, haptics, clock }) {
    const session = createSession()
    const manager = new PlaybackManager({ session, household, deviceClient, files, vlcProfile, clock })
    return { session, controls: new PlayerControls({ session, manager, household, haptics, clock }) }
}
