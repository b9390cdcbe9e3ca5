import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'

const KEEP_AWAKE_TAG = 'player'

// On Android both calls reject if the activity is gone, and then there is no screen to keep awake.
function ignoreMissingActivity() {}

/** Returns a function that lets the screen sleep again. */
export function keepScreenAwake() {
    activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(ignoreMissingActivity)
    return () => {
        deactivateKeepAwake(KEEP_AWAKE_TAG).catch(ignoreMissingActivity)
    }
}
