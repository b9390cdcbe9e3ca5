import axios from 'axios'
import { createChildAbortController } from '../common/abort.js'
import { concatenateBytes } from '../common/bytes.js'
import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { isPrivateAddress, MDNS_HOSTNAME } from './address.js'

export const DEFAULT_TIMEOUT_MS = 5000
export const MAX_RESPONSE_BYTES = 16 * 1024 * 1024
const FETCH_OPTIONS = { redirect: 'manual', credentials: 'omit' }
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

async function readLimitedText(url, response, maxBytes) {
    const reader = response.body?.getReader()
    const chunks = []
    let byteCount = 0
    while (reader) {
        const { done, value } = await reader.read()
        if (done) break
        chunks.push(value)
        byteCount += value.length
        if (byteCount > maxBytes)
            throw new DeviceError(DeviceErrorCode.RESPONSE_TOO_LARGE, `${url} sent over ${maxBytes} bytes`)
    }
    return new TextDecoder().decode(concatenateBytes(chunks))
}

/** One request. Ending it aborts the connection, because on iOS cancelling the body's reader leaves it streaming. */
class RequestScope {
    constructor(url, { clock, signal, timeoutMs }) {
        const { hostname } = new URL(url)
        if (hostname !== MDNS_HOSTNAME && !isPrivateAddress(hostname)) {
            throw new DeviceError(DeviceErrorCode.PUBLIC_ADDRESS, `host ${hostname} is not a private IPv4 address`)
        }
        Object.assign(this, { url, timeoutMs, hasTimedOut: false })
        this.controller = createChildAbortController(signal)
        // In two halves, so that a long render cannot expire a request whose response is already waiting.
        this.cancelTimeout = clock.startTimeout(() => {
            this.cancelTimeout = clock.startTimeout(() => this.handleTimeout(), timeoutMs / 2)
        }, timeoutMs / 2)
    }

    handleTimeout() {
        this.hasTimedOut = true
        this.controller.abort()
    }

    end() {
        this.cancelTimeout()
        this.controller.abort()
    }

    /** Ends the request and returns the DeviceError for `error`. */
    fail(error) {
        const deviceError = this.convertError(error)
        this.end()
        return deviceError
    }

    convertError(error) {
        const { url } = this
        if (this.hasTimedOut)
            return new DeviceError(DeviceErrorCode.TIMEOUT, `${url} did not respond in ${this.timeoutMs} ms`)
        if (this.controller.signal.aborted) return new DeviceError(DeviceErrorCode.ABORTED, `request for ${url} was aborted`)
        const cause = error.isAxiosError ? (error.cause ?? error) : error
        if (cause instanceof DeviceError) return cause
        if (cause instanceof SyntaxError)
            return new DeviceError(DeviceErrorCode.INVALID_RESPONSE, `${url} sent invalid JSON`)
        return new DeviceError(DeviceErrorCode.UNREACHABLE, `connection to ${url} failed: ${cause.message}`)
    }
}

/** HTTP to private addresses only, with no redirects. Every rejection is a DeviceError. */
export class HttpClient {
    constructor({ fetch, clock }) {
        this.clock = clock
        this.fetchWithoutRedirect = (url, signal) => fetch(url, { ...FETCH_OPTIONS, signal })
        // On React Native axios cannot limit a body or stop a redirect, so its fetch does both.
        const fetchLimited = async (url, { signal, maxBytes }) => {
            const response = await this.fetchWithoutRedirect(url, signal)
            if (response.status !== 200) throw createStatusError(url, response.status)
            return { status: response.status, headers: {}, text: () => readLimitedText(url, response, maxBytes) }
        }
        this.axiosInstance = axios.create({
            adapter: 'fetch',
            env: { fetch: fetchLimited, Request: null, Response: null },
            responseType: 'text',
            transformResponse: (text) => JSON.parse(text),
        })
    }

    async getJson(url, { signal, timeoutMs = DEFAULT_TIMEOUT_MS, maxBytes = MAX_RESPONSE_BYTES }) {
        const scope = new RequestScope(url, { clock: this.clock, signal, timeoutMs })
        try {
            const response = await this.axiosInstance.get(url, {
                signal: scope.controller.signal,
                fetchOptions: { maxBytes },
            })
            scope.end()
            return response.data
        } catch (error) {
            throw scope.fail(error)
        }
    }

    /**
     * Returns `{ status, headers, readChunk, close }`. `timeoutMs` applies to the headers only, and `readChunk` resolves
     * to null at the end of the body.
     */
    async openStream(url, { signal, timeoutMs }) {
        const scope = new RequestScope(url, { clock: this.clock, signal, timeoutMs })
        const throwDeviceError = (error) => {
            throw scope.fail(error)
        }
        const response = await this.fetchWithoutRedirect(url, scope.controller.signal).catch(throwDeviceError)
        scope.cancelTimeout()

        const reader = response.body?.getReader()
        async function readChunk() {
            const result = await reader?.read().catch(throwDeviceError)
            return result?.value ?? null
        }
        return { status: response.status, headers: response.headers, readChunk, close: () => scope.end() }
    }
}
