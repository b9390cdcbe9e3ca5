// Audio frame headers: ATSC A/52 5.3 and E.1.2, ISO/IEC 11172-3 2.4.1.3, ISO/IEC 14496-3 1.7 and 1.A.2.

import { readUint16 } from '../../common/bytes.js'
import { VISUALLY_IMPAIRED_BSMOD } from '../table/pmt-track.js'
import { BitReader } from './bit-reader.js'
import { extractPesData } from './pes.js'

// A layout changes only between programmes, so one PES packet in this many is checked.
const LAYOUT_CHECK_INTERVAL = 16
const AC3_SYNC_WORD = 0x0b77
const MAX_AC3_BSID = 10
const CHANNEL_COUNTS_BY_ACMOD = [2, 1, 2, 3, 3, 4, 4, 5]
const CHANNEL_COUNTS_BY_AAC_CONFIGURATION = [null, 1, 2, 3, 4, 5, 6, 8]
const PARAMETRIC_STEREO_OBJECT_TYPE = 29
const MPEG_SINGLE_CHANNEL_MODE = 3

function parseAc3Header(data, offset) {
    if (data[offset + 5] >> 3 > MAX_AC3_BSID) return parseEac3Header(data, offset)
    const bits = new BitReader(data, offset + 6)
    const acmod = bits.readBits(3)
    if (acmod & 1 && acmod !== 1) bits.skipBits(2) // cmixlev
    if (acmod & 4) bits.skipBits(2) // surmixlev
    if (acmod === 2) bits.skipBits(2) // dsurmod
    return {
        channelCount: CHANNEL_COUNTS_BY_ACMOD[acmod] + bits.readBits(1),
        isDescription: (data[offset + 5] & 0x07) === VISUALLY_IMPAIRED_BSMOD,
    }
}

function parseEac3Header(data, offset) {
    const acmod = (data[offset + 4] >> 1) & 0x07
    return { channelCount: CHANNEL_COUNTS_BY_ACMOD[acmod] + (data[offset + 4] & 0x01) }
}

function parseMpegAudioHeader(data, offset) {
    return { channelCount: data[offset + 3] >> 6 === MPEG_SINGLE_CHANNEL_MODE ? 1 : 2 }
}

function parseAdtsHeader(data, offset) {
    return { channelCount: CHANNEL_COUNTS_BY_AAC_CONFIGURATION[(readUint16(data, offset + 2) >> 6) & 0x07] }
}

function parseLatmHeader(data, offset) {
    const bits = new BitReader(data, offset + 3)
    const usesSameStreamMux = bits.readBits(1)
    const audioMuxVersion = bits.readBits(1)
    if (usesSameStreamMux || audioMuxVersion !== 0) return null
    bits.skipBits(14) // allStreamsSameTimeFraming, numSubFrames, numProgram, numLayer
    if (bits.readBits(5) === PARAMETRIC_STEREO_OBJECT_TYPE) return { channelCount: 2 }
    bits.skipBits(4) // samplingFrequencyIndex
    return { channelCount: CHANNEL_COUNTS_BY_AAC_CONFIGURATION[bits.readBits(4)] ?? null }
}

const FRAME_FORMATS_BY_CODEC = {
    ac3: { syncMask: 0xffff, syncWord: AC3_SYNC_WORD, parseHeader: parseAc3Header },
    eac3: { syncMask: 0xffff, syncWord: AC3_SYNC_WORD, parseHeader: parseAc3Header },
    mp2: { syncMask: 0xfff0, syncWord: 0xfff0, parseHeader: parseMpegAudioHeader },
    aac: { syncMask: 0xfff6, syncWord: 0xfff0, parseHeader: parseAdtsHeader },
    aac_latm: { syncMask: 0xffe0, syncWord: 0x56e0, parseHeader: parseLatmHeader },
}

function parseHeaderAt(data, offset, format) {
    return (readUint16(data, offset) & format.syncMask) === format.syncWord ? format.parseHeader(data, offset) : null
}

/** Reads the channel layout of one audio track. */
export class AudioLayoutReader {
    constructor() {
        this.pesCount = 0
        this.layout = null
        this.unconfirmedLayout = null
    }

    /** Returns the latest `{ channelCount, isDescription? }`, or null while it is unknown. */
    readLayout(packets, dataOffset, codec) {
        const format = FRAME_FORMATS_BY_CODEC[codec]
        const isCheckDue = this.layout === null || this.pesCount++ % LAYOUT_CHECK_INTERVAL === 0
        if (format === undefined || !isCheckDue) return this.layout
        this.layout = parseHeaderAt(packets, dataOffset, format) ?? this.layout
        this.layout ??= this.findUnalignedLayout(extractPesData(packets, dataOffset), format)
        return this.layout
    }

    // A sync word can occur by chance inside a frame, so two consecutive headers must agree.
    findUnalignedLayout(data, format) {
        for (let offset = 0; offset < data.length; offset++) {
            const layout = parseHeaderAt(data, offset, format)
            if (layout === null) continue
            if (layout.channelCount === this.unconfirmedLayout?.channelCount) return layout
            this.unconfirmedLayout = layout
        }
        return null
    }
}
