import { EventEmitter } from 'node:events'

/** The part of Node's ServerResponse that the simulator uses, delivering to a `fetch` caller without a socket. */
class InProcessResponse extends EventEmitter {
    constructor(resolveFetch, rejectFetch) {
        super()
        Object.assign(this, { resolveFetch, rejectFetch, chunks: [], writableEnded: false, destroyed: false })
    }

    writeHead(status, headers = {}) {
        const body = { getReader: () => ({ read: () => this.readChunk() }) }
        this.resolveFetch({ status, headers: new Headers(headers), body })
        return this
    }

    flushHeaders() {}

    write(chunk) {
        this.chunks.push(typeof chunk === 'string' ? Buffer.from(chunk) : chunk)
        this.wakeReader?.()
    }

    end(chunk) {
        if (chunk) this.write(chunk)
        this.writableEnded = true
        this.emit('close')
        this.wakeReader?.()
    }

    destroy() {
        this.destroyed = true
        this.rejectFetch(new TypeError('connection closed'))
        this.emit('close')
        this.wakeReader?.()
    }

    async readChunk() {
        while (!this.destroyed) {
            if (this.chunks.length > 0) return { done: false, value: this.chunks.shift() }
            if (this.writableEnded) return { done: true }
            await new Promise((resolve) => (this.wakeReader = resolve))
        }
        throw new TypeError('connection closed')
    }
}

/** For tests on a fake clock, which a real socket would not follow. */
export function createInProcessFetch(handleRequest) {
    return (url, { signal }) =>
        new Promise((resolve, reject) => {
            const response = new InProcessResponse(resolve, reject)
            if (signal.aborted) return response.destroy()
            signal.addEventListener('abort', () => response.destroy())
            handleRequest({ url, headers: {} }, response)
        })
}
