import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { AccessibilityInfo, BackHandler } from 'react-native'
import '../../../index.js'

// React renders when an act scope ends, so time passes in steps that let the player see its own updates.
const STEP_MS = 500

const hardwareBackListeners = []
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    hardwareBackListeners.push(listener)
    return { remove() {} }
})

export async function advanceTime(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS)
        await act(() => jest.advanceTimersByTimeAsync(STEP_MS))
}

/** Renders the component that index.js registered. Its household and player last for the whole test file. */
export async function launchApp() {
    jest.useFakeTimers()
    AccessibilityInfo.isScreenReaderEnabled.mockResolvedValue(true)
    render(<globalThis.RegisteredApp />)
    await advanceTime(1000)
}

export async function activateControl(label) {
    fireEvent.press(screen.getByLabelText(label))
    await advanceTime(STEP_MS)
}

/** Performs an action that the element offers, found by the name that a screen reader speaks. */
export async function performAction(elementLabel, actionLabel) {
    const element = screen.getByLabelText(elementLabel)
    const { name } = element.props.accessibilityActions.find((action) => (action.label ?? action.name) === actionLabel)
    fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName: name } })
    await advanceTime(1000)
}

export function getLastAnnouncement() {
    return AccessibilityInfo.announceForAccessibility.mock.lastCall[0]
}

/** From first launch: adds the tuner, makes channels 4 and 9 favorites, and watches 4. */
export async function launchAndWatch() {
    await launchApp()
    await activateControl(/^HDHomeRun PRIME/)
    await activateControl('Guide')
    for (const number of ['4', '9']) {
        await activateControl(`${number} News, channel info`)
        await activateControl('Favourite')
        await pressHardwareBack()
    }
    await activateControl('On Now')
    await activateControl('4 News, No guide data')
    await advanceTime(3000)
}

export async function pressHardwareBack() {
    act(() => hardwareBackListeners.findLast((listener) => listener()))
    await advanceTime(STEP_MS)
}
