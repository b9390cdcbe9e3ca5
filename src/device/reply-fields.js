import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { normalizeText } from '../common/text.js'

const MAX_NAME_LENGTH = 64

export function readName(value) {
    return normalizeText(value, MAX_NAME_LENGTH)
}

/** Hardware sends 1; bridges also send "1" or true. */
export function readFlag(value) {
    return Number(value) === 1
}

/** Returns a non-negative finite number, or null. */
export function readNumber(value) {
    const number = typeof value === 'string' && value.trim() !== '' ? Number(value) : value
    return Number.isFinite(number) && number >= 0 ? number : null
}

/** Returns the objects in a JSON list. Devices send null for an empty list. */
export function readRows(reply, listName) {
    if (reply === null) return []
    if (!Array.isArray(reply)) throw new DeviceError(DeviceErrorCode.INVALID_RESPONSE, `${listName} is not a JSON array`)
    return reply.filter((row) => row !== null && typeof row === 'object')
}
