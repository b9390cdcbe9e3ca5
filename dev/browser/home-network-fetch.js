import { createGatewayFetch, rejectOnAbort } from '../gateway.js'

const HOSTNAME_CACHE_MS = 200
const fetchThroughGateway = createGatewayFetch(location.origin)
let hostnamesPromise = null

function fetchHostnames() {
    hostnamesPromise ??= fetch('/hostnames')
        .then((response) => response.json())
        .finally(() => setTimeout(() => (hostnamesPromise = null), HOSTNAME_CACHE_MS))
    return hostnamesPromise
}

/** Requests for unused addresses are not sent, or a search would queue behind the browser's six connections. */
export async function fetchFromHomeNetwork(url, options) {
    const isUsedAddress = (await fetchHostnames()).includes(new URL(url).hostname)
    return isUsedAddress ? fetchThroughGateway(url, options) : rejectOnAbort(options.signal)
}
