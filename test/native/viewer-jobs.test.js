import { fireEvent, screen } from '@testing-library/react-native'
import { impactAsync } from 'expo-haptics'
import { fetch } from 'expo/fetch'
import { AccessibilityInfo, Platform } from 'react-native'
import { MockVlcView } from './support/mock-vlc-view.js'
import {
    activateControl,
    advanceTime,
    getLastAnnouncement,
    launchAndWatch,
    performAction,
    pressHardwareBack,
} from './support/phone-app.js'

const getVlcProps = () => screen.UNSAFE_getByType(MockVlcView).props
const listOpenStreams = () => fetch.mock.calls.filter(([url, { signal }]) => url.includes('/auto/') && !signal.aborted)

async function sendAccessibilityEvent(elementLabel, eventName) {
    fireEvent(screen.getByLabelText(elementLabel), eventName)
    await advanceTime(1000)
}

test("every viewer's job can be done on the phone entry by labels and actions alone", async () => {
    await launchAndWatch()
    expect(AccessibilityInfo.announceForAccessibility.mock.calls.flat()).toEqual(['HDHomeRun PRIME added', '4 News'])
    expect(getVlcProps().source).toBe('file:///cache/live-buffer/buffer.ts')
    expect(getVlcProps().options.includes('--spdif')).toBe(Platform.OS === 'android')

    // The controls must still be there after 30 s.
    await advanceTime(30_000)
    await activateControl('Captions')
    expect(screen.getByText('There is more after the break.')).toBeOnTheScreen()

    await activateControl('Audio track')
    await activateControl('Spanish stereo')
    expect(getVlcProps().tracks).toEqual({ audio: 0x35, video: 0x31, subtitle: -1 })

    await activateControl('Pause')
    await activateControl('Play')
    await performAction('Playback position', 'decrement')
    expect(getLastAnnouncement()).toMatch(/^[78] seconds behind live$/)
    await performAction(/^Video/, 'Go Live')
    expect(getLastAnnouncement()).toBe('Live')
    await performAction(/^Video/, 'Skip ahead 30 seconds')
    expect(impactAsync.mock.calls).toEqual([['light']])

    await activateControl('Quick Guide')
    await activateControl('9 News, No guide data')
    expect(getLastAnnouncement()).toBe('9 News')
    await performAction(/^Video/, 'Previous channel')
    expect(getLastAnnouncement()).toBe('4 News')
    await sendAccessibilityEvent(/^Video/, 'magicTap')
    expect(getLastAnnouncement()).toBe('9 News')

    await activateControl('Quick Guide')
    await pressHardwareBack()
    await activateControl('Quick Guide')
    await sendAccessibilityEvent('Close Quick Guide', 'accessibilityEscape')
    expect(listOpenStreams()).toHaveLength(1)
    await sendAccessibilityEvent(/^Video/, 'accessibilityEscape')
    expect(listOpenStreams()).toHaveLength(0)

    await performAction('9 News, No guide data', 'Channel info')
    expect(screen.getByLabelText('Favourite')).toBeChecked()
})
