import { MDNS_HOSTNAME, parseAddress } from '../../src/device/address.js'
import { CONNECTION_HEADER, ConnectionResult } from '../gateway.js'
import { SimulatedNetwork } from '../simulator/simulated-network.js'
import { proxyRequest } from './http-proxy.js'

function createRelayHost(ip, getPort) {
    return {
        handleRequest(url, request, response) {
            proxyRequest(request, response, {
                targetUrl: `http://${ip}:${getPort(url)}${url.pathname}${url.search}`,
                headers: request.headers.range ? { range: request.headers.range } : {},
                onConnectionError: () => response.writeHead(204, { [CONNECTION_HEADER]: ConnectionResult.REFUSED }).end(),
            })
        },
    }
}

/** A network whose only host relays to one real tuner. Every other address of the app's search stays on loopback. */
export function createRealTunerNetwork(addressText) {
    const { ip, port } = parseAddress(addressText)
    return new SimulatedNetwork(ip, {
        [ip]: createRelayHost(ip, (url) => url.port || 80),
        // The search asks this name first, which lets it find a tuner on any port.
        [MDNS_HOSTNAME]: createRelayHost(ip, () => port ?? 80),
    })
}
