// Regenerates assets/icon/*.png with the system's ffmpeg: node script/make-icons.js

import { mkdirSync } from 'node:fs'
import path from 'node:path'
import { ICON_PATHS } from '../src/comp/icon-paths.js'
import { colors } from '../src/comp/theme.js'
import { PROJECT_DIRECTORY } from './command-line.js'
import { renderSvg } from './ffmpeg.js'

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'assets', 'icon')
const SIZE = { width: 1024, height: 1024 }
const LOGO = `<path d="${ICON_PATHS.rooftop}" fill="none" stroke="${colors.accent}" stroke-width="1.6" stroke-linecap="round" stroke-linejoin="round"/>`
const BACKGROUND = `<path fill="${colors.background}" d="M-20-20h64v64h-64z"/>`

mkdirSync(OUTPUT_DIRECTORY, { recursive: true })
// The App Store rejects an icon that has an alpha channel.
renderSvg(
    { ...SIZE, content: BACKGROUND + LOGO, viewBox: '-4 -4 32 32', pixelFormat: 'rgb24' },
    path.join(OUTPUT_DIRECTORY, 'icon.png'),
)
// Android may mask everything outside a central circle of 61% of the width.
renderSvg({ ...SIZE, content: LOGO, viewBox: '-12 -11 48 48' }, path.join(OUTPUT_DIRECTORY, 'adaptive-foreground.png'))
