import { Demuxer } from '../demuxer.js'
import { AtscGuideCollector } from './atsc/atsc-guide-collector.js'
import { DvbGuideCollector } from './dvb/dvb-guide-collector.js'

/** Reads the programme guide from a whole multiplex, ATSC or DVB. */
export class GuideReader {
    constructor() {
        this.demuxer = new Demuxer()
        this.collectors = [new AtscGuideCollector(this.demuxer), new DvbGuideCollector(this.demuxer)]
    }

    /** The number of distinct event sections received so far. */
    get sectionCount() {
        return this.collectors.reduce((count, collector) => count + collector.sectionCount, 0)
    }

    push(chunk) {
        this.demuxer.push(chunk)
    }

    /** Whether every channel's current and next few hours (ATSC) or current and next event (DVB) have arrived. */
    hasCurrentEvents() {
        return this.collectors.some((collector) => collector.hasCurrentEvents())
    }

    /** Whether all that the multiplex announces for the 24 hours from `nowMs` has arrived. */
    hasFullSchedule(nowMs) {
        return this.collectors.some((collector) => collector.hasFullSchedule(nowMs))
    }

    /**
     * Returns `{ standard, number, name, transportStreamId, programNumber, programmes }` for each channel.
     * For DVB, `number` is the service id.
     */
    getServices() {
        return this.collectors.flatMap((collector) => collector.getServices())
    }
}
