import { expect } from '@playwright/test'
import { setLargeCableLineup } from '../support/home-fixture.js'
import { test } from './support/app-fixture.js'
import { findCurrentTitlePattern } from './support/current-title.js'

const ANTENNA_HOME = { deviceKeys: ['antennaTuner'], favoriteNumbers: ['2.2'] }

test('Discovery shows its empty state, and Retry finds a tuner that was switched on', async ({ app }) => {
    const { network, antennaTuner } = app.home
    network.hostsByName.clear()
    await app.launch()
    await expect(app.findText('No tuners found on this network')).toBeVisible()
    network.setHost('192.168.1.2', antennaTuner)
    await app.tapControl('Retry')
    await expect(app.findControl(/^HDHomeRun FLEX 4K/)).toBeVisible()
})

test('Discovery asks for Wi-Fi, and searches again when it is back', async ({ app }) => {
    await app.launch()
    await app.setPhoneState({ isOnWifi: false })
    await expect(app.findText('Connect to your home Wi-Fi')).toBeVisible()
    await app.setPhoneState({ isOnWifi: true })
    await expect(app.findText(/^This HDHR3-US is an older tuner/)).toBeVisible()
})

test('Add by IP has its own message for each failure', async ({ app }) => {
    await app.launch({ deviceKeys: ['hdhomerunDvr'] })
    await app.openTab('Settings')
    await app.tapControl('Add by IP')
    const messagesByAddress = {
        '203.0.113.5': /not a home network address/,
        '192.168.1.1': /not a tuner or DVR server/,
        '192.168.1.50': /That address is a DVR server/,
        '192.168.1.42': /HDHR3-US is an older tuner/,
        '192.168.1.99': /No answer from that address within 5 seconds/,
    }
    for (const [address, message] of Object.entries(messagesByAddress)) {
        await app.findControl('IP address', 'textbox').fill(address)
        await app.tapControl('Add device')
        await expect(app.findText(message)).toBeVisible()
    }
})

test('a long press in On Now opens Channel Info, whose Watch plays', async ({ app, player, page }) => {
    await app.launch(ANTENNA_HOME)
    const { x, y } = await app.findControl(/^2.2 Summit/).boundingBox()
    await player.dispatchTouch('touchStart', [[x + 100, y + 30]])
    await page.waitForTimeout(800)
    await player.dispatchTouch('touchEnd')
    await expect(app.findText(findCurrentTitlePattern('2.2')).first()).toBeVisible()
    await app.tapControl('Watch')
    await player.expectChannelPlaying('2.2')
})

test('Channel Info toggles the favourite', async ({ app }) => {
    await app.launch(ANTENNA_HOME)
    await app.tapControl('Channel info for 2.2')
    await app.tapControl('Favourite', 'switch')
    await app.goBack()
    await expect(app.findText('No favourites yet')).toBeVisible()
})

test('On Now rolls over to the next programme by itself', async ({ app, page }) => {
    await page.clock.install()
    await app.launch(ANTENNA_HOME)
    const row = app.findControl(/^2.2 Summit, .* Next /)
    const label = await row.getAttribute('aria-label')
    await page.clock.fastForward('01:31:00')
    await expect(row).not.toHaveAttribute('aria-label', label)
})

test('Programme Detail offers Watch only for a programme that is airing', async ({ app }) => {
    await app.launch(ANTENNA_HOME)
    await app.openTab('Guide')
    const cells = app.findControl(/^2\.2 Summit, .+, \d+:\d\d.* to \d+:\d\d/)
    await cells.nth(0).tap()
    await expect(app.findControl('Watch')).toBeVisible()
    await app.goBack()
    await cells.nth(1).tap()
    await expect(app.findText('2.2 Summit')).toBeVisible()
    await expect(app.findControl('Watch')).toBeHidden()
})

test('a cable-card channel has no guide data, says why, and can be watched', async ({ app, player }) => {
    await app.launch({ deviceKeys: ['cableTuner'] })
    await app.openTab('Guide')
    await expect(app.findText(/need a DVR server with a guide/)).toBeVisible()
    await app.findControl('448 Wild Earth, No guide data').tap({ position: { x: 50, y: 20 } })
    await app.tapControl('Watch')
    await player.expectPictureToAdvance()
})

