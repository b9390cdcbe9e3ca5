// Encodes a row of intra macroblocks whose 8 x 8 blocks are each one flat color: ITU-T H.262, 6.2.4 to 6.2.6 and annex B.

const LUMA_DC_SIZE_CODES = ['100', '00', '01', '101', '110', '1110', '11110', '111110', '1111110']
const CHROMA_DC_SIZE_CODES = ['00', '01', '10', '110', '1110', '11110', '111110', '1111110', '11111110']
const END_OF_BLOCK = '10'
const SLICE_HEADER = '000100' // quantiser_scale_code, extra_bit_slice
const ADDRESS_INCREMENT = '1'
const FRAME_DCT_TYPE = '0'
const INITIAL_DC_PREDICTOR = 128

function encodeBlock(difference, sizeCodes) {
    if (difference === 0) return sizeCodes[0] + END_OF_BLOCK
    const size = Math.abs(difference).toString(2).length
    const value = difference > 0 ? difference : difference + 2 ** size - 1
    return sizeCodes[size] + value.toString(2).padStart(size, '0') + END_OF_BLOCK
}

/** `getLuma(blockX, blockY)` takes picture coordinates in blocks. */
export function encodeFlatSlice({ row, width, isIntraPicture, isInterlaced, cb, cr, getLuma }) {
    const macroblockHeader = ADDRESS_INCREMENT + (isIntraPicture ? '1' : '00011') + (isInterlaced ? FRAME_DCT_TYPE : '')
    let bits = SLICE_HEADER
    let previousLuma = INITIAL_DC_PREDICTOR
    for (let column = 0; column < width / 16; column++) {
        bits += macroblockHeader
        for (let blockIndex = 0; blockIndex < 4; blockIndex++) {
            const luma = getLuma(2 * column + (blockIndex & 1), 2 * row + (blockIndex >> 1))
            bits += encodeBlock(luma - previousLuma, LUMA_DC_SIZE_CODES)
            previousLuma = luma
        }
        for (const chroma of [cb, cr]) {
            bits += encodeBlock(column === 0 ? chroma - INITIAL_DC_PREDICTOR : 0, CHROMA_DC_SIZE_CODES)
        }
    }
    const bytes = bits.match(/.{1,8}/g).map((byteBits) => parseInt(byteBits.padEnd(8, '0'), 2))
    return Buffer.from([0, 0, 1, row + 1, ...bytes])
}
