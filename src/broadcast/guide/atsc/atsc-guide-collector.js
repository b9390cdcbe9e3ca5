import { groupBy } from '../../../common/collection.js'
import { createProgramme } from '../../../common/programme.js'
import { SectionAssembler } from '../../table/section-assembler.js'
import { getOrCreateSectionSet } from '../section-set.js'
import { EIT_TABLE_ID, parseEit } from './eit.js'
import { ETT_TABLE_ID, parseEtt } from './ett.js'
import { MGT_TABLE_ID, parseMgt } from './mgt.js'
import { convertGpsToUtcMs, parseStt, STT_TABLE_ID } from './stt.js'
import { CVCT_TABLE_ID, parseVct, TVCT_TABLE_ID } from './vct.js'

export const PSIP_BASE_PID = 0x1ffb
// Used only until the first system time table arrives.
const DEFAULT_GPS_UTC_OFFSET_SEC = 18
// Slot 0 may be about to end, so n three-hour slots guarantee 3 * (n - 1) hours.
const CURRENT_SLOT_COUNT = 2
const FULL_DAY_SLOT_COUNT = 9

/** Joins the PSIP tables of one multiplex into programmes. */
export class AtscGuideCollector {
    constructor(demuxer) {
        this.demuxer = demuxer
        this.eventTables = null
        this.gpsUtcOffsetSec = null
        this.channelSetsByTableId = new Map()
        this.eventSetsByPidAndSource = new Map()
        this.textsBySourceAndEvent = new Map()
        this.sectionCount = 0
        this.subscribeToPid(PSIP_BASE_PID)
    }

    hasCurrentEvents() {
        return this.hasEventSlots(CURRENT_SLOT_COUNT)
    }

    hasFullSchedule() {
        const hasAllTexts = ({ sourceId }) =>
            this.getEvents(sourceId, FULL_DAY_SLOT_COUNT).every(
                (event) => !event.hasText || this.textsBySourceAndEvent.has(`${sourceId}:${event.eventId}`),
            )
        return this.hasEventSlots(FULL_DAY_SLOT_COUNT) && this.getViewableChannels().every(hasAllTexts)
    }

    getServices() {
        return this.getChannels().map(({ number, name, transportStreamId, programNumber, sourceId }) => {
            const programmes = this.getProgrammes(sourceId, number)
            return { standard: 'atsc', number, name, transportStreamId, programNumber, programmes }
        })
    }

    subscribeToPid(pid) {
        if (this.demuxer.hasAssembler(pid)) return
        this.demuxer.setAssembler(pid, new SectionAssembler((section) => this.handleSection(section, pid)))
    }

    handleSection(section, pid) {
        const { tableId } = section
        if (tableId === MGT_TABLE_ID) {
            const { eventTables, textTables } = parseMgt(section)
            this.eventTables = eventTables
            for (const table of [...eventTables, ...textTables]) this.subscribeToPid(table.pid)
        } else if (tableId === TVCT_TABLE_ID || tableId === CVCT_TABLE_ID) {
            getOrCreateSectionSet(this.channelSetsByTableId, tableId).addSection(section, parseVct)
        } else if (tableId === STT_TABLE_ID) {
            this.gpsUtcOffsetSec = parseStt(section).gpsUtcOffsetSec
        } else if (tableId === EIT_TABLE_ID) {
            const eventSet = getOrCreateSectionSet(this.eventSetsByPidAndSource, `${pid}:${section.tableIdExtension}`)
            if (eventSet.addSection(section, parseEit)) this.sectionCount++
        } else if (tableId === ETT_TABLE_ID) {
            const { sourceId, eventId, text } = parseEtt(section)
            if (!this.textsBySourceAndEvent.has(`${sourceId}:${eventId}`)) this.sectionCount++
            this.textsBySourceAndEvent.set(`${sourceId}:${eventId}`, text)
        }
    }

    getChannels() {
        return [...this.channelSetsByTableId.values()].flatMap((channelSet) => channelSet.getContents().flat())
    }

    getViewableChannels() {
        return this.getChannels().filter((channel) => channel.isViewable)
    }

    getEventSets(sourceId, slotCount) {
        return (this.eventTables ?? [])
            .filter((table) => table.slotIndex < slotCount)
            .map((table) => this.eventSetsByPidAndSource.get(`${table.pid}:${sourceId}`))
    }

    getEvents(sourceId, slotCount) {
        return this.getEventSets(sourceId, slotCount).flatMap((eventSet) => eventSet?.getContents().flat() ?? [])
    }

    hasEventSlots(slotCount) {
        const hasChannels = [...this.channelSetsByTableId.values()].some((channelSet) => channelSet.isComplete)
        if (!hasChannels || this.eventTables === null || this.gpsUtcOffsetSec === null) return false
        return this.getViewableChannels().every(({ sourceId }) =>
            this.getEventSets(sourceId, slotCount).every((eventSet) => eventSet?.isComplete),
        )
    }

    getProgrammes(sourceId, channelNumber) {
        // An event that crosses a slot boundary is listed in both slots.
        const copiesByStart = groupBy(this.getEvents(sourceId, Infinity), (event) => event.startGpsSec)
        return [...copiesByStart].map(([startGpsSec, copies]) =>
            createProgramme({
                channelNumber,
                title: copies[0].title,
                synopsis: copies
                    .map(({ eventId }) => this.textsBySourceAndEvent.get(`${sourceId}:${eventId}`))
                    .find(Boolean),
                startAt: convertGpsToUtcMs(startGpsSec, this.gpsUtcOffsetSec ?? DEFAULT_GPS_UTC_OFFSET_SEC),
                durationSec: copies[0].durationSec,
            }),
        )
    }
}