test('the Guide draws only what is in view of 1,000 channels, and keeps its channel column', async ({ app, page }) => {
    setLargeCableLineup(app.home, 1000)
    await app.launch({ deviceKeys: ['cableTuner', 'channelsDvr'] })
    await app.openTab('Guide')
    await expect(app.findControl(/^1 Station 1, .* to /).first()).toBeVisible()
    await page.mouse.move(200, 400)
    await page.mouse.wheel(0, 64 * 500)
    await expect(app.findControl('505 Station 505, channel info')).toBeInViewport()
    await page.mouse.move(210, 410)
    await page.mouse.wheel(6000, 0)
    await expect(app.findControl(/^505 Station 505, .* to /).nth(1)).toHaveCSS('left', /^[56]\d{3}px/)
    await expect(app.findControl('505 Station 505, channel info')).toBeInViewport()
    expect(await app.findControl(/ Station /).count()).toBeLessThan(300)
})

test('a lineup can be filtered', async ({ app }) => {
    await app.launch(ANTENNA_HOME)
    await app.openDevice('HDHomeRun FLEX 4K')
    await app.findControl('Filter by number or name', 'textbox').fill('kgol')
    await expect(app.findControl(/favourite$/, 'switch')).toHaveText([/^7.1 KGOL-HD/, /^107.1 KGOL-NG/])
})

test('an empty lineup says what to do, and Refresh lineup loads new channels', async ({ app }) => {
    const stations = app.home.antennaTuner.stations.splice(0)
    await app.launch({ deviceKeys: ['antennaTuner'] })
    await app.openDevice('HDHomeRun FLEX 4K')
    await expect(app.findText(/^This tuner has no channels yet/)).toBeVisible()
    app.home.antennaTuner.stations = stations
    await app.tapControl('Refresh lineup')
    await expect(app.findText('Lineup refreshed: 8 channels.')).toBeVisible()
})

test('a new name and changed settings survive a restart', async ({ app, page }) => {
    await app.launch(ANTENNA_HOME)
    await app.openDevice('HDHomeRun FLEX 4K')
    await app.findControl('Name', 'textbox').fill('<i>Attic</i>')
    await app.goBack()
    await app.tapControl('Shorter buffer')
    await app.tapControl('Large', 'radio')
    await page.reload()
    await app.openTab('Settings')
    await expect(app.findText('<i>Attic</i>')).toBeVisible()
    await expect(app.findText('Up to 80 minutes')).toBeVisible()
    await expect(app.findText('Captions look like this.')).toHaveCSS('font-size', '24px')
})

test('off Wi-Fi every screen says so and still shows its saved data', async ({ app }) => {
    async function expectOfflineScreen(savedContent) {
        await expect(savedContent.first()).toBeVisible()
        await expect(app.findText(/^Not on your home network/)).toBeVisible()
    }
    await app.launch(ANTENNA_HOME)
    await expect(app.findText(findCurrentTitlePattern('2.2')).first()).toBeVisible()
    await app.setPhoneState({ isOnWifi: false })
    await expectOfflineScreen(app.findText(findCurrentTitlePattern('2.2')))
    await app.tapControl('Channel info for 2.2')
    await expectOfflineScreen(app.findControl('Favourite', 'switch'))
    await app.goBack()
    await app.openTab('Guide')
    await expectOfflineScreen(app.findControl(/^2.2 Summit, .* to /))
    await app.tapControl(/^2.2 Summit, .* to /)
    await expectOfflineScreen(app.findControl('Watch'))
    await app.goBack()
    await app.openTab('Settings')
    await expectOfflineScreen(app.findControl(/^HDHomeRun FLEX 4K/))
    await app.openDevice('HDHomeRun FLEX 4K')
    await expectOfflineScreen(app.findControl(/favourite$/, 'switch'))
})

test('a DVR server that does not answer offers Retry, and one without recordings says so', async ({ app }) => {
    const { channelsDvr } = app.home
    await app.launch({ deviceKeys: ['channelsDvr'] })
    channelsDvr.ports = []
    await app.openDevice('Channels DVR')
    await expect(app.findText(/^The device did not answer/)).toBeVisible()
    Object.assign(channelsDvr, { ports: [8089], recordings: [] })
    await app.tapControl('Retry')
    await expect(app.findText(/^No recordings yet/)).toBeVisible()
})
