import { TICKS_PER_MS } from '../../../src/broadcast/media/pes.js'
import { PAT_PID } from '../../../src/broadcast/packet.js'
import { createPcrPacket } from '../../../src/broadcast/remux/packet-writer.js'
import { encodePat } from '../../../src/broadcast/table/pat.js'
import { encodePmt } from '../../../src/broadcast/table/pmt.js'
import { encodeUint16, SectionPacketizer } from '../../../src/broadcast/table/section-writer.js'
import { createCaptionEncoder } from './caption-encoder.js'
import { FRAME_MS, FRAME_TICKS } from './clip-catalog.js'
import { loadAudioFrames, loadVideoClip } from './clip-loader.js'
import { PesPacketizer } from './pes-packetizer.js'
import { editPicture } from './picture-editor.js'

const STREAM_TYPES_BY_CODEC = { mpeg2: 0x02, h264: 0x1b, ac3: 0x81, ac4: 0x06 }
const AC4_REGISTRATION_DESCRIPTOR = [0x05, 4, ...Buffer.from('AC-4')]
const AUDIO_FRAME_TICKS = 32 * TICKS_PER_MS
const AUDIO_LEAD_TICKS = 80 * TICKS_PER_MS
const TABLE_INTERVAL_FRAMES = 3
const DEFAULT_TIMESTAMP_OFFSET_TICKS = 10_000 * TICKS_PER_MS

export function encodePmtEntry(streamType, pid, descriptors = []) {
    return [streamType, ...encodeUint16(0xe000 | pid), ...encodeUint16(0xf000 | descriptors.length), ...descriptors]
}

function createAudioTrack({ clipName, language, isDescription, codec = 'ac3' }, pid) {
    const languageDescriptor = [0x0a, 4, ...Buffer.from(language), isDescription ? 3 : 0]
    const descriptors = codec === 'ac4' ? [...AC4_REGISTRATION_DESCRIPTOR, ...languageDescriptor] : languageDescriptor
    const pmtEntry = encodePmtEntry(STREAM_TYPES_BY_CODEC[codec], pid, descriptors)
    return { pmtEntry, frames: loadAudioFrames(clipName), packetizer: new PesPacketizer(pid) }
}

/**
 * Generates a station's transport stream, one frame interval per `readInterval` call. As in a real broadcast, video is
 * sent `videoLeadMs` ahead of the PCR and audio under 100 ms ahead. Frame 0 is displayed at `epochMs`.
 */
export class ProgramSource {
    constructor(station, { epochMs, startFrameNumber = 0, timestampOffsetTicks = DEFAULT_TIMESTAMP_OFFSET_TICKS }) {
        Object.assign(this, { station, epochMs, timestampOffsetTicks })
        this.intervalNumber = startFrameNumber
        this.audioFrameNumber = Math.floor((startFrameNumber * FRAME_TICKS + AUDIO_LEAD_TICKS) / AUDIO_FRAME_TICKS)

        const { programNumber = 1 } = station
        this.pmtPid = 0x20 + 0x10 * programNumber
        this.pcrPid = this.pmtPid + 2
        const videoPid = this.pmtPid + 1
        this.videoClip = station.clipName ? loadVideoClip(station.clipName, station.clipPath) : null
        this.videoPacketizer = new PesPacketizer(videoPid)
        this.encodeCaptionData = station.captionMode ? createCaptionEncoder(station.captionMode) : null
        this.audioTracks = station.audio.map((audio, index) => createAudioTrack(audio, audio.pid ?? this.pmtPid + 4 + index))

        const tracks = [...this.audioTracks]
        if (this.videoClip)
            tracks.unshift({ pmtEntry: encodePmtEntry(STREAM_TYPES_BY_CODEC[this.videoClip.codec], videoPid) })
        this.sectionPacketizer = new SectionPacketizer()
        this.pat = encodePat([{ programNumber, pmtPid: this.pmtPid }])
        this.pmt = encodePmt({ programNumber, tracks }, { pcrPid: this.pcrPid, version: station.pmtVersion })
    }

    readInterval() {
        const clockTicks = this.intervalNumber * FRAME_TICKS
        const chunks = [createPcrPacket(this.pcrPid, clockTicks + this.timestampOffsetTicks)]
        if (this.intervalNumber % TABLE_INTERVAL_FRAMES === 0) {
            chunks.push(this.sectionPacketizer.packetizeSection(PAT_PID, this.pat))
            chunks.push(this.sectionPacketizer.packetizeSection(this.pmtPid, this.pmt))
        }
        if (this.videoClip) chunks.push(this.createVideoPackets())
        while (this.audioFrameNumber * AUDIO_FRAME_TICKS <= clockTicks + AUDIO_LEAD_TICKS) {
            chunks.push(...this.createAudioPackets(this.audioFrameNumber++))
        }
        this.intervalNumber++
        return Buffer.concat(chunks)
    }

    createVideoPackets() {
        const { station, videoClip } = this
        const decodeNumber = this.intervalNumber + Math.round(station.videoLeadMs / FRAME_MS)
        const clipIndex = decodeNumber % videoClip.frames.length
        const frame = videoClip.frames[clipIndex]
        const frameNumber = decodeNumber - clipIndex + frame.displayIndex

        const clockText = new Date(this.epochMs + frameNumber * FRAME_MS).toTimeString().slice(0, 8)
        const captionData = this.encodeCaptionData?.(frameNumber)
        const edits = { frameNumber, captionData, textLines: [`CH ${station.number}`, clockText] }
        const bitsPerSecond = station.getVideoBitrate?.(frameNumber * FRAME_MS) ?? 0
        const data = editPicture(videoClip, frame, edits, Math.round((bitsPerSecond * FRAME_MS) / 8000))

        const pts = frameNumber * FRAME_TICKS + this.timestampOffsetTicks
        return this.videoPacketizer.packetizeVideo(data, pts, pts - frame.presentationDelayTicks)
    }

    createAudioPackets(audioFrameNumber) {
        const pts = audioFrameNumber * AUDIO_FRAME_TICKS + this.timestampOffsetTicks
        return this.audioTracks.map(({ frames, packetizer }) =>
            packetizer.packetizeAudio(frames[audioFrameNumber % frames.length], pts),
        )
    }
}

/** Returns the next `durationMs` of `source` at once. */
export function readSource(source, durationMs) {
    return Buffer.concat(Array.from({ length: Math.round(durationMs / FRAME_MS) }, () => source.readInterval()))
}
