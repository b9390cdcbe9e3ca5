import { createChildAbortController } from '../common/abort.js'
import { sleep } from '../common/clock.js'
import { removeDuplicates } from '../common/collection.js'
import { DeviceError, DeviceErrorCode, getDeviceErrorCode, NO_RESPONSE_CODES } from '../common/device-error.js'
import { describeEndpoint, listAddressEndpoints } from './endpoint.js'
import { DEFAULT_TIMEOUT_MS } from './http-client.js'

// A tuner may answer on several ports, so its main port is tried first, alone.
const SECONDARY_ENDPOINT_DELAY_MS = 300
const UNANSWERED_CODES = [...NO_RESPONSE_CODES, DeviceErrorCode.ABORTED]

/** Returns the devices at `address`. With `kind`, it returns as soon as one of that kind has answered. */
export async function findDevicesAtAddress(http, address, { kind, signal }) {
    const controller = createChildAbortController(signal)
    const devices = []
    const errors = []

    async function tryEndpoint(endpoint, index) {
        const delayMs = endpoint.port === (address.port ?? 80) ? 0 : SECONDARY_ENDPOINT_DELAY_MS
        if (delayMs > 0) await sleep(http.clock, delayMs, controller.signal)
        try {
            const options = { signal: controller.signal, timeoutMs: DEFAULT_TIMEOUT_MS - delayMs }
            devices.push(...(await describeEndpoint(http, endpoint, options)))
            if (devices.some((device) => device.kind === kind)) controller.abort()
        } catch (error) {
            errors[index] = error
        }
    }

    await Promise.all(listAddressEndpoints(address).map(tryEndpoint))
    controller.abort()
    if (devices.length > 0) return removeDuplicates(devices, (device) => device.id)
    if (errors.every((error) => UNANSWERED_CODES.includes(getDeviceErrorCode(error)))) throw errors[0]
    throw new DeviceError(DeviceErrorCode.UNKNOWN_DEVICE, `${address.ip} responded, but is not a tuner or DVR server`)
}
