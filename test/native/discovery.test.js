import { act, screen } from '@testing-library/react-native'
import { fetch } from 'expo/fetch'
import { AccessibilityInfo, AppState, Platform } from 'react-native'
import { mockFetch } from './support/mock-fetch.js'
import { advanceTime, launchApp } from './support/phone-app.js'

async function setAppState(appState) {
    await act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)))
}

test('a search that the local-network prompt blocked points to the setting, and runs again afterwards', async () => {
    fetch.mockRejectedValue(new Error('Local network prohibited'))
    await launchApp()
    await advanceTime(9000)
    expect(screen.getByText('No tuners found on this network')).toBeOnTheScreen()
    expect(screen.queryAllByText(/Local Network must also be on/)).toHaveLength(Platform.OS === 'ios' ? 1 : 0)

    await setAppState('inactive')
    fetch.mockImplementation(mockFetch)
    await setAppState('active')
    await advanceTime(500)
    expect(screen.getByLabelText(/^HDHomeRun PRIME/)).toBeOnTheScreen()
    expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual([
        ['Found HDHomeRun PRIME', { queue: true }],
    ])
})
