import { createRange, removeDuplicates } from '../../../common/collection.js'
import { DAY_MS, HOUR_MS } from '../../../common/number.js'
import { createProgramme } from '../../../common/programme.js'
import { SectionAssembler } from '../../table/section-assembler.js'
import { getOrCreateSectionSet } from '../section-set.js'
import {
    EIT_PID,
    FIRST_SCHEDULE_TABLE_ID,
    LAST_EIT_TABLE_ID,
    parseEit,
    PRESENT_FOLLOWING_TABLE_ID,
    readEitTransportStreamId,
} from './eit.js'
import { parseSdt, SDT_ACTUAL_TABLE_ID, SDT_OTHER_TABLE_ID, SDT_PID } from './sdt.js'

// A schedule table has eight sections for each three hours from midnight UTC (ETSI TS 101 211, 4.1.4.2).
const SEGMENT_DURATION_MS = 3 * HOUR_MS
const SECTIONS_PER_SEGMENT = 8
const FULL_DAY_SEGMENT_COUNT = 9

function isSegmentComplete(schedule, segmentIndex) {
    const firstSectionNumber = segmentIndex * SECTIONS_PER_SEGMENT
    if (firstSectionNumber > schedule.lastSectionNumber) return true
    const firstSection = schedule.getContent(firstSectionNumber)
    if (firstSection === undefined) return false
    const sectionCount = firstSection.segmentLastSectionNumber - firstSectionNumber + 1
    return createRange(sectionCount).every((index) => schedule.getContent(firstSectionNumber + index))
}

function getServiceKey({ transportStreamId, serviceId }) {
    return `${transportStreamId}:${serviceId}`
}

/** Joins the SI tables of one multiplex into programmes, including those that it carries for other multiplexes. */
export class DvbGuideCollector {
    constructor(demuxer) {
        this.descriptionSets = new Map()
        this.servicesByKey = new Map()
        this.sectionCount = 0
        demuxer.setAssembler(SDT_PID, new SectionAssembler((section) => this.handleSdt(section)))
        demuxer.setAssembler(EIT_PID, new SectionAssembler((section) => this.handleEit(section)))
    }

    hasCurrentEvents() {
        const services = this.getDescriptions().filter((service) => service.isInThisMultiplex && service.hasPresentFollowing)
        const isComplete = (service) => this.findEventSet(service, PRESENT_FOLLOWING_TABLE_ID)?.isComplete
        return services.length > 0 && services.every(isComplete)
    }

    hasFullSchedule(nowMs) {
        const firstSegmentIndex = Math.floor((nowMs % DAY_MS) / SEGMENT_DURATION_MS)
        const isComplete = (service) => {
            const schedule = this.findEventSet(service, FIRST_SCHEDULE_TABLE_ID)
            if (schedule === undefined) return false
            return createRange(FULL_DAY_SEGMENT_COUNT).every((index) =>
                isSegmentComplete(schedule, firstSegmentIndex + index),
            )
        }
        const services = this.getDescriptions().filter((service) => service.isInThisMultiplex && service.hasSchedule)
        return this.hasCurrentEvents() && services.every(isComplete)
    }

    getServices() {
        const namesByKey = new Map(this.getDescriptions().map((service) => [getServiceKey(service), service.name]))
        return [...this.servicesByKey].map(([key, { transportStreamId, serviceId, eventSetsByTableId }]) => {
            // Present/following tables have the lowest ids, and their times are more current than the schedule's.
            const events = [...eventSetsByTableId]
                .sort(([firstTableId], [secondTableId]) => firstTableId - secondTableId)
                .flatMap(([, eventSet]) => eventSet.getContents().flatMap((content) => content.events))
            const number = String(serviceId)
            const programmes = removeDuplicates(events, (event) => event.eventId).map((event) =>
                createProgramme({ ...event, channelNumber: number }),
            )
            const name = namesByKey.get(key) ?? null
            return { standard: 'dvb', number, name, transportStreamId, programNumber: serviceId, programmes }
        })
    }

    handleSdt(section) {
        if (section.tableId !== SDT_ACTUAL_TABLE_ID && section.tableId !== SDT_OTHER_TABLE_ID) return
        const key = `${section.tableId}:${section.tableIdExtension}`
        getOrCreateSectionSet(this.descriptionSets, key).addSection(section, parseSdt)
    }

    handleEit(section) {
        if (section.tableId < PRESENT_FOLLOWING_TABLE_ID || section.tableId > LAST_EIT_TABLE_ID) return
        const service = { transportStreamId: readEitTransportStreamId(section), serviceId: section.tableIdExtension }
        const key = getServiceKey(service)
        if (!this.servicesByKey.has(key)) this.servicesByKey.set(key, { ...service, eventSetsByTableId: new Map() })
        const eventSet = getOrCreateSectionSet(this.servicesByKey.get(key).eventSetsByTableId, section.tableId)
        if (eventSet.addSection(section, parseEit)) this.sectionCount++
    }

    getDescriptions() {
        return [...this.descriptionSets.values()].flatMap((descriptionSet) => descriptionSet.getContents().flat())
    }

    findEventSet(service, tableId) {
        return this.servicesByKey.get(getServiceKey(service))?.eventSetsByTableId.get(tableId)
    }
}
