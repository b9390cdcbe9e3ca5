import { screen } from '@testing-library/react-native'
import { activateControl, advanceTime, getLastAnnouncement, launchAndWatch, performAction } from './support/phone-app.js'

const getPlayheadSec = () => screen.getByLabelText('Playback position').props['aria-valuenow']

test('acceptance 11: the action "Skip back 7 seconds" moves the playhead and announces the new position', async () => {
    await launchAndWatch()
    await advanceTime(10_000)
    await activateControl('Pause')
    await advanceTime(59_000)
    const playheadSec = getPlayheadSec()

    await performAction('Video, 4 News', 'Skip back 7 seconds')
    expect(playheadSec - getPlayheadSec()).toBe(7)
    expect(getLastAnnouncement()).toBe('1 minute 7 seconds behind live')
})
