// Check 11 needs native accessibility actions, and is in test/native/acceptance.test.js.

import { expect } from '@playwright/test'
import { assertNear } from '../support/assertions.js'
import { listRequestedUrls } from '../support/home-fixture.js'
import { test } from './support/app-fixture.js'
import { findCurrentTitlePattern } from './support/current-title.js'

test('acceptance 1: a fresh install lists the tuner, and adding it leads to On Now', async ({ app }) => {
    await app.launch()
    const tunerRow = app.findControl('HDHomeRun FLEX 4K, HDFX-4K, 192.168.1.40, 4 tuners')
    await expect(tunerRow).toBeVisible({ timeout: 10_000 })
    await tunerRow.tap()
    await expect(app.findText('No favourites yet')).toBeVisible()
})

test('acceptance 2: two favourites appear in On Now with their broadcast programmes', async ({ app }) => {
    await app.launch({ deviceKeys: ['antennaTuner'] })
    await app.openDevice('HDHomeRun FLEX 4K')
    await app.tapControl('2.2 Summit, favourite', 'switch')
    await app.tapControl('7.2 Coast, favourite', 'switch')
    await app.goBack()
    await app.openTab('On Now')
    await expect(app.findControl(/^\d+\.\d+ /)).toHaveText([findCurrentTitlePattern('2.2'), findCurrentTitlePattern('7.2')])
})

test('acceptance 3 and acceptance 4: a 60 s pause resumes 60 s behind live, and a swipe left goes back 7 s', async ({
    app,
    player,
    page,
}) => {
    await player.launchAndWatch('2.2')
    await player.expectPictureToAdvance(8000)
    await player.tapOverlayControl('Pause')
    await page.waitForTimeout(1000)
    const heldPictureMs = await player.getPictureMs()
    await page.waitForTimeout(59_000)
    expect(await player.getPictureMs()).toBe(heldPictureMs)

    await app.tapControl('Play')
    await expect(app.findControl('Go Live')).toBeVisible()
    assertNear(await player.getBehindLiveSec(), 61, 3)
    await player.expectPictureToAdvance()

    const pictureMs = await player.getPictureMs()
    await player.swipeLeft()
    await expect.poll(() => player.getPictureMs(), { intervals: [20] }).toBeLessThan(pictureMs)
    assertNear(await player.getPictureMs(), pictureMs - 6300, 1200)
})

test('acceptance 5: a swipe right at the live edge shows "Live" and does not move', async ({ app, player, page }) => {
    await player.launchAndWatch('2.2')
    await player.expectPictureToAdvance()
    const getPictureDelayMs = async () => Date.now() - (await player.getPictureMs())
    const delayMs = await getPictureDelayMs()
    await player.swipeRight()
    await expect(page.getByTestId('center-feedback')).toHaveText('Live')
    assertNear(await getPictureDelayMs(), delayMs, 700)
    expect((await app.getPhoneState()).hapticCount).toBe(1)
})

test('acceptance 6: a two-finger double-tap swaps to the previous channel and back', async ({ app, player }) => {
    await player.launchAndWatch('2.2', '7.2')
    await player.expectChannelPlaying('2.2')
    await player.tapOverlayControl('Close')
    await app.tapControl(/^7.2 /)
    await player.expectChannelPlaying('7.2')
    await player.doubleTap(2)
    await player.expectChannelPlaying('2.2')
    await player.doubleTap(2)
    await player.expectChannelPlaying('7.2')
})

test('acceptance 7: a swipe up on the Quick Guide lists favourites, and a tap tunes one', async ({ app, player }) => {
    await player.launchAndWatch('2.2', '7.2')
    await player.expectChannelPlaying('2.2')
    const { x, y } = await app.findControl('Quick Guide').boundingBox()
    await player.swipeBetween([x + 30, y + 20], [x + 30, y - 150])
    await app.tapControl(/^7.2 Coast/)
    await player.expectChannelPlaying('7.2')
})

test('acceptance 8: a protected channel shows its message and makes no stream request', async ({ app }) => {
    await app.launch({ deviceKeys: ['cableTuner'] })
    await app.openTab('Guide')
    await app.tapControl('501 Marquee, Protected, channel info')
    await expect(app.findText("This channel is copy-protected and can't be played")).toBeVisible()
    expect(listRequestedUrls(app.home, '/auto/')).toEqual([])
})

test('acceptance 9: Add by IP rejects 192.168.1.300, and adds a real address with its lineup', async ({ app }) => {
    await app.launch()
    await app.tapControl('Add by IP')
    await app.findControl('IP address', 'textbox').fill('192.168.1.300')
    await app.tapControl('Add device')
    await expect(app.findText(/^That is not a valid IP address/)).toBeVisible()

    await app.findControl('IP address', 'textbox').fill('192.168.1.41')
    await app.tapControl('Add device')
    await app.openDevice('HDHomeRun PRIME')
    await expect(app.findControl('402 Metro News, HD, favourite', 'switch')).toBeVisible()
})

test('acceptance 10: turning Wi-Fi off shows the message, and playback continues when it is back', async ({
    app,
    player,
}) => {
    await player.launchAndWatch('2.2')
    await player.expectChannelPlaying('2.2')
    await app.setPhoneState({ isOnWifi: false })
    await expect(app.findText('Not on your home network')).toBeVisible()
    await expect.poll(() => app.home.antennaTuner.openStreams.size).toBe(0)
    await app.setPhoneState({ isOnWifi: true })
    await player.expectChannelPlaying('2.2')
})

test('acceptance 12: removing a tuner removes its channels from On Now and the Guide', async ({ app }) => {
    await app.launch({ deviceKeys: ['antennaTuner'], favoriteNumbers: ['2.2'] })
    await app.openDevice('HDHomeRun FLEX 4K')
    await app.tapControl('Remove device')
    await app.tapControl('Remove')
    await app.openTab('On Now')
    await expect(app.findText('No favourites yet')).toBeVisible()
    await app.openTab('Guide')
    await expect(app.findText('No channels yet')).toBeVisible()
})
