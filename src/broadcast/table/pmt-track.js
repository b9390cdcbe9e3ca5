// Stream types and descriptors: ISO/IEC 13818-1, 2.6; ATSC A/52, annexes A and G; ETSI EN 300 468, 6.2 and annex D.

import { readPid } from '../packet.js'
import { findDescriptorBody } from './section.js'

const PRIVATE_DATA_STREAM_TYPE = 0x06
const VIDEO_CODECS_BY_STREAM_TYPE = { 0x01: 'mpeg2', 0x02: 'mpeg2', 0x80: 'mpeg2', 0x1b: 'h264', 0x24: 'hevc' }
const AUDIO_CODECS_BY_STREAM_TYPE = { 0x03: 'mp2', 0x04: 'mp2', 0x0f: 'aac', 0x11: 'aac_latm', 0x81: 'ac3', 0x87: 'eac3' }
const AUDIO_CODECS_BY_DESCRIPTOR_TAG = { 0x6a: 'ac3', 0x7a: 'eac3' }
const AUDIO_CODECS_BY_FORMAT_IDENTIFIER = { 'AC-3': 'ac3', EAC3: 'eac3', 'AC-4': 'ac4' }

const REGISTRATION_DESCRIPTOR = 0x05
const ISO_639_LANGUAGE_DESCRIPTOR = 0x0a
const SUBTITLING_DESCRIPTOR = 0x59
const EXTENSION_DESCRIPTOR = 0x7f
const ATSC_AC3_DESCRIPTOR = 0x81
const SUPPLEMENTARY_AUDIO_EXTENSION = 0x06
const AC4_EXTENSION = 0x15

const VISUALLY_IMPAIRED_AUDIO_TYPE = 3
const AUDIO_DESCRIPTION_CLASSIFICATION = 1
const AUDIO_DESCRIPTION_LANGUAGES = ['qad', 'nar']
export const VISUALLY_IMPAIRED_BSMOD = 2

function readAscii(bytes, startOffset, length) {
    return bytes ? String.fromCharCode(...bytes.subarray(startOffset, startOffset + length)) : ''
}

function readLanguage(bytes, offset) {
    const language = readAscii(bytes, offset, 3).toLowerCase()
    return /^[a-z]{3}$/.test(language) ? language : null
}

function findExtensionBody(descriptors, extensionTag) {
    return descriptors.find(({ tag, body }) => tag === EXTENSION_DESCRIPTOR && body[0] === extensionTag)?.body
}

function findPrivateAudioCodec(descriptors) {
    if (findExtensionBody(descriptors, AC4_EXTENSION)) return 'ac4'
    const codecByTag = descriptors.map(({ tag }) => AUDIO_CODECS_BY_DESCRIPTOR_TAG[tag]).find(Boolean)
    const formatIdentifier = readAscii(findDescriptorBody(descriptors, REGISTRATION_DESCRIPTOR), 0, 4)
    return codecByTag ?? AUDIO_CODECS_BY_FORMAT_IDENTIFIER[formatIdentifier]
}

function parseAudioAttributes(descriptors) {
    const languageBody = findDescriptorBody(descriptors, ISO_639_LANGUAGE_DESCRIPTOR)
    const supplementaryBody = findExtensionBody(descriptors, SUPPLEMENTARY_AUDIO_EXTENSION)
    const ac3Body = findDescriptorBody(descriptors, ATSC_AC3_DESCRIPTOR)
    const language = readLanguage(languageBody, 0)
    const editorialClassification = supplementaryBody && (supplementaryBody[1] >> 2) & 0x1f
    const bsmod = ac3Body && ac3Body[2] >> 5
    return {
        language: readLanguage(supplementaryBody, 2) ?? language,
        isDescription:
            languageBody?.[3] === VISUALLY_IMPAIRED_AUDIO_TYPE ||
            AUDIO_DESCRIPTION_LANGUAGES.includes(language) ||
            editorialClassification === AUDIO_DESCRIPTION_CLASSIFICATION ||
            bsmod === VISUALLY_IMPAIRED_BSMOD,
    }
}

/** Returns the track that a PMT entry describes, or null for a data stream. */
export function parseTrack({ bytes, descriptors }) {
    const streamType = bytes[0]
    const isPrivateData = streamType === PRIVATE_DATA_STREAM_TYPE
    const track = { pid: readPid(bytes, 1), pmtEntry: bytes }

    const videoCodec = VIDEO_CODECS_BY_STREAM_TYPE[streamType]
    if (videoCodec) return { ...track, kind: 'video', codec: videoCodec }

    const audioCodec = isPrivateData ? findPrivateAudioCodec(descriptors) : AUDIO_CODECS_BY_STREAM_TYPE[streamType]
    if (audioCodec)
        return { ...track, kind: 'audio', codec: audioCodec, channelCount: null, ...parseAudioAttributes(descriptors) }

    const subtitlingBody = isPrivateData && findDescriptorBody(descriptors, SUBTITLING_DESCRIPTOR)
    if (subtitlingBody)
        return { ...track, kind: 'subtitle', codec: 'dvb_subtitle', language: readLanguage(subtitlingBody, 0) }
    return null
}
