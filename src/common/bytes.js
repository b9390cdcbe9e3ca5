export function readUint16(bytes, offset) {
    return (bytes[offset] << 8) | bytes[offset + 1]
}

export function readUint24(bytes, offset) {
    return (bytes[offset] << 16) | readUint16(bytes, offset + 1)
}

export function readUint32(bytes, offset) {
    return bytes[offset] * 2 ** 24 + readUint24(bytes, offset + 1)
}

export function countBytes(byteArrays) {
    return byteArrays.reduce((byteCount, bytes) => byteCount + bytes.length, 0)
}

export function concatenateBytes(byteArrays) {
    const result = new Uint8Array(countBytes(byteArrays))
    let offset = 0
    for (const bytes of byteArrays) {
        result.set(bytes, offset)
        offset += bytes.length
    }
    return result
}
