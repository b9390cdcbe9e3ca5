import { expect } from '@playwright/test'
import { test } from './support/app-fixture.js'

const FULL_HOME = { deviceKeys: ['antennaTuner', 'cableTuner', 'hdhomerunDvr'], favoriteNumbers: ['7.2', '2.2'] }

test('axe finds nothing on Discovery and Add by IP', async ({ app }) => {
    await app.launch()
    await expect(app.findControl(/^HDHomeRun DUAL/)).toBeVisible()
    await app.expectNoAxeViolations()
    await app.tapControl('Add by IP')
    await app.tapControl('Add device')
    await app.expectNoAxeViolations()
})

test('axe finds nothing on On Now, Channel Info, the Guide and Programme Detail', async ({ app }) => {
    await app.launch(FULL_HOME)
    await expect(app.findControl(/^2.2 Summit.* Next /)).toBeVisible()
    await app.expectNoAxeViolations()
    await app.tapControl('Channel info for 2.2')
    await app.expectNoAxeViolations()
    await app.goBack()
    await app.openTab('Guide')
    await app.expectNoAxeViolations()
    await app.tapControl(/^2.2 Summit, .* to /)
    await app.expectNoAxeViolations()
})

test('axe finds nothing on Settings and the pages under it', async ({ app }) => {
    await app.launch(FULL_HOME)
    await app.openTab('Settings')
    await app.expectNoAxeViolations()
    for (const rowName of [/^Licences/, /^HDHomeRun RECORD/, /^HDHomeRun PRIME/]) {
        await app.tapControl(rowName)
        await app.expectNoAxeViolations()
        await app.goBack()
    }
    await app.openDevice('HDHomeRun PRIME')
    await app.tapControl('501 Marquee, Protected')
    await app.expectNoAxeViolations()
})

test('axe finds nothing on the Player and its sheets', async ({ app, player }) => {
    await player.launchAndWatch('7.2', '2.2')
    await player.expectPictureToAdvance()
    await player.tapOverlayControl('Pause')
    await app.expectNoAxeViolations()
    for (const [buttonName, closeName] of [
        ['Quick Guide', 'Close Quick Guide'],
        ['Audio track', 'Close Audio'],
    ]) {
        await app.tapControl(buttonName)
        await app.expectNoAxeViolations()
        await app.tapControl(closeName)
    }
})

test('a sheet takes the focus and gives it back', async ({ app, player }) => {
    await player.launchAndWatch('2.2')
    await app.setPhoneState({ isScreenReaderEnabled: true })
    await app.tapControl('Quick Guide')
    await expect(app.findControl('Quick Guide', 'heading')).toBeFocused()
    await app.tapControl('Close Quick Guide')
    await expect(app.findControl('Quick Guide')).toBeFocused()
})

test('with a screen reader on, every cell of a Guide row exists', async ({ app }) => {
    await app.launch({ deviceKeys: ['cableTuner', 'channelsDvr'] })
    await app.setPhoneState({ isScreenReaderEnabled: true })
    await app.openTab('Guide')
    await expect.poll(() => app.findControl(/^402 Metro News, .* to /).count()).toBeGreaterThan(28)
})
