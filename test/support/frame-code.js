import { FRAME_CODE_CELL_COUNT, FRAME_CODE_LUMA_STEP } from '../../dev/simulator/media/clip-catalog.js'

/** Reads a simulated picture's frame number from the luma of one of its top lines. */
export function decodeFrameNumber(lumaLine) {
    const getCellLuma = (cell) => lumaLine[Math.floor(((cell + 0.6) * lumaLine.length) / FRAME_CODE_CELL_COUNT)]
    let frameNumber = 0
    for (let cell = 1; cell < FRAME_CODE_CELL_COUNT; cell++) {
        if (getCellLuma(cell) - getCellLuma(0) > FRAME_CODE_LUMA_STEP / 2) frameNumber += 2 ** (cell - 1)
    }
    return frameNumber
}
