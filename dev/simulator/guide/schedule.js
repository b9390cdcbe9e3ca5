import { createRange } from '../../../src/common/collection.js'
import { HOUR_MS, MINUTE_MS } from '../../../src/common/number.js'

const BLOCK_MS = 2 * HOUR_MS
const BLOCK_LAYOUTS_MIN = [
    [60, 30, 30],
    [30, 30, 60],
    [60, 60],
    [90, 30],
    [30, 60, 30],
]

// Invented titles, each with its synopsis.
const SHOWS_BY_GENRE = {
    general: [
        ['Bayside News', 'The stories of the day from around the bay, with weather and traffic.'],
        ['The Corner Bakery', 'A rival opens across the street on the busiest morning of the year.'],
        ['Three in a Row', 'Two families race the clock in the general-knowledge quiz.'],
        ['Night Ferry', 'A suitcase left on the last crossing reopens a closed case.'],
        ['Fix It Up', 'A leaking boathouse becomes a family home on a tight budget.'],
    ],
    nature: [
        ['Above the Treeline', 'A year among the animals that live on the highest slopes.'],
        ['Rivers of the North', 'Following the spring thaw from the ice field to the sea.'],
        ['The Weekend Garden', 'What to plant now for colour all summer.'],
        ['Trail Notes', 'A three-day walk along an abandoned mountain railway.'],
    ],
    film: [
        ['Visitors from Orbit Nine', 'A farm town wakes to find a silver disc in the cornfield.'],
        ['The Long Eclipse', 'A stranded crew has one night to restart their station.'],
        ['Behind the Matte', 'How painted glass made the great space films of the fifties.'],
    ],
    sport: [
        ['League Football Live', 'The top two meet with the title still undecided.'],
        ['The Full-Time Report', 'Every goal of the round, and what it means for the table.'],
        ['Coastal Cycling Classic', 'The final stage climbs from the harbour to the lighthouse.'],
    ],
    travel: [
        ['Harbour Kitchens', 'Cooking the morning catch on the quayside.'],
        ['Slow Boat South', 'Island to island by mail boat, with no timetable.'],
        ['Lighthouse Keepers', 'Life on the last staffed rocks of the coast.'],
    ],
    radio: [
        ['Strings and Things', 'Chamber music, without interruption.'],
        ['The Jazz Hours', 'Small groups and long solos.'],
    ],
}

/** Returns the programmes that overlap the interval. The schedule is a pure function of the station and the time. */
export function listProgrammes(station, startMs, endMs) {
    const shows = SHOWS_BY_GENRE[station.genre]
    const stationSeed = Number(station.number.replace('.', ''))
    const firstBlock = Math.floor(startMs / BLOCK_MS)
    const programmes = createRange(Math.ceil(endMs / BLOCK_MS) - firstBlock).flatMap((blockOffset) => {
        const block = firstBlock + blockOffset
        let endAt = block * BLOCK_MS
        return BLOCK_LAYOUTS_MIN[(block + stationSeed) % BLOCK_LAYOUTS_MIN.length].map((durationMin, index) => {
            const [title, synopsis] = shows[(3 * block + index + stationSeed) % shows.length]
            const startAt = endAt
            endAt += durationMin * MINUTE_MS
            return { title, synopsis, episodeTitle: `Episode ${(block % 20) + 1}`, startAt, endAt }
        })
    })
    return programmes.filter((programme) => programme.endAt > startMs && programme.startAt < endMs)
}
