import { createOrigin, isPrivateAddress, parseOctets } from './address.js'

const MAX_URL_LENGTH = 500
// Addresses and names by which a device can refer to itself, without being reachable by them from the phone.
const SELF_ADDRESS_PATTERN = /^(0|127|169\.254)\./
const LOCAL_HOSTNAME_PATTERN = /^[\w-]+$|\.(local|lan|home|internal|home\.arpa)$|^\[(fe80:|fd)/i

function isLocalHost(hostname) {
    if (parseOctets(hostname) === null) return LOCAL_HOSTNAME_PATTERN.test(hostname)
    return isPrivateAddress(hostname) || SELF_ADDRESS_PATTERN.test(hostname)
}

/** Rebuilds a URL from a device's reply on the `ip` that answered. Returns null if it is invalid or on a public host. */
export function rebuildReportedUrl(reportedUrl, ip) {
    if (typeof reportedUrl !== 'string' || reportedUrl.length > MAX_URL_LENGTH || !URL.canParse(reportedUrl)) return null
    const url = new URL(reportedUrl)
    if (url.protocol !== 'http:' || !isLocalHost(url.hostname)) return null
    if (url.searchParams.has('DeviceAuth')) url.searchParams.delete('DeviceAuth')
    return createOrigin(ip, Number(url.port || 80)) + url.pathname + url.search
}
