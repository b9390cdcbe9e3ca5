// The loopback gateway to the simulated network. `http://192.168.1.40:5004/auto/v2.1` is requested as
// `<gateway origin>/network/192.168.1.40:5004/auto/v2.1`, so no packet goes to a home address.

export const GATEWAY_PATH_PREFIX = '/network/'
export const CONNECTION_HEADER = 'x-simulated-connection'
export const ConnectionResult = { NO_RESPONSE: 'no-response', REFUSED: 'refused' }

export function createGatewayUrl(gatewayOrigin, deviceUrl) {
    const { host, pathname, search } = new URL(deviceUrl)
    return `${gatewayOrigin}${GATEWAY_PATH_PREFIX}${host}${pathname}${search}`
}

export function parseGatewayPath(requestPath) {
    return new URL(`http://${requestPath.slice(GATEWAY_PATH_PREFIX.length)}`)
}

export function rejectOnAbort(signal) {
    return new Promise((_, reject) => {
        signal.throwIfAborted()
        signal.addEventListener('abort', () => reject(signal.reason))
    })
}

/** Returns a `fetch` that reaches the simulated network. */
export function createGatewayFetch(gatewayOrigin, fetchFromGateway = fetch) {
    return async (deviceUrl, options) => {
        const response = await fetchFromGateway(createGatewayUrl(gatewayOrigin, deviceUrl), {
            ...options,
            cache: 'no-store',
        })
        const connectionResult = response.headers.get(CONNECTION_HEADER)
        if (connectionResult === ConnectionResult.REFUSED) throw new TypeError(`connection refused: ${deviceUrl}`)
        // The wait is on this side, because a browser opens only six connections to the gateway.
        if (connectionResult === ConnectionResult.NO_RESPONSE) return rejectOnAbort(options.signal)
        return response
    }
}
