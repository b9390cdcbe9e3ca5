import assert from 'node:assert/strict'
import { test } from 'node:test'
import fc from 'fast-check'
import { Demuxer } from '../../../../src/broadcast/demuxer.js'
import { PACKET_SIZE } from '../../../../src/broadcast/packet.js'
import { getNullPackets } from '../../../../src/broadcast/remux/packet-writer.js'
import { SectionAssembler } from '../../../../src/broadcast/table/section-assembler.js'
import { encodeSection, SectionPacketizer } from '../../../../src/broadcast/table/section-writer.js'
import { computeCrc32 } from '../../../../src/broadcast/table/section.js'
import { checkProperty } from '../../../support/property.js'

const PID = 0x40
const createSection = (body) => encodeSection({ tableId: 0x50, tableIdExtension: 1, body })

function readSectionBodies(packets) {
    const bodies = []
    const demuxer = new Demuxer()
    demuxer.setAssembler(PID, new SectionAssembler((section) => bodies.push([...section.bytes.subarray(8)])))
    demuxer.push(Buffer.concat([packets, getNullPackets(5 * PACKET_SIZE)]))
    return bodies
}

test('the CRC matches the published check value of CRC-32/MPEG-2', () => {
    assert.equal(computeCrc32(Buffer.from('123456789')), 0x0376e6e7)
})

test('a section of any length is reassembled', () => {
    checkProperty([fc.array(fc.nat(255), { maxLength: 4000, size: 'max' })], (body) => {
        assert.deepEqual(readSectionBodies(new SectionPacketizer().packetizeSection(PID, createSection(body))), [body])
    })
})

test('sections that share a packet are all read', () => {
    const packets = new SectionPacketizer().packetizeSection(PID, Buffer.concat([createSection([1]), createSection([2])]))
    assert.deepEqual(readSectionBodies(packets), [[1], [2]])
})

test('a section with any flipped bit is dropped', () => {
    const section = createSection(new Array(300).fill(7))
    checkProperty([fc.nat(section.length - 1), fc.nat(7)], (offset, bit) => {
        const damagedSection = section.with(offset, section[offset] ^ (1 << bit))
        assert.deepEqual(readSectionBodies(new SectionPacketizer().packetizeSection(PID, damagedSection)), [])
    })
})
