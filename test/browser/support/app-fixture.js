import { test as baseTest, expect } from '@playwright/test'
import { proxyToBundler } from '../../../dev/server/bundler.js'
import { startDevServer } from '../../../dev/server/dev-server.js'
import { createSimulatedHome } from '../../../dev/simulator/simulated-home.js'
import { AppDriver } from './app-driver.js'
import { PlayerDriver } from './player-driver.js'

// Chromium itself logs every HTTP error status, including a simulated tuner's refusals.
const HTTP_STATUS_MESSAGE = 'Failed to load resource'

/** `app` and `player` drive the dev app on a simulated home of its own. A console error or warning fails the test. */
export const test = baseTest.extend({
    async app({ page }, provideFixture) {
        const home = createSimulatedHome()
        const sendAppFile = (request, response) => proxyToBundler(process.env.BUNDLER_ORIGIN, request, response)
        const { origin, close } = await startDevServer({ network: home.network, sendAppFile })
        const consoleProblems = []
        page.on('pageerror', (error) => consoleProblems.push(error.stack))
        page.on('console', (message) => {
            const isProblem =
                ['error', 'warning'].includes(message.type()) && !message.text().startsWith(HTTP_STATUS_MESSAGE)
            if (isProblem) consoleProblems.push(message.text())
        })
        // Fast Refresh has no job in a test.
        await page.routeWebSocket(/./, () => {})

        await provideFixture(new AppDriver(page, home, origin))
        const problems = [...consoleProblems]
        close()
        expect(problems).toEqual([])
    },

    async player({ app }, provideFixture) {
        await provideFixture(await PlayerDriver.create(app))
    },
})
