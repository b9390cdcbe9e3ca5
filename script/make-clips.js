// Regenerates dev/clip/*.mpegts with the system's ffmpeg: node script/make-clips.js

import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { AUDIO_CLIPS, FRAME_CODE_CELL_COUNT, getClipPath, VIDEO_CLIPS } from '../dev/simulator/media/clip-catalog.js'
import { createRange } from '../src/common/collection.js'
import { SCENES } from './clip-scenes.js'
import { PROJECT_DIRECTORY } from './command-line.js'
import { renderSvg, runFfmpeg } from './ffmpeg.js'
import { createTemporaryDirectory } from './temporary-directory.js'

const FONT_PATH = path.join(PROJECT_DIRECTORY, 'assets', 'font', 'ibm-plex-sans-semibold.ttf')
const AUDIO_FRAME_COUNT = 1001

// The simulator cannot draw into H.264, so this clip carries its own frame code and clock.
function createH264Filters({ width }) {
    const cellWidth = width / FRAME_CODE_CELL_COUNT
    const frameCodeFilters = createRange(FRAME_CODE_CELL_COUNT - 1).map(
        (bit) =>
            `drawbox=x=${(bit + 1) * cellWidth}:w=${cellWidth}:h=16:t=fill:c=white@0.06:enable='mod(floor(n/${2 ** bit}),2)'`,
    )
    const clockText = String.raw`%{eif\:t/60\:d\:2}\:%{eif\:mod(t,60)\:d\:2}`
    const clockFilter = `drawtext=fontfile=${FONT_PATH}:fontsize=84:fontcolor=white:x=140:y=64:text='HOME 2 – 1 AWAY     ${clockText}'`
    return [...frameCodeFilters, clockFilter]
}

function createEncoderArguments({ codec, isInterlaced }) {
    if (codec === 'h264') return ['-c:v', 'libx264', '-crf', '24', '-g', '30', '-bf', '2', '-sc_threshold', '0']
    const interlaceArguments = isInterlaced ? ['-flags', '+ildct+ilme', '-top', '1'] : []
    return ['-c:v', 'mpeg2video', '-q:v', '6', '-g', '15', '-bf', '2', '-sc_threshold', '1000000000', ...interlaceArguments]
}

function makeVideoClip(clipName, clip, temporaryDirectory) {
    const { width, height } = clip
    const scene = SCENES[clipName]
    const canvasWidth = clip.aspect === '4:3' ? 960 : 1280
    const backgroundPath = path.join(temporaryDirectory, 'background.png')
    const spritePath = path.join(temporaryDirectory, 'sprite.png')
    const content = `<path fill="${clip.skyColor}" d="M0 0h1280v720H0z"/>${scene.background}`
    renderSvg({ content, viewBox: `${(1280 - canvasWidth) / 2} 0 ${canvasWidth} 720`, width, height }, backgroundPath)
    const spriteSize = { width: Math.round((160 * width) / canvasWidth), height: Math.round((100 * height) / 720) }
    renderSvg({ content: scene.sprite, viewBox: '0 0 160 100', ...spriteSize }, spritePath)

    const filters = [
        `overlay=${scene.spritePosition}`,
        'format=yuv420p',
        ...(clip.codec === 'h264' ? createH264Filters(clip) : []),
    ]
    runFfmpeg([
        [backgroundPath, spritePath].flatMap((imagePath) => ['-loop', '1', '-framerate', '30000/1001', '-i', imagePath]),
        ['-filter_complex', filters.join(','), '-frames:v', String(clip.frameCount), '-aspect', clip.aspect],
        createEncoderArguments(clip),
        ['-pat_period', '10', '-sdt_period', '1000', '-pcr_period', '1000', '-f', 'mpegts', getClipPath(clipName)],
    ])
}

function makeAudioClip() {
    const tracks = Object.values(AUDIO_CLIPS)
    const createChime = (frequencyHz) => `aevalsrc='(0.02+0.12*exp(-4*mod(t,1.001)))*sin(2*PI*${frequencyHz}*t)':s=48000`
    runFfmpeg([
        tracks.flatMap(({ frequencyHz }) => [
            '-f',
            'lavfi',
            '-t',
            String(AUDIO_FRAME_COUNT * 0.032),
            '-i',
            createChime(frequencyHz),
        ]),
        tracks.flatMap(({ channelCount, bitrate }, index) => [
            '-map',
            String(index),
            `-ac:a:${index}`,
            String(channelCount),
            `-b:a:${index}`,
            bitrate,
        ]),
        ['-c:a', 'ac3', '-pat_period', '10', '-sdt_period', '1000', '-f', 'mpegts', getClipPath('audio')],
    ])
}

const temporaryDirectory = createTemporaryDirectory()
mkdirSync(path.dirname(getClipPath('audio')), { recursive: true })
makeAudioClip()
for (const [clipName, clip] of Object.entries(VIDEO_CLIPS)) makeVideoClip(clipName, clip, temporaryDirectory)
