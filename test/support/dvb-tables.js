import { PACKET_SIZE } from '../../src/broadcast/packet.js'
import { getNullPackets } from '../../src/broadcast/remux/packet-writer.js'
import { encodeSection, SectionPacketizer } from '../../src/broadcast/table/section-writer.js'

const encodeString = (text) => [text.length, ...Buffer.from(text)]
const encodeDescriptor = (tag, body) => [tag, body.length, ...body]

export function packetizeSections(entries) {
    const packetizer = new SectionPacketizer()
    const packets = entries.map(({ pid, ...section }) => packetizer.packetizeSection(pid, encodeSection(section)))
    return Buffer.concat([...packets, getNullPackets(5 * PACKET_SIZE)])
}

/** Service 7 ("One") of transport stream 4, with one event at the example time of EN 300 468, annex C. */
export function createDvbMultiplex() {
    const service = encodeDescriptor(0x48, [1, ...encodeString('Net'), ...encodeString('One')])
    const descriptors = [
        ...encodeDescriptor(0x4d, [...Buffer.from('eng'), ...encodeString('News'), ...encodeString('Headlines.')]),
        ...encodeDescriptor(0x4e, [0x11, ...Buffer.from('eng'), 0, ...encodeString('ther.')]),
        ...encodeDescriptor(0x4e, [0x01, ...Buffer.from('eng'), 0, ...encodeString('Then the wea')]),
    ]
    const event = [0, 1, 0xc0, 0x79, 0x12, 0x45, 0x00, 0x01, 0x45, 0x30, 0x80, descriptors.length, ...descriptors]
    const eventTable = { pid: 0x12, tableId: 0x4e, tableIdExtension: 7, lastSectionNumber: 1 }
    const eventHeader = [0, 4, 0, 1, 1, 0x4e]
    return packetizeSections([
        { pid: 0x11, tableId: 0x42, tableIdExtension: 4, body: [0, 1, 0xff, 0, 7, 0xfd, 0x80, service.length, ...service] },
        { ...eventTable, sectionNumber: 0, body: [...eventHeader, ...event] },
        { ...eventTable, sectionNumber: 1, body: eventHeader },
    ])
}
