// A command that no event confirms within this time is taken to have worked.
const COMMAND_TIMEOUT_MS = 1000

/**
 * Keeps libVLC's pause state equal to the requested one. On Android `pause()` toggles, and the wrapper also pauses by
 * itself, so a command is sent only when the reported state differs, and only one at a time.
 */
export class VlcPauseState {
    /** `sendCommand(shouldPause)` calls the native view. */
    constructor(sendCommand) {
        this.sendCommand = sendCommand
        this.shouldPause = false
        this.isPaused = false
        this.commandTimeoutId = null
    }

    requestState(shouldPause) {
        this.shouldPause = shouldPause
        if (this.commandTimeoutId !== null || shouldPause === this.isPaused) return
        this.commandTimeoutId = setTimeout(() => this.reportState(shouldPause), COMMAND_TIMEOUT_MS)
        this.sendCommand(shouldPause)
    }

    /** Returns true for a pause that was not requested. */
    reportState(isPaused) {
        const isInterruption = isPaused && !this.shouldPause && this.commandTimeoutId === null
        clearTimeout(this.commandTimeoutId)
        this.commandTimeoutId = null
        this.isPaused = isPaused
        this.requestState(this.shouldPause || isInterruption)
        return isInterruption
    }
}
