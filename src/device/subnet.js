import { createRange } from '../common/collection.js'
import { parseOctets } from './address.js'

/**
 * Lists the host addresses in the /24 of `ownAddress`, and those in the rest of its /22.
 * The phone cannot read its netmask, and mesh routers commonly use a /22.
 */
export function listSubnetAddresses(ownAddress) {
    const [first, second, third] = parseOctets(ownAddress)
    const hosts = createRange(1024)
        .slice(1, -1)
        .map((hostNumber) => [first, second, (third & 0xfc) + (hostNumber >> 8), hostNumber & 0xff])
    const isInOwnSubnet = (octets) => octets[2] === third && octets[3] !== 0 && octets[3] !== 255
    const formatAddress = (octets) => octets.join('.')
    return {
        ownSubnetAddresses: hosts.filter(isInOwnSubnet).map(formatAddress),
        adjacentAddresses: hosts.filter((octets) => !isInOwnSubnet(octets)).map(formatAddress),
    }
}
