// Headers that precede a picture's first slice: ITU-T H.262 6.2, H.264 7.3, H.265 7.3; captions per ATSC A/53 and A/72.

import { readUint24 } from '../../common/bytes.js'
import { parseCaptionPairs } from '../caption/cc-data.js'
import { PACKET_SIZE } from '../packet.js'
import { BitReader } from './bit-reader.js'
import { extractPesData } from './pes.js'

const MPEG2 = { PICTURE: 0x00, LAST_SLICE: 0xaf, USER_DATA: 0xb2, SEQUENCE_HEADER: 0xb3, INTRA_CODING_TYPE: 1 }
const H264 = { NON_IDR_SLICE: 1, IDR_SLICE: 5, SEI: 6, SPS: 7, INTRA_SLICE_TYPE: 2 }
const HEVC = { FIRST_IRAP: 16, LAST_IRAP: 23, LAST_SLICE: 31, PREFIX_SEI: 39 }
const SEI = { REGISTERED_USER_DATA: 4, RECOVERY_POINT: 6 }
const ATSC_T35_PREFIX = 0xb50031
// Bytes of a slice that must be available to read its type.
const SLICE_HEADER_SIZE = 4

/** Returns the offset after the next 00 00 01 prefix, or -1. */
function findStartCode(data, startOffset) {
    const length = data.length
    let offset = startOffset + 2
    while (offset < length) {
        const byte = data[offset]
        if (byte === 1 && data[offset - 1] === 0 && data[offset - 2] === 0) return offset + 1
        // A prefix cannot end within two bytes after a non-zero byte.
        offset += byte === 0 ? 1 : 3
    }
    return -1
}

function getUnitBytes(data, offset) {
    const nextOffset = findStartCode(data, offset)
    return data.subarray(offset, nextOffset === -1 ? data.length : nextOffset - 3)
}

function removeEmulationPrevention(bytes) {
    const isEscapeByte = (offset) => bytes[offset] === 3 && bytes[offset - 1] === 0 && bytes[offset - 2] === 0
    let offset = bytes.indexOf(3)
    while (offset !== -1 && !isEscapeByte(offset)) offset = bytes.indexOf(3, offset + 1)
    return offset === -1 ? bytes : bytes.filter((_, index) => !isEscapeByte(index))
}

function parseSei(escapedBytes, picture) {
    const bytes = removeEmulationPrevention(escapedBytes)
    let offset = 0
    function readVariableLengthValue() {
        let value = 0
        while (bytes[offset] === 0xff) value += bytes[offset++]
        return value + bytes[offset++]
    }

    while (offset + 2 < bytes.length) {
        const payloadType = readVariableLengthValue()
        const payloadSize = readVariableLengthValue()
        if (payloadType === SEI.RECOVERY_POINT) picture.isKeyframe = true
        if (payloadType === SEI.REGISTERED_USER_DATA && readUint24(bytes, offset) === ATSC_T35_PREFIX) {
            parseCaptionPairs(bytes, offset + 3, picture.captionPairs)
        }
        offset += payloadSize
    }
}

// Each unit parser updates `picture` and returns true at a slice.

function parseMpeg2Unit(data, offset, picture) {
    const startCode = data[offset]
    if (startCode === MPEG2.SEQUENCE_HEADER) picture.hasSequenceHeader = true
    if (startCode === MPEG2.USER_DATA) parseCaptionPairs(data, offset + 1, picture.captionPairs)
    if (startCode === MPEG2.PICTURE) {
        const codingType = (data[offset + 2] >> 3) & 0x07
        picture.isKeyframe ||= picture.hasSequenceHeader && codingType === MPEG2.INTRA_CODING_TYPE
        picture.hasPictureHeader = true
        return false
    }
    return picture.hasPictureHeader && startCode <= MPEG2.LAST_SLICE
}

function isH264IntraSlice(data, offset) {
    const bits = new BitReader(data, offset + 1)
    bits.readExpGolomb() // first_mb_in_slice
    return bits.readExpGolomb() % 5 === H264.INTRA_SLICE_TYPE
}

function parseH264Unit(data, offset, picture) {
    const unitType = data[offset] & 0x1f
    if (unitType === H264.SPS) picture.hasSequenceHeader = true
    if (unitType === H264.SEI) parseSei(getUnitBytes(data, offset + 1), picture)
    if (unitType === H264.IDR_SLICE) picture.isKeyframe = true
    if (unitType === H264.NON_IDR_SLICE) picture.isKeyframe ||= picture.hasSequenceHeader && isH264IntraSlice(data, offset)
    return unitType === H264.IDR_SLICE || unitType === H264.NON_IDR_SLICE
}

function parseHevcUnit(data, offset, picture) {
    const unitType = (data[offset] >> 1) & 0x3f
    if (unitType === HEVC.PREFIX_SEI) parseSei(getUnitBytes(data, offset + 2), picture)
    if (unitType >= HEVC.FIRST_IRAP && unitType <= HEVC.LAST_IRAP) picture.isKeyframe = true
    return unitType <= HEVC.LAST_SLICE
}

const UNIT_PARSERS_BY_CODEC = { mpeg2: parseMpeg2Unit, h264: parseH264Unit, hevc: parseHevcUnit }

function parseUnits(data, codec, shouldStopAtSlice) {
    const parseUnit = UNIT_PARSERS_BY_CODEC[codec]
    const picture = {
        isKeyframe: false,
        hasSequenceHeader: false,
        hasPictureHeader: false,
        hasSlice: false,
        captionPairs: [],
    }
    let offset = findStartCode(data, 0)
    while (offset !== -1 && offset + SLICE_HEADER_SIZE <= data.length) {
        picture.hasSlice = parseUnit(data, offset, picture)
        if (picture.hasSlice && shouldStopAtSlice) break
        offset = findStartCode(data, offset)
    }
    return picture
}

/** Returns `{ isKeyframe, captionPairs }`, reading only as many packets as precede the first slice. */
export function parseFirstPictureHeader(packets, dataOffset, codec) {
    let picture = parseUnits(packets.subarray(dataOffset, PACKET_SIZE), codec, true)
    for (let packetCount = 1; !picture.hasSlice && packetCount * PACKET_SIZE < packets.length;) {
        packetCount *= 4
        picture = parseUnits(extractPesData(packets, dataOffset, packetCount), codec, true)
    }
    return picture
}

/** The same for every picture in the PES packet. It reads all of the bytes, so it is many times slower. */
export function parseAllPictureHeaders(packets, dataOffset, codec) {
    return parseUnits(extractPesData(packets, dataOffset), codec, false)
}
