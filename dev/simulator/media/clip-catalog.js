import path from 'node:path'

export const FRAME_TICKS = 3003
export const FRAME_MS = FRAME_TICKS / 90

// The top 16 lines of every picture hold its frame number: a reference cell, then one cell per bit, lowest first.
export const FRAME_CODE_CELL_COUNT = 22
export const FRAME_CODE_LUMA_STEP = 6

// 960 pictures last exactly as long as 1001 AC-3 frames: 32.032 s.
const INTERLACED_SD = { codec: 'mpeg2', width: 704, height: 480, isInterlaced: true, frameCount: 960 }

export const VIDEO_CLIPS = {
    city: { codec: 'mpeg2', width: 1280, height: 720, frameCount: 960, aspect: '16:9', skyColor: '#1d3557' },
    mountains: { ...INTERLACED_SD, aspect: '16:9', skyColor: '#c8553d' },
    harbour: { ...INTERLACED_SD, aspect: '16:9', skyColor: '#2a8fbd' },
    space: { ...INTERLACED_SD, aspect: '4:3', skyColor: '#2b1a4a' },
    stadium: { codec: 'h264', width: 1280, height: 720, frameCount: 3840, aspect: '16:9', skyColor: '#1f5130' },
}

// In the order of the tracks in audio.mpegts. Each has its own pitch, so that a change of track is audible.
export const AUDIO_CLIPS = {
    surround: { channelCount: 6, frequencyHz: 330, bitrate: '160k' },
    stereo: { channelCount: 2, frequencyHz: 262, bitrate: '64k' },
    secondLanguage: { channelCount: 2, frequencyHz: 494, bitrate: '64k' },
    description: { channelCount: 2, frequencyHz: 659, bitrate: '64k' },
}

export function getClipPath(clipName) {
    return path.join(import.meta.dirname, '..', '..', 'clip', `${clipName}.mpegts`)
}
