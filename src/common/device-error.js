export const DeviceErrorCode = {
    ABORTED: 'aborted',
    TIMEOUT: 'timeout',
    UNREACHABLE: 'unreachable',
    NOT_FOUND: 'not-found',
    FORBIDDEN: 'forbidden',
    INVALID_RESPONSE: 'invalid-response',
    RESPONSE_TOO_LARGE: 'response-too-large',

    INVALID_ADDRESS: 'invalid-address',
    PUBLIC_ADDRESS: 'public-address',
    UNKNOWN_DEVICE: 'unknown-device',
    WRONG_KIND: 'wrong-kind',
    ID_MISMATCH: 'id-mismatch',
    LEGACY_DEVICE: 'legacy-device',
    SCAN_IN_PROGRESS: 'scan-in-progress',
    EMPTY_LINEUP: 'empty-lineup',

    TUNERS_BUSY: 'tuners-busy',
    NO_SIGNAL: 'no-signal',
    PROTECTED: 'protected',
    DVR_FAILURE: 'dvr-failure',
}

export const NO_RESPONSE_CODES = [DeviceErrorCode.TIMEOUT, DeviceErrorCode.UNREACHABLE]

/** The rejection of every DeviceClient call. `message` is for developers; pages choose their text by `code`. */
export class DeviceError extends Error {
    constructor(code, message, details = {}) {
        super(message)
        this.name = 'DeviceError'
        this.code = code
        this.details = details
    }
}

/** Returns the code of a DeviceError, and rethrows any other error so that a bug is not reported as a device fault. */
export function getDeviceErrorCode(error) {
    if (error instanceof DeviceError) return error.code
    throw error
}
