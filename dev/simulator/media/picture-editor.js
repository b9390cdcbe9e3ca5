// Edits compressed pictures, so that a few short clips can serve as any number of channels that never repeat their clock.

import { countBytes } from '../../../src/common/bytes.js'
import { FRAME_CODE_CELL_COUNT, FRAME_CODE_LUMA_STEP } from './clip-catalog.js'
import { encodeFlatSlice } from './mpeg2-slice-encoder.js'
import { GLYPH_HEIGHT, renderTextColumns } from './pixel-font.js'

const START_CODE_PREFIX = Buffer.from([0, 0, 1])
const MPEG2_USER_DATA_START = Buffer.from([0, 0, 1, 0xb2])
const H264_SLICE_TYPES = [1, 5]
const TEXT_LUMA = 230
const FIRST_TEXT_BLOCK_Y = 4
const LINE_HEIGHT_BLOCKS = GLYPH_HEIGHT + 3
const LAST_TEXT_ROW = 10

function splitAtStartCodes(data) {
    const units = []
    for (let offset = data.indexOf(START_CODE_PREFIX); offset !== -1;) {
        const nextOffset = data.indexOf(START_CODE_PREFIX, offset + 3)
        units.push(data.subarray(offset, nextOffset === -1 ? data.length : nextOffset))
        offset = nextOffset
    }
    return units
}

// ITU-R BT.601, limited range.
function convertToYcbcr(hexColor) {
    const [red, green, blue] = Buffer.from(hexColor.slice(1), 'hex')
    return {
        luma: Math.round(16 + 0.2568 * red + 0.5041 * green + 0.0979 * blue),
        cb: Math.round(128 - 0.1482 * red - 0.291 * green + 0.4392 * blue),
        cr: Math.round(128 + 0.4392 * red - 0.3678 * green - 0.0714 * blue),
    }
}

function editMpeg2Picture(clip, frame, { frameNumber, textLines, captionData }) {
    const { luma, cb, cr } = convertToYcbcr(clip.skyColor)
    const blockCount = clip.width / 8
    const columnsByLine = textLines.map(renderTextColumns)

    function getFrameCodeLuma(blockX) {
        const cell = Math.floor((blockX * FRAME_CODE_CELL_COUNT) / blockCount)
        return cell > 0 && (frameNumber >> (cell - 1)) & 1 ? luma + FRAME_CODE_LUMA_STEP : luma
    }

    function getTextLuma(blockX, blockY) {
        const textY = blockY - FIRST_TEXT_BLOCK_Y
        const columns = columnsByLine[Math.floor(textY / LINE_HEIGHT_BLOCKS)] ?? []
        const column = columns[blockX - Math.round((blockCount - columns.length) / 2)]
        return (column >> (textY % LINE_HEIGHT_BLOCKS)) & 1 ? TEXT_LUMA : luma
    }

    const slice = { width: clip.width, isInterlaced: clip.isInterlaced, isIntraPicture: frame.isKeyframe, cb, cr }
    return splitAtStartCodes(frame.data).flatMap((unit) => {
        const row = unit[3] - 1
        if (row === 0) {
            const userData = captionData ? [MPEG2_USER_DATA_START, captionData] : []
            return [...userData, encodeFlatSlice({ ...slice, row, getLuma: getFrameCodeLuma })]
        }
        // Predicted pictures copy these static rows from the keyframe.
        const isTextRow = frame.isKeyframe && row > 1 && row <= LAST_TEXT_ROW
        return [isTextRow ? encodeFlatSlice({ ...slice, row, getLuma: getTextLuma }) : unit]
    })
}

function editH264Picture(frame, { captionData }) {
    const units = splitAtStartCodes(frame.data)
    if (captionData) {
        const sei = Buffer.from([0, 0, 1, 6, 4, captionData.length + 3, 0xb5, 0x00, 0x31, ...captionData, 0x80])
        const firstSliceIndex = units.findIndex((unit) => H264_SLICE_TYPES.includes(unit[3] & 0x1f))
        units.splice(firstSliceIndex, 0, sei)
    }
    return [Buffer.from([0]), ...units]
}

/** Inserts `captionData`, and in MPEG-2 draws `frameNumber` and `textLines`. Zero stuffing pads the result to `minSize`. */
export function editPicture(clip, frame, edits, minSize) {
    const units = clip.codec === 'mpeg2' ? editMpeg2Picture(clip, frame, edits) : editH264Picture(frame, edits)
    return Buffer.concat(units, Math.max(countBytes(units), minSize))
}
