import { proxy } from 'valtio/vanilla'
import { subscribeKey } from 'valtio/vanilla/utils'

export const phoneState = proxy({
    isOnWifi: true,
    isScreenReaderEnabled: false,
    isScreenKeptAwake: false,
    incomingCallCount: 0,
    hapticCount: 0,
    announcements: [],
})

export function subscribeToNetwork(listener) {
    const addressPromise = fetch('/phone-address').then((response) => response.text())
    async function reportNetwork() {
        const address = await addressPromise
        listener({ isOnLan: phoneState.isOnWifi, ipAddress: phoneState.isOnWifi ? address : null })
    }
    reportNetwork()
    return subscribeKey(phoneState, 'isOnWifi', reportNetwork)
}

export const haptics = {
    playLightImpact() {
        phoneState.hapticCount++
    },
}

export const screenReader = {
    subscribe(listener) {
        listener(phoneState.isScreenReaderEnabled)
        return subscribeKey(phoneState, 'isScreenReaderEnabled', listener)
    },

    announce(text) {
        phoneState.announcements.push(text)
    },

    focusView(element) {
        if (!phoneState.isScreenReaderEnabled) return
        if (!element.hasAttribute('tabindex')) element.tabIndex = -1
        element.focus()
    },
}

export function keepScreenAwake() {
    phoneState.isScreenKeptAwake = true
    return () => {
        phoneState.isScreenKeptAwake = false
    }
}
