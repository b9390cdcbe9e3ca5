import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { MultiplexSource } from '../../../../dev/simulator/guide/multiplex-source.js'
import { listProgrammes } from '../../../../dev/simulator/guide/schedule.js'
import { readSource } from '../../../../dev/simulator/media/program-source.js'
import { ANTENNA_STATIONS } from '../../../../dev/simulator/stations.js'
import { GuideReader } from '../../../../src/broadcast/guide/guide-reader.js'
import { HOUR_MS } from '../../../../src/common/number.js'
import { createDvbMultiplex, packetizeSections } from '../../../support/dvb-tables.js'
import { checkProperty } from '../../../support/property.js'

const NOW_MS = Date.parse('2027-03-01T12:00:00Z')

function readGuide(bytes) {
    const reader = new GuideReader()
    reader.push(bytes)
    return reader
}

const readAtscGuide = (durationMs) =>
    readGuide(readSource(new MultiplexSource(ANTENNA_STATIONS.slice(0, 3), NOW_MS), durationMs))

test('ATSC events are joined to their channel and text, once each, in UTC', () => {
    const expectedProgrammes = listProgrammes(ANTENNA_STATIONS[1], NOW_MS, NOW_MS + 27 * HOUR_MS)
    assert.deepEqual(
        readAtscGuide(4000).getServices()[1].programmes,
        expectedProgrammes.map((programme) => ({ ...programme, channelNumber: '2.2', episodeTitle: null })),
    )
})

test('ATSC current events are complete before the full schedule is', () => {
    const getCompleteness = (reader) => [reader.hasCurrentEvents(), reader.hasFullSchedule(NOW_MS)]
    assert.deepEqual([300, 1500, 4000].map(readAtscGuide).map(getCompleteness), [
        [false, false],
        [true, false],
        [true, true],
    ])
})

test('a DVB event has its time, title and the parts of its text in order', () => {
    const [{ name, programmes }] = readGuide(createDvbMultiplex()).getServices()
    assert.equal(name, 'One')
    assert.deepEqual(programmes, [
        {
            channelNumber: '7',
            title: 'News',
            episodeTitle: null,
            synopsis: 'Headlines. Then the weather.',
            startAt: Date.parse('1993-10-13T12:45:00Z'),
            endAt: Date.parse('1993-10-13T14:30:30Z'),
        },
    ])
})

test('a DVB multiplex that announces no schedule is complete with present and following', () => {
    assert.equal(readGuide(createDvbMultiplex()).hasFullSchedule(NOW_MS), true)
})

test('guide sections with a valid CRC and random content never throw', () => {
    const tables = [
        [0x1ffb, 0xc7],
        [0x1ffb, 0xc8],
        [0x1ffb, 0xcb],
        [0x1ffb, 0xcc],
        [0x1ffb, 0xcd],
        [0x11, 0x42],
        [0x12, 0x4e],
        [0x12, 0x50],
    ]
    const section = fc.tuple(
        fc.constantFrom(...tables),
        fc.array(fc.oneof(fc.nat(3), fc.constantFrom(0x48, 0x4d, 0x4e), fc.nat(255)), { maxLength: 200, size: 'max' }),
    )
    checkProperty([fc.array(section, { minLength: 10, maxLength: 20 })], (sections) => {
        const reader = readGuide(
            packetizeSections(sections.map(([[pid, tableId], body]) => ({ pid, tableId, tableIdExtension: 1, body }))),
        )
        reader.hasFullSchedule(NOW_MS)
        assert.ok(reader.getServices().every(({ programmes }) => programmes.every(({ endAt }) => Number.isFinite(endAt))))
    })
})
