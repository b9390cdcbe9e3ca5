import { PacketAligner } from './packet-aligner.js'
import { PACKET_SIZE, PAYLOAD_FLAG, readPid, TRANSPORT_ERROR_FLAG } from './packet.js'

// About half a second of a full multiplex, which is the longest interval between PMTs.
const MAX_BACKLOG_PACKET_COUNT = 8000

/** Routes each packet to the assembler that is registered for its PID. Damage is counted, never thrown. */
export class Demuxer {
    constructor() {
        this.assemblersByPid = new Map()
        this.errorCount = 0
        this.backlogPackets = null
        this.aligner = new PacketAligner((bytes, startOffset, endOffset) => this.routePackets(bytes, startOffset, endOffset))
    }

    /** Packets flagged by the tuner, continuity gaps on registered PIDs, and losses of sync. */
    get damagedPacketCount() {
        return this.errorCount + this.aligner.syncLossCount
    }

    get isSynchronized() {
        return this.aligner.isSynchronized
    }

    hasAssembler(pid) {
        return this.assemblersByPid.has(pid)
    }

    setAssembler(pid, assembler) {
        this.assemblersByPid.set(pid, assembler)
    }

    removeAssembler(pid) {
        this.assemblersByPid.delete(pid)
    }

    /** Retains packets of unregistered PIDs until `replayBacklog`. */
    startBacklog() {
        this.backlogPackets = []
    }

    replayBacklog(pids) {
        const packets = this.backlogPackets?.filter((packet) => pids.includes(readPid(packet, 1))) ?? []
        this.backlogPackets = null
        for (const packet of packets) this.routePackets(packet, 0, PACKET_SIZE)
    }

    push(chunk) {
        this.aligner.push(chunk)
    }

    /** Discards partial data, so that the next chunk may come from a new connection. */
    reset() {
        this.aligner.reset()
        this.backlogPackets &&= []
        for (const assembler of this.assemblersByPid.values()) assembler.reset()
    }

    routePackets(bytes, startOffset, endOffset) {
        let offset = startOffset
        while (offset < endOffset) {
            const assembler = this.assemblersByPid.get(readPid(bytes, offset + 1))
            if (bytes[offset + 1] & TRANSPORT_ERROR_FLAG) {
                this.errorCount++
                offset += PACKET_SIZE
            } else if (assembler !== undefined && bytes[offset + 3] & PAYLOAD_FLAG) {
                const continuity = assembler.continuity.checkPacket(bytes, offset)
                if (continuity.hasGap) this.errorCount++
                offset = continuity.isDuplicate
                    ? offset + PACKET_SIZE
                    : assembler.consumePackets(bytes, offset, endOffset, continuity.hasGap)
            } else {
                if (this.backlogPackets !== null) this.retainPacket(bytes, offset)
                offset += PACKET_SIZE
            }
        }
    }

    retainPacket(bytes, offset) {
        if (this.backlogPackets.length === MAX_BACKLOG_PACKET_COUNT) this.backlogPackets = []
        this.backlogPackets.push(new Uint8Array(bytes.subarray(offset, offset + PACKET_SIZE)))
    }
}
