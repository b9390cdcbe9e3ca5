import axios from 'axios'
import { concatenateBytes } from '../common/bytes.js'
import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { RequestScope } from './request-scope.js'

export const DEFAULT_TIMEOUT_MS = 5000
const MAX_RESPONSE_BYTES = 16 * 1024 * 1024
const ERROR_CODES_BY_STATUS = {
    401: DeviceErrorCode.FORBIDDEN,
    403: DeviceErrorCode.FORBIDDEN,
    404: DeviceErrorCode.NOT_FOUND,
}

export function createStatusError(url, status) {
    return new DeviceError(
        ERROR_CODES_BY_STATUS[status] ?? DeviceErrorCode.INVALID_RESPONSE,
        `${url} returned HTTP ${status}`,
    )
}

async function readLimitedText(scope, maxBytes) {
    const chunks = []
    let byteCount = 0
    for (let chunk = await scope.readChunk(); chunk !== null; chunk = await scope.readChunk()) {
        chunks.push(chunk)
        byteCount += chunk.length
        if (byteCount > maxBytes)
            throw new DeviceError(DeviceErrorCode.RESPONSE_TOO_LARGE, `${scope.url} sent over ${maxBytes} bytes`)
    }
    return new TextDecoder().decode(concatenateBytes(chunks))
}

// On React Native axios cannot limit a body, stop a redirect or close a failed request, so its fetch does all three.
async function fetchForAxios(url, { scope, maxBytes }) {
    const { status } = await scope.fetchResponse()
    if (status !== 200) throw createStatusError(url, status)
    return { status, headers: {}, text: () => readLimitedText(scope, maxBytes) }
}

/** HTTP to private addresses only, with no redirects. Every rejection is a DeviceError. */
export class HttpClient {
    constructor({ fetch, clock }) {
        Object.assign(this, { fetch, clock })
        this.axiosInstance = axios.create({
            adapter: 'fetch',
            env: { fetch: fetchForAxios, Request: null, Response: null },
            responseType: 'text',
            transformResponse: (text) => JSON.parse(text),
        })
    }

    async getJson(url, { signal, timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = MAX_RESPONSE_BYTES }) {
        const scope = new RequestScope(url, { fetch: this.fetch, clock: this.clock, signal, timeoutMs })
        try {
            const response = await this.axiosInstance.get(url, { fetchOptions: { scope, maxBytes } })
            scope.end()
            return response.data
        } catch (error) {
            throw scope.fail(error)
        }
    }

    /** Returns `{ status, headers, readChunk, close }`. `timeoutMs` applies to the headers only. */
    async openStream(url, { signal, timeoutMs }) {
        const scope = new RequestScope(url, { fetch: this.fetch, clock: this.clock, signal, timeoutMs })
        const throwDeviceError = (error) => {
            throw scope.fail(error)
        }
        const { status, headers } = await scope.fetchResponse().catch(throwDeviceError)
        scope.cancelTimeout()
        return { status, headers, readChunk: () => scope.readChunk().catch(throwDeviceError), close: () => scope.end() }
    }
}
