import { request as sendRequest } from 'node:http'
import { connect } from 'node:net'
import { pipeline } from 'node:stream'

/** Relays `request` to `targetUrl`. `onConnectionError` answers it if no response has started. */
export function proxyRequest(request, response, { targetUrl, headers, onConnectionError }) {
    const upstreamRequest = sendRequest(targetUrl, { method: request.method, headers, agent: false }, (upstreamResponse) => {
        response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers).flushHeaders()
        pipeline(upstreamResponse, response, () => {})
    })
    upstreamRequest.on('error', () => (response.headersSent ? response.destroy() : onConnectionError()))
    response.on('close', () => upstreamRequest.destroy())
    request.pipe(upstreamRequest)
}

/** Relays a WebSocket upgrade, which Fast Refresh uses. */
export function proxyUpgrade(request, socket, head, targetOrigin) {
    const { hostname, port, host } = new URL(targetOrigin)
    const upstreamSocket = connect(Number(port), hostname)
    const headerLines = Object.entries({ ...request.headers, host, origin: targetOrigin }).map(
        ([name, value]) => `${name}: ${value}`,
    )
    upstreamSocket.write([`GET ${request.url} HTTP/1.1`, ...headerLines, '', ''].join('\r\n'))
    upstreamSocket.write(head)
    pipeline(socket, upstreamSocket, socket, () => {})
}
