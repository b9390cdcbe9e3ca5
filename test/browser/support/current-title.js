import { listProgrammes } from '../../../dev/simulator/guide/schedule.js'
import { ANTENNA_STATIONS } from '../../../dev/simulator/stations.js'
import { MINUTE_MS } from '../../../src/common/number.js'

/** Matches the title that a station is airing. Within a minute of a change it matches either. */
export function findCurrentTitlePattern(channelNumber) {
    const station = ANTENNA_STATIONS.find(({ number }) => number === channelNumber)
    const programmes = listProgrammes(station, Date.now() - MINUTE_MS, Date.now() + MINUTE_MS)
    return new RegExp(programmes.map((programme) => programme.title).join('|'))
}
