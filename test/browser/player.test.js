import { expect } from '@playwright/test'
import { ENGLISH_CAPTIONS } from '../../dev/simulator/media/caption-encoder.js'
import { AUDIO_CLIPS } from '../../dev/simulator/media/clip-catalog.js'
import { assertNear } from '../support/assertions.js'
import { setLargeCableLineup } from '../support/home-fixture.js'
import { test } from './support/app-fixture.js'

function expectAudible(player, clipName) {
    return expect
        .poll(async () => Math.abs((await player.getAudioFrequencyHz()) - AUDIO_CLIPS[clipName].frequencyHz))
        .toBeLessThan(25)
}

test('an H.264 channel plays with sound, and the audio picker changes it', async ({ app, player }) => {
    await player.launchAndWatch('7.1')
    await player.expectPictureToAdvance()
    await expectAudible(player, 'surround')
    await player.tapOverlayControl('Audio track')
    await app.tapControl('Spanish stereo', 'radio')
    await expectAudible(player, 'secondLanguage')
})

test('the overlay fades while playing and stays while paused', async ({ app, player, page }) => {
    await player.launchAndWatch('2.2')
    await expect(app.findControl('Close')).toBeVisible()
    await expect(app.findControl('Close')).toBeHidden()
    await player.tapOverlayControl('Pause')
    await page.waitForTimeout(5000)
    await expect(app.findControl('Close')).toBeVisible()
})

test('dragging the bar rewinds, and Go Live returns', async ({ app, player }) => {
    await player.launchAndWatch('2.2')
    await player.expectPictureToAdvance(5000)
    await player.tapOverlayControl('Pause')
    const pictureMs = await player.getPictureMs()
    const { y, height } = await app.findControl('Playback position', 'slider').boundingBox()
    await player.swipeBetween([300, y + height / 2], [12, y + height / 2])
    await expect.poll(() => player.getPictureMs()).toBeLessThan(pictureMs - 4000)
    await app.tapControl('Go Live')
    await expect.poll(() => player.getPictureMs(), { timeout: 3000 }).toBeGreaterThan(pictureMs)
    await expect(app.findControl('Go Live')).toBeHidden()
})

test('captions are drawn clear of the controls when sideways', async ({ app, player, page }) => {
    await player.launchAndWatch('2.2')
    await player.tapOverlayControl('Captions', 'switch')
    await expect(page.getByTestId('captions')).toBeVisible()
    await player.tapOverlayControl('Pause')
    await page.setViewportSize({ width: 844, height: 390 })
    expect(ENGLISH_CAPTIONS).toContain(await page.getByTestId('captions').innerText())
    await expect(async () => {
        const captionBox = await page.getByTestId('captions').boundingBox()
        expect(captionBox.y + captionBox.height).toBeLessThan(
            (await app.findControl('Playback position', 'slider').boundingBox()).y,
        )
    }).toPass({ timeout: 5000 })
})

for (const [channelNumber, aspectRatio] of [
    ['2.2', 16 / 9],
    ['2.3', 4 / 3],
]) {
    test(`the 704 x 480 picture of channel ${channelNumber} has its true shape`, async ({ player, page }) => {
        await player.launchAndWatch(channelNumber)
        await player.expectPictureToAdvance(0)
        assertNear(await page.locator('canvas').evaluate((canvas) => canvas.width / canvas.height), aspectRatio, 0.01)
    })
}

test('radio shows its name in place of a picture, and has no captions', async ({ app, player, page }) => {
    await player.launchAndWatch('7.10')
    await expectAudible(player, 'stereo')
    await player.tapOverlayControl('Pause')
    await expect(page.getByText('Radio', { exact: true })).toBeVisible()
    await expect(app.findControl('No captions', 'switch')).toBeDisabled()
})

test('busy tuners show the message, and Retry plays', async ({ app, player }) => {
    app.home.antennaTuner.faults.externallyUsedTunerCount = 4
    await player.launchAndWatch('2.2')
    await expect(app.findText('All tuners are in use')).toBeVisible()
    app.home.antennaTuner.faults.externallyUsedTunerCount = 0
    await app.tapControl('Retry')
    await player.expectChannelPlaying('2.2')
})

test('a lost signal shows the weak Wi-Fi notice, then marks the gap and says how much was missed', async ({
    app,
    player,
    page,
}) => {
    await player.launchAndWatch('2.2')
    await player.expectPictureToAdvance()
    app.home.antennaTuner.faults.isSignalLost = true
    await expect(app.findText('Weak Wi-Fi; HD needs a fast connection')).toBeVisible()
    app.home.antennaTuner.faults.isSignalLost = false
    await expect(page.getByTestId('gap-marker')).toBeVisible()
    await expect(app.findText(/^Missed \d seconds here$/)).toBeVisible()
})

test('the screen is kept awake while paused, until Close', async ({ app, player }) => {
    await player.launchAndWatch('2.2')
    await player.tapOverlayControl('Pause')
    expect((await app.getPhoneState()).isScreenKeptAwake).toBe(true)
    await app.tapControl('Close')
    await expect.poll(async () => (await app.getPhoneState()).isScreenKeptAwake).toBe(false)
})

for (const [deviceKey, deviceName] of [
    ['hdhomerunDvr', 'HDHomeRun RECORD'],
    ['channelsDvr', 'Channels DVR'],
]) {
    test(`a recording from ${deviceName} plays and skips, without Go Live`, async ({ app, player }) => {
        await app.launch({ deviceKeys: [deviceKey] })
        await app.openDevice(deviceName)
        await app.tapControl(/Channel (2\.2|448),.* 3 minutes$/)
        await player.expectPictureToAdvance()
        await player.swipeRight()
        await expect
            .poll(async () => Math.abs((await player.getPictureMs()) - 33_000), { timeout: 10_000 })
            .toBeLessThan(3000)
        await player.tapOverlayControl('Pause')
        await expect(app.findControl('Go Live')).toBeHidden()
    })
}

test('the Quick Guide opens at the playing channel', async ({ app, player }) => {
    setLargeCableLineup(app.home, 24)
    await app.launch({
        deviceKeys: ['cableTuner'],
        favoriteNumbers: app.home.cableTuner.stations.map(({ number }) => number).reverse(),
    })
    await app.openTab('Guide')
    await app.tapControl('4 Station 4, channel info')
    await app.tapControl('Watch')
    await player.tapOverlayControl('Quick Guide')
    await expect(app.findControl(/^4 Station 4, Watching/)).toBeInViewport()
})

test('nothing renders while a channel plays with the overlay hidden', async ({ app, player, page }) => {
    await app.launch({ deviceKeys: ['cableTuner'], favoriteNumbers: ['448'] })
    await app.tapControl(/^448 /)
    await player.expectPictureToAdvance()
    await expect(app.findControl('Close')).toBeHidden()
    await player.expectPictureToAdvance()
    await page.evaluate(() => {
        window.commitCount = 0
        window.__REACT_DEVTOOLS_GLOBAL_HOOK__.onCommitFiberRoot = () => window.commitCount++
    })
    await player.expectPictureToAdvance(5500)
    expect(await page.evaluate(() => window.commitCount)).toBe(0)
    await player.tapOverlayControl('Pause')
    expect(await page.evaluate(() => window.commitCount)).toBeGreaterThan(0)
})
