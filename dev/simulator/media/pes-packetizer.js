import { writePesTimestamps } from '../../../src/broadcast/media/pes.js'
import {
    ADAPTATION_FIELD_FLAG,
    getNextContinuityCounter,
    MAX_PAYLOAD_SIZE,
    PACKET_HEADER_SIZE,
    PACKET_SIZE,
    PAYLOAD_FLAG,
    writePacketHeader,
} from '../../../src/broadcast/packet.js'
import { encodeUint16 } from '../../../src/broadcast/table/section-writer.js'

const VIDEO_HEADER = Buffer.from([0, 0, 1, 0xe0, 0, 0, 0x84, 0xc0, 10, 0x30, 0, 0, 0, 0, 0x10, 0, 0, 0, 0])

/** Splits the frames of one PID into transport stream packets. */
export class PesPacketizer {
    constructor(pid) {
        this.pid = pid
        this.continuityCounter = 0
    }

    packetizeVideo(data, pts, dts) {
        return this.packetizePes(Buffer.concat([VIDEO_HEADER, data]), pts, dts)
    }

    packetizeAudio(data, pts) {
        const header = Buffer.from([0, 0, 1, 0xbd, ...encodeUint16(8 + data.length), 0x84, 0x80, 5, 0x20, 0, 0, 0, 0])
        return this.packetizePes(Buffer.concat([header, data]), pts, pts)
    }

    packetizePes(pes, pts, dts) {
        const packets = Buffer.alloc(Math.ceil(pes.length / MAX_PAYLOAD_SIZE) * PACKET_SIZE, 0xff)
        for (let pesOffset = 0, offset = 0; pesOffset < pes.length; pesOffset += MAX_PAYLOAD_SIZE, offset += PACKET_SIZE) {
            const stuffingSize = Math.max(0, pesOffset + MAX_PAYLOAD_SIZE - pes.length)
            this.continuityCounter = getNextContinuityCounter(this.continuityCounter)
            const controlByte = (stuffingSize > 0 ? ADAPTATION_FIELD_FLAG : 0) | PAYLOAD_FLAG | this.continuityCounter
            writePacketHeader(packets, offset, { pid: this.pid, isUnitStart: pesOffset === 0, controlByte })
            if (stuffingSize > 0) packets.set([stuffingSize - 1, 0], offset + PACKET_HEADER_SIZE)
            pes.copy(packets, offset + PACKET_HEADER_SIZE + stuffingSize, pesOffset, pesOffset + MAX_PAYLOAD_SIZE)
        }
        writePesTimestamps(packets, pts, dts)
        return packets
    }
}
