/** Returns a controller that also aborts with `parentSignal`. Abort it when done, to remove its listener from the parent. */
export function createChildAbortController(parentSignal) {
    const controller = new AbortController()
    if (parentSignal?.aborted) {
        controller.abort()
    } else if (parentSignal) {
        const abortChild = () => controller.abort()
        parentSignal.addEventListener('abort', abortChild)
        controller.signal.addEventListener('abort', () => parentSignal.removeEventListener('abort', abortChild))
    }
    return controller
}
