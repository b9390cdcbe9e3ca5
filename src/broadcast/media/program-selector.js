import { PAT_PID } from '../packet.js'
import { parsePat, PAT_TABLE_ID } from '../table/pat.js'
import { parsePmt, PMT_TABLE_ID } from '../table/pmt.js'
import { SectionAssembler } from '../table/section-assembler.js'

/**
 * Follows the PAT and PMT, and calls `onProgram` for each version of one program.
 * The first PMT to arrive decides which, because a filtered stream can keep the PAT of its whole multiplex.
 */
export class ProgramSelector {
    constructor(demuxer, onProgram) {
        this.demuxer = demuxer
        this.onProgram = onProgram
        this.pmtPids = []
        this.programNumber = null
        demuxer.setAssembler(PAT_PID, new SectionAssembler((section) => this.handlePat(section)))
    }

    handlePat(section) {
        if (section.tableId !== PAT_TABLE_ID) return
        const programs = parsePat(section).filter((program) => program.pmtPid !== PAT_PID)
        if (!programs.some((program) => program.programNumber === this.programNumber)) this.programNumber = null

        for (const pid of this.pmtPids) this.demuxer.removeAssembler(pid)
        this.pmtPids = programs.map((program) => program.pmtPid)
        for (const pid of this.pmtPids) {
            this.demuxer.setAssembler(pid, new SectionAssembler((pmtSection) => this.handlePmt(pmtSection, pid)))
        }
    }

    handlePmt(section, pmtPid) {
        if (section.tableId !== PMT_TABLE_ID) return
        const program = parsePmt(section)
        if (program.tracks.every((track) => track.kind === 'subtitle')) return
        this.programNumber ??= program.programNumber
        if (program.programNumber === this.programNumber) this.onProgram({ ...program, pmtPid })
    }
}
