import { PSIP_BASE_PID } from '../../../src/broadcast/guide/atsc/atsc-guide-collector.js'
import { PACKET_SIZE } from '../../../src/broadcast/packet.js'
import { getNullPackets } from '../../../src/broadcast/remux/packet-writer.js'
import { SectionPacketizer } from '../../../src/broadcast/table/section-writer.js'
import { createRange } from '../../../src/common/collection.js'
import { HOUR_MS } from '../../../src/common/number.js'
import { FRAME_MS } from '../media/clip-catalog.js'
import { encodeEit, encodeEtt, encodeMgt, encodeStt, encodeTvct } from './psip-encoder.js'
import { listProgrammes } from './schedule.js'

const SLOT_MS = 3 * HOUR_MS
const SLOT_COUNT = 9
const FIRST_EIT_PID = 0x1d00
const FIRST_ETT_PID = 0x1e00
// Later slots repeat less often, as on air.
const REPEAT_MS_BY_SLOT = [500, 1000]
const DEFAULT_REPEAT_MS = 3000
// Replaces the multiplex's audio and video, which a guide reader skips.
const FILLER_PACKETS = getNullPackets(40 * PACKET_SIZE)

function createCarousel(stations, utcMs) {
    const firstSlot = Math.floor(utcMs / SLOT_MS)
    const slotIndexes = createRange(SLOT_COUNT)
    const tables = slotIndexes.flatMap((slotIndex) => [
        { tableType: 0x0100 + slotIndex, pid: FIRST_EIT_PID + slotIndex },
        { tableType: 0x0200 + slotIndex, pid: FIRST_ETT_PID + slotIndex },
    ])
    const createSlotEntries = (station, slotIndex) => {
        const startMs = (firstSlot + slotIndex) * SLOT_MS
        const programmes = listProgrammes(station, startMs, startMs + SLOT_MS)
        const repeatMs = REPEAT_MS_BY_SLOT[slotIndex] ?? DEFAULT_REPEAT_MS
        const textSections = programmes.map((programme) => encodeEtt(station.programNumber, programme))
        return [
            { pid: FIRST_EIT_PID + slotIndex, repeatMs, section: encodeEit(station.programNumber, programmes, firstSlot) },
            ...textSections.map((section) => ({ pid: FIRST_ETT_PID + slotIndex, repeatMs, section })),
        ]
    }
    return [
        { pid: PSIP_BASE_PID, repeatMs: 150, section: encodeMgt(tables, firstSlot) },
        { pid: PSIP_BASE_PID, repeatMs: 400, section: encodeTvct(stations) },
        { pid: PSIP_BASE_PID, repeatMs: 1000, section: encodeStt(utcMs) },
        ...slotIndexes.flatMap((slotIndex) => stations.flatMap((station) => createSlotEntries(station, slotIndex))),
    ]
}

/** Generates the guide tables of a multiplex as of `utcMs`, one frame interval per `readInterval` call. */
export class MultiplexSource {
    constructor(stations, utcMs) {
        const listedStations = stations.filter((station) => station.genre)
        this.carousel = listedStations.length > 0 ? createCarousel(listedStations, utcMs) : []
        this.packetizer = new SectionPacketizer()
        this.intervalNumber = 0
    }

    readInterval() {
        this.intervalNumber++
        const sectionPackets = this.carousel
            .filter(({ repeatMs }, index) => (this.intervalNumber + index) % Math.round(repeatMs / FRAME_MS) === 0)
            .map(({ pid, section }) => this.packetizer.packetizeSection(pid, section))
        return Buffer.concat([...sectionPackets, FILLER_PACKETS])
    }
}
