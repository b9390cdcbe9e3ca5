import assert from 'node:assert/strict'
import { test } from 'node:test'
import { listProgrammes } from '../../../dev/simulator/guide/schedule.js'
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../src/common/number.js'
import { mergeProgrammes } from '../../../src/household/guide/programme-list.js'
import { assertAtLeast, assertAtMost } from '../../support/assertions.js'
import { createFakeTimeHome, getChannelId, listRequestedUrls, loadHousehold } from '../../support/home-fixture.js'
import { MemoryStorage } from '../../support/memory-storage.js'

/** Guide reads start once the devices and favorites are in place. */
async function createHousehold(
    context,
    { home = createFakeTimeHome(), favoriteNumbers = [], freeTunerCount = 4, ...options } = {},
) {
    home.antennaTuner.faults.externallyUsedTunerCount = 4
    const household = await loadHousehold(context, home, { deviceKeys: ['antennaTuner'], readsGuide: true, ...options })
    const resumeGuideReads = household.suspendGuideReads()
    home.antennaTuner.faults.externallyUsedTunerCount = 4 - freeTunerCount
    for (const number of favoriteNumbers) household.toggleFavorite(getChannelId(household, number))
    resumeGuideReads()
    return {
        ...home,
        household,
        getProgrammes: (number) => household.state.programmesByChannelId.get(getChannelId(household, number)) ?? [],
        listReadFrequenciesMhz: () => listRequestedUrls(home, '/auto/ch').map((url) => /ch(\d+)/.exec(url)[1] / 1e6),
    }
}

test('the current programme is read from the broadcast', async (context) => {
    const { antennaTuner, clock, getProgrammes } = await createHousehold(context)
    await clock.advance(3000)
    const [{ title, startAt, endAt }] = listProgrammes(antennaTuner.stations[1], clock.getUtcMs(), clock.getUtcMs() + 1)
    const [actual] = getProgrammes('2.2')
    assert.deepEqual([actual.title, actual.startAt, actual.endAt], [title, startAt, endAt])
})

test('each multiplex is read once, favorites first, and ATSC 3.0 not at all', async (context) => {
    const { clock, listReadFrequenciesMhz } = await createHousehold(context, { favoriteNumbers: ['7.2'] })
    await clock.advance(10 * MINUTE_MS)
    assert.deepEqual(listReadFrequenciesMhz(), [521, 473, 587])
})

test('a short read ends as soon as its tables are complete', async (context) => {
    const { clock, listReadFrequenciesMhz } = await createHousehold(context)
    assertAtMost(await clock.advanceUntil(() => listReadFrequenciesMhz().length === 2), 1500)
})

test('a new favorite goes to the front', async (context) => {
    const { household, clock, listReadFrequenciesMhz } = await createHousehold(context)
    await clock.advance(100)
    household.toggleFavorite(getChannelId(household, '20.1'))
    await clock.advance(100)
    assert.deepEqual(listReadFrequenciesMhz(), [473, 587])
})

test('the full day is read only once the Guide is visible', async (context) => {
    const { household, clock, getProgrammes } = await createHousehold(context)
    await clock.advance(MINUTE_MS)
    const shortReadCount = getProgrammes('2.1').length
    household.setGuideVisible(true)
    await clock.advance(MINUTE_MS)
    assertAtLeast(getProgrammes('2.1').length, shortReadCount + 5)
    assertAtLeast(getProgrammes('2.1').at(-1).endAt, clock.getUtcMs() + DAY_MS)
})

test('leaving the Guide ends a full-day read', async (context) => {
    const { household, antennaTuner, clock } = await createHousehold(context)
    await clock.advance(MINUTE_MS)
    household.setGuideVisible(true)
    await clock.advanceUntil(() => antennaTuner.openStreams.size === 1)
    household.setGuideVisible(false)
    assert.equal(antennaTuner.openStreams.size, 0)
})

test('entering the background frees the tuner at once, and the read continues on return', async (context) => {
    const { household, antennaTuner, clock, getProgrammes } = await createHousehold(context)
    await clock.advanceUntil(() => antennaTuner.openStreams.size === 1)
    household.setAppState('background')
    assert.equal(antennaTuner.openStreams.size, 0)
    household.setAppState('active')
    await clock.advanceUntil(() => getProgrammes('2.1').length > 0)
})

test('the last free tuner is left alone', async (context) => {
    const { household, clock, listReadFrequenciesMhz } = await createHousehold(context, { freeTunerCount: 1 })
    await clock.advance(5 * MINUTE_MS)
    assert.deepEqual([listReadFrequenciesMhz(), household.state.guideStatus], [[], 'waiting-for-tuner'])
})

