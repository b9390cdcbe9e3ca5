import { createChildAbortController } from '../common/abort.js'
import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { isPrivateAddress, MDNS_HOSTNAME } from './address.js'

/** One request. Ending it aborts the connection, because on iOS cancelling the body's reader leaves it streaming. */
export class RequestScope {
    constructor(url, { fetch, clock, signal, timeoutMs }) {
        const { hostname } = new URL(url)
        if (hostname !== MDNS_HOSTNAME && !isPrivateAddress(hostname)) {
            throw new DeviceError(DeviceErrorCode.PUBLIC_ADDRESS, `host ${hostname} is not a private IPv4 address`)
        }
        Object.assign(this, { url, timeoutMs, hasTimedOut: false, bodyReader: null, rejectPendingRead: null })
        this.controller = createChildAbortController(signal)
        this.sendRequest = () => fetch(url, { redirect: 'manual', credentials: 'omit', signal: this.controller.signal })
        // On iOS a read never settles if the connection fails between the headers and the first read.
        this.controller.signal.addEventListener('abort', () => this.rejectPendingRead?.(new Error('aborted')))

        // In two halves, so that a long render cannot expire a request whose response is already waiting.
        this.cancelTimeout = clock.startTimeout(() => {
            this.cancelTimeout = clock.startTimeout(() => this.handleTimeout(), timeoutMs / 2)
        }, timeoutMs / 2)
    }

    async fetchResponse() {
        const response = await this.sendRequest()
        this.bodyReader = response.body?.getReader() ?? null
        return response
    }

    /** Resolves to null at the end of the body. */
    readChunk() {
        return new Promise((resolve, reject) => {
            this.rejectPendingRead = reject
            if (this.controller.signal.aborted) reject(new Error('aborted'))
            else if (this.bodyReader === null) resolve(null)
            else this.bodyReader.read().then(({ value }) => resolve(value ?? null), reject)
        })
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

    handleTimeout() {
        this.hasTimedOut = true
        this.controller.abort()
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
