import assert from 'node:assert/strict'
import { readFileSync } from 'node:fs'
import { test } from 'node:test'
import { snapshot } from 'valtio/vanilla'
import { listFavorites } from '../../../src/household/household-state.js'
import { assertAtLeast, assertAtMost } from '../../support/assertions.js'
import { createFakeTimeHome, getChannelId, loadHousehold, setLargeCableLineup } from '../../support/home-fixture.js'
import { MemoryStorage } from '../../support/memory-storage.js'

// What release 1.0.0 stored. Every later release must load it whole, so this file never changes.
const FORMAT_1_ENTRIES = Object.entries(JSON.parse(readFileSync(new URL('format-1.json', import.meta.url))))

async function loadStoredState(context, keyValueStorage) {
    const household = await loadHousehold(context, createFakeTimeHome(), { keyValueStorage })
    return snapshot(household.state)
}

test('format 1 loads whole', async (context) => {
    const { devices, channels, settings, programmesByChannelId } = await loadStoredState(
        context,
        new MemoryStorage(FORMAT_1_ENTRIES),
    )
    assert.deepEqual(
        devices.map(({ name, baseUrl }) => [name, baseUrl]),
        [
            ['Attic', 'http://192.168.1.40'],
            ['HDHomeRun RECORD', 'http://192.168.1.51:59090'],
        ],
    )
    assert.deepEqual(
        listFavorites(channels).map(({ name, isHd }) => [name, isHd]),
        [
            ['Summit', false],
            ['KBAY-HD', true],
        ],
    )
    assert.deepEqual(settings, {
        bufferCapMin: 40,
        captionStyle: 'large',
        captionsOn: true,
        lastChannelId: '10A1B2C4+2.1',
        previousChannelId: '10A1B2C4+2.2',
    })
    assert.deepEqual(programmesByChannelId.get('10A1B2C4+2.1'), [
        {
            channelId: '10A1B2C4+2.1',
            deviceId: '10A1B2C4',
            title: 'Night Ferry',
            episodeTitle: 'The Suitcase',
            synopsis: 'A closed case reopens.',
            startAt: Date.parse('2027-03-01T12:00:00Z'),
            endAt: Date.parse('2027-03-01T13:00:00Z'),
        },
    ])
})

test('devices, channels, favorites, settings and the guide survive a restart', async (context) => {
    const home = createFakeTimeHome()
    const keyValueStorage = new MemoryStorage()
    const household = await loadHousehold(context, home, { keyValueStorage, deviceKeys: ['antennaTuner'], readsGuide: true })
    household.toggleFavorite(getChannelId(household, '7.2'))
    household.updateSettings({ bufferCapMin: 20 })
    await home.clock.advance(30_000)
    household.renameDevice('10A1B2C4', '<b>"Attic"</b> 📡')
    await home.clock.advance(0)

    const describeState = ({ devices, channels, settings, programmesByChannelId }) => ({
        devices,
        channels,
        settings,
        programmes: channels.map(({ id }) =>
            programmesByChannelId.get(id)?.map(({ title, synopsis, endAt }) => [title, synopsis, endAt]),
        ),
    })
    assert.deepEqual(
        describeState(await loadStoredState(context, keyValueStorage)),
        describeState(snapshot(household.state)),
    )
})

test('DeviceAuth is never stored', async (context) => {
    const keyValueStorage = new MemoryStorage()
    await (
        await loadHousehold(context, createFakeTimeHome(), { keyValueStorage, deviceKeys: ['antennaTuner'] })
    ).saveChanges()
    assertAtLeast(keyValueStorage.valuesByKey.size, 2)
    assert.doesNotMatch([...keyValueStorage.valuesByKey.values()].join(), /DeviceAuth/i)
})

test('removing a device leaves nothing of it in storage', async (context) => {
    const keyValueStorage = new MemoryStorage(FORMAT_1_ENTRIES)
    const household = await loadHousehold(context, createFakeTimeHome(), { keyValueStorage })
    household.removeDevice('10A1B2C4')
    await household.saveChanges()
    assert.doesNotMatch([...keyValueStorage.valuesByKey].join(), /10A1B2C4/)
})

for (const damagedValue of ['{"version":1,"rows":[{"id', '{"version":1,"rows":[null,7,{"entries":[1]}]}', 'null']) {
    test(`the damaged record ${damagedValue} costs only itself`, async (context) => {
        const isDamaged = (key) => /guide|settings|5D0C7A10/.test(key)
        const keyValueStorage = new MemoryStorage(
            FORMAT_1_ENTRIES.map(([key, value]) => [key, isDamaged(key) ? damagedValue : value]),
        )
        const { devices, channels, settings } = await loadStoredState(context, keyValueStorage)
        assert.deepEqual([devices.length, listFavorites(channels).length, settings.bufferCapMin], [1, 2, 90])
    })
}

test('a failed save is reported, and succeeds on retry', async (context) => {
    const keyValueStorage = new MemoryStorage()
    const household = await loadHousehold(context, createFakeTimeHome(), { keyValueStorage })
    keyValueStorage.isFailing = true
    household.updateSettings({ bufferCapMin: 20 })
    await household.saveChanges()
    assert.equal(household.state.hasStorageError, true)

    keyValueStorage.isFailing = false
    await household.saveChanges()
    assert.deepEqual(
        [household.state.hasStorageError, (await loadStoredState(context, keyValueStorage)).settings.bufferCapMin],
        [false, 20],
    )
})

test('storage that cannot be listed is an error, not a first run', async (context) => {
    const { isLoaded, hasStorageError } = await loadStoredState(
        context,
        Object.assign(new MemoryStorage(), { isFailing: true }),
    )
    assert.deepEqual([isLoaded, hasStorageError], [false, true])
})

test('a buffer cap outside 10 to 90 minutes is ignored', async (context) => {
    const household = await loadHousehold(context, createFakeTimeHome())
    for (const bufferCapMin of [9, 91, '30', NaN]) household.updateSettings({ bufferCapMin })
    assert.equal(household.state.settings.bufferCapMin, 90)
})

test('a full day of 1,500 channels stays within the size limits, and keeps all of a favorite', async (context) => {
    const home = createFakeTimeHome()
    setLargeCableLineup(home, 1500)
    const keyValueStorage = new MemoryStorage()
    const household = await loadHousehold(context, home, { keyValueStorage, deviceKeys: ['cableTuner'], readsGuide: true })
    const favoriteId = getChannelId(household, '1500')
    household.toggleFavorite(favoriteId)
    household.setGuideVisible(true)
    await home.clock.advanceUntilSettled(household.addDeviceByAddress('192.168.1.50', { kind: 'dvr' }))
    await home.clock.advance(5000)

    const sizes = [...keyValueStorage.valuesByKey.values()].map((value) => Buffer.byteLength(value))
    assertAtMost(Math.max(...sizes), 1e6)
    assertAtMost(
        sizes.reduce((total, size) => total + size),
        5e6,
    )
    const listSynopses = (state) => state.programmesByChannelId.get(favoriteId).map((programme) => programme.synopsis)
    assertAtLeast(listSynopses(household.state).length, 30)
    assert.deepEqual(listSynopses(await loadStoredState(context, keyValueStorage)), listSynopses(household.state))
})
