import { AccessibilityInfo } from 'react-native'

export const screenReader = {
    /** Calls `listener(isEnabled)` with the current state and on every change. Returns the unsubscriber. */
    subscribe(listener) {
        AccessibilityInfo.isScreenReaderEnabled().then(listener)
        const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
        return () => subscription.remove()
    },

    /** An announcement interrupts speech unless `shouldQueue` is set. */
    announce(text, { shouldQueue = false } = {}) {
        if (shouldQueue) AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true })
        else AccessibilityInfo.announceForAccessibility(text)
    },

    focusView(view) {
        AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
    },
}
