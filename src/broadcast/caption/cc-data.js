// ATSC_user_data and cc_data: ATSC A/53 part 4, 6.2.3.

import { readUint32 } from '../../common/bytes.js'

const ATSC_IDENTIFIER = 0x47413934 // "GA94"
const CC_DATA_TYPE_CODE = 0x03
const CC_VALID_FLAG = 0x04
const FIELD_COUNT = 2

/**
 * Appends the CEA-608 pairs in the user data at `offset` to `pairs`, as `{ fieldIndex, firstByte, secondByte }`.
 * A pair that is marked invalid is appended as padding, so `pairs` has an entry for every field.
 */
export function parseCaptionPairs(bytes, offset, pairs) {
    if (readUint32(bytes, offset) !== ATSC_IDENTIFIER || bytes[offset + 4] !== CC_DATA_TYPE_CODE) return
    const ccCount = bytes[offset + 5] & 0x1f
    const endOffset = Math.min(offset + 7 + 3 * ccCount, bytes.length)
    for (let tripletOffset = offset + 7; tripletOffset + 3 <= endOffset; tripletOffset += 3) {
        const ccType = bytes[tripletOffset] & 0x03
        if (ccType >= FIELD_COUNT) continue
        const dataMask = bytes[tripletOffset] & CC_VALID_FLAG ? 0xff : 0
        pairs.push({
            fieldIndex: ccType,
            firstByte: bytes[tripletOffset + 1] & dataMask,
            secondByte: bytes[tripletOffset + 2] & dataMask,
        })
    }
}
