import { expect } from '@playwright/test'
import axe from 'axe-core'
import { createFakeTimeHome, getChannelId, loadHousehold } from '../../support/home-fixture.js'
import { MemoryStorage } from '../../support/memory-storage.js'

export class AppDriver {
    constructor(page, home, origin) {
        Object.assign(this, { page, home, origin })
    }

    /** Opens the app, with storage as an earlier run would have left it after adding these devices and favorites. */
    async launch({ deviceKeys = [], favoriteNumbers = [] } = {}) {
        const keyValueStorage = new MemoryStorage()
        const setupHome = createFakeTimeHome()
        setupHome.network.hostsByName = this.home.network.hostsByName
        const household = await loadHousehold({ after() {} }, setupHome, { deviceKeys, keyValueStorage })
        for (const number of favoriteNumbers) household.toggleFavorite(getChannelId(household, number))
        await household.saveChanges()

        await this.page.goto(`${this.origin}/phone-address`)
        await this.page.evaluate(
            (entries) => entries.forEach((entry) => localStorage.setItem(...entry)),
            [...keyValueStorage.valuesByKey],
        )
        await this.page.goto(this.origin)
    }

    /** A string `name` must match the whole accessible name. */
    findControl(name, role = 'button') {
        return this.page.getByRole(role, { name, exact: true })
    }

    /** Screens that are not in front stay in the DOM, under an aria-hidden ancestor. */
    findText(text) {
        return this.page
            .getByText(text, { exact: true })
            .and(this.page.locator(':not([aria-hidden="true"] *)'))
            .filter({ visible: true })
    }

    tapControl(name, role) {
        return this.findControl(name, role).first().tap()
    }

    openTab(name) {
        return this.tapControl(name, 'tab')
    }

    async openDevice(name) {
        await this.openTab('Settings')
        await this.tapControl(new RegExp(`^${name},`))
    }

    goBack() {
        return this.page.getByLabel(/back$/i).filter({ visible: true }).last().tap()
    }

    setPhoneState(changes) {
        return this.page.evaluate((values) => void Object.assign(window.simulatedPhone, values), changes)
    }

    getPhoneState() {
        return this.page.evaluate(() => JSON.parse(JSON.stringify(window.simulatedPhone)))
    }

    async expectNoAxeViolations() {
        await this.page.evaluate(axe.source)
        const { violations } = await this.page.evaluate(() => window.axe.run())
        expect(
            violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)} ${nodes[0].failureSummary}`),
        ).toEqual([])
    }
}