test('the last free tuner is borrowed for a favorite that has no current programme', async (context) => {
    const { clock, listReadFrequenciesMhz } = await createHousehold(context, { freeTunerCount: 1, favoriteNumbers: ['7.2'] })
    await clock.advance(5 * MINUTE_MS)
    assert.deepEqual(listReadFrequenciesMhz(), [521])
})

test('the last free tuner is never borrowed when a DVR server is saved', async (context) => {
    const options = { freeTunerCount: 1, favoriteNumbers: ['7.2'], deviceKeys: ['antennaTuner', 'hdhomerunDvr'] }
    const { clock, listReadFrequenciesMhz } = await createHousehold(context, options)
    await clock.advance(5 * MINUTE_MS)
    assert.deepEqual(listReadFrequenciesMhz(), [])
})

test('listings stay current for hours, and ended programmes are pruned', async (context) => {
    const { clock, getProgrammes } = await createHousehold(context)
    for (let hour = 0; hour < 8; hour++) {
        await clock.advance(HOUR_MS)
        const [{ startAt, endAt }] = getProgrammes('7.1')
        assert.ok(startAt <= clock.getUtcMs() && clock.getUtcMs() < endAt)
    }
})

test('a multiplex without listings is tried once a day, across restarts', async (context) => {
    const options = { home: createFakeTimeHome(), keyValueStorage: new MemoryStorage() }
    async function countReadsAfterLaunch(deviceKeys) {
        const { household, clock, listReadFrequenciesMhz } = await createHousehold(context, { ...options, deviceKeys })
        await clock.advance(MINUTE_MS)
        household.setAppState('background')
        await clock.advance(13 * HOUR_MS)
        return listReadFrequenciesMhz().filter((frequencyMhz) => frequencyMhz === 587).length
    }
    assert.deepEqual(
        [await countReadsAfterLaunch(['antennaTuner']), await countReadsAfterLaunch([]), await countReadsAfterLaunch([])],
        [1, 1, 2],
    )
})

test('a failed read keeps the cached guide', async (context) => {
    const { household, antennaTuner, clock, getProgrammes } = await createHousehold(context)
    await clock.advance(MINUTE_MS)
    const cachedProgrammes = getProgrammes('2.1')
    antennaTuner.faults.refusalCode = 807
    household.setGuideVisible(true)
    await clock.advance(MINUTE_MS)
    assert.equal(getProgrammes('2.1'), cachedProgrammes)
})

test('firmware that lists no frequencies still gets a guide', async (context) => {
    const home = createFakeTimeHome()
    home.antennaTuner.faults.ignoresTuningQuery = true
    const { clock, listReadFrequenciesMhz } = await createHousehold(context, { home })
    await clock.advance(MINUTE_MS)
    assert.deepEqual(listReadFrequenciesMhz(), [473, 521, 587])
})

test('a cable-card tuner is never asked for a multiplex, and gets its listings from a DVR server', async (context) => {
    const { household, clock, getProgrammes, listReadFrequenciesMhz } = await createHousehold(context, {
        deviceKeys: ['cableTuner'],
    })
    await clock.advanceUntilSettled(household.addDeviceByAddress('192.168.1.50', { kind: 'dvr' }))
    await clock.advance(1000)
    assert.match(getProgrammes('402')[0].episodeTitle, /^Episode/)
    assert.deepEqual(listReadFrequenciesMhz(), [])
})

test('removing a tuner removes its guide', async (context) => {
    const { household, clock } = await createHousehold(context)
    await clock.advanceUntil(() => household.state.programmesByChannelId.size > 0)
    household.removeDevice(household.state.devices[0].id)
    await clock.advance(MINUTE_MS)
    assert.equal(household.state.programmesByChannelId.size, 0)
})

const createProgramme = (title, startAt, endAt, synopsis = null) => ({ title, startAt, endAt, synopsis })

test('a rescheduled programme replaces the cached ones that it overlaps', () => {
    const cached = [createProgramme('Match', 0, 60), createProgramme('News', 60, 90), createProgramme('Film', 90, 200)]
    assert.deepEqual(mergeProgrammes(cached, [createProgramme('Match', 0, 90)], 0), [
        createProgramme('Match', 0, 90),
        cached[2],
    ])
})

test('a read without descriptions keeps the cached description', () => {
    const cached = [createProgramme('News', 0, 60, 'Headlines')]
    assert.deepEqual(mergeProgrammes(cached, [createProgramme('News', 0, 60)], 0), cached)
})
