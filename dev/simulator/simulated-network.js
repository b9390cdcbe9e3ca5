import { systemClock } from '../../src/common/clock.js'
import { CONNECTION_HEADER, ConnectionResult, parseGatewayPath } from '../gateway.js'

const MAX_LOGGED_REQUEST_COUNT = 10_000

/**
 * Routes gateway requests to hosts by hostname. A host has `ports` and `handleRequest(url, request, response)`, and
 * optionally `responseDelayMs`.
 */
export class SimulatedNetwork {
    constructor(phoneAddress, hostsByName, clock = systemClock) {
        Object.assign(this, { phoneAddress, clock })
        this.hostsByName = new Map(Object.entries(hostsByName))
        this.requestedUrls = []
    }

    setHost(hostname, host) {
        this.hostsByName.set(hostname, host)
    }

    /** Returns the removed host. Its address no longer responds. */
    removeHost(hostname) {
        const host = this.hostsByName.get(hostname)
        this.hostsByName.delete(hostname)
        host.disconnectStreams?.()
        return host
    }

    moveHost(oldHostname, newHostname) {
        this.setHost(newHostname, this.removeHost(oldHostname))
    }

    async handleGatewayRequest(request, response) {
        const url = parseGatewayPath(request.url)
        if (this.requestedUrls.length < MAX_LOGGED_REQUEST_COUNT) this.requestedUrls.push(url.href)

        const host = this.hostsByName.get(url.hostname)
        if (!host || (host.ports && !host.ports.includes(Number(url.port || 80)))) {
            response
                .writeHead(204, { [CONNECTION_HEADER]: host ? ConnectionResult.REFUSED : ConnectionResult.NO_RESPONSE })
                .end()
            return
        }
        if (host.responseDelayMs) await new Promise((resolve) => this.clock.startTimeout(resolve, host.responseDelayMs))
        if (!response.destroyed) await host.handleRequest(url, request, response)
    }
}
