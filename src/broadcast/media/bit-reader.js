const MAX_EXP_GOLOMB_PREFIX_LENGTH = 30

/** Reads big-endian bit fields. Bits past the end read as 0. */
export class BitReader {
    constructor(bytes, byteOffset) {
        this.bytes = bytes
        this.bitOffset = byteOffset * 8
    }

    skipBits(bitCount) {
        this.bitOffset += bitCount
    }

    readBits(bitCount) {
        let value = 0
        for (let index = 0; index < bitCount; index++) {
            value = (value << 1) | ((this.bytes[this.bitOffset >> 3] >> (7 - (this.bitOffset & 7))) & 1)
            this.bitOffset++
        }
        return value
    }

    readExpGolomb() {
        let prefixLength = 0
        while (prefixLength < MAX_EXP_GOLOMB_PREFIX_LENGTH && this.readBits(1) === 0) prefixLength++
        return 2 ** prefixLength - 1 + this.readBits(prefixLength)
    }
}
