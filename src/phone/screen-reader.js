import { AccessibilityInfo } from 'react-native'

export const screenReader = {
    /** Calls `listener(isEnabled)` with the current state and on every change. Returns the unsubscriber. */
    subscribe(listener) {
        AccessibilityInfo.isScreenReaderEnabled().then(listener)
        const subscription = AccessibilityInfo.addEventListener('screenReaderChanged', listener)
        return () => subscription.remove()
    },

    announce(text) {
        AccessibilityInfo.announceForAccessibility(text)
    },

    focusView(view) {
        AccessibilityInfo.sendAccessibilityEvent(view, 'focus')
    },
}
