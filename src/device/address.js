import { DeviceError, DeviceErrorCode } from '../common/device-error.js'

export const MDNS_HOSTNAME = 'hdhomerun.local'
const MAX_ADDRESS_TEXT_LENGTH = 500

/** Returns the four octets of a dotted-decimal IPv4 address, or null. Leading zeros are decimal, not octal. */
export function parseOctets(text) {
    if (!/^\d{1,3}(\.\d{1,3}){3}$/.test(text)) return null
    const octets = text.split('.').map(Number)
    return octets.every((octet) => octet <= 255) ? octets : null
}

/** RFC 1918: 10/8, 172.16/12 and 192.168/16. */
export function isPrivateAddress(text) {
    const [first, second] = parseOctets(text) ?? []
    return first === 10 || (first === 172 && second >= 16 && second <= 31) || (first === 192 && second === 168)
}

/** Parses a typed or pasted address into `{ ip, port }`. `port` is null if the text has none. */
export function parseAddress(text) {
    const authority = text
        .slice(0, MAX_ADDRESS_TEXT_LENGTH)
        .normalize('NFKC')
        .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
        .replace(/[,。]/g, '.')
        .replace(/\s*([.:/])\s*/g, '$1')
        .trim()
        .replace(/^https?:\/\//i, '')
        .replace(/[/?#].*$/, '')
    const [, hostText = '', portText] = /^(.*?)\.?(?::(\d*))?$/.exec(authority) ?? []
    const octets = parseOctets(hostText)
    const port = portText ? Number(portText) : null
    if (text.length > MAX_ADDRESS_TEXT_LENGTH || octets === null || port === 0 || port > 65_535) {
        throw new DeviceError(DeviceErrorCode.INVALID_ADDRESS, `"${authority}" is not an IPv4 address with an optional port`)
    }
    const ip = octets.join('.')
    if (!isPrivateAddress(ip)) throw new DeviceError(DeviceErrorCode.PUBLIC_ADDRESS, `${ip} is not a private IPv4 address`)
    return { ip, port }
}

export function createOrigin(ip, port) {
    return port === 80 ? `http://${ip}` : `http://${ip}:${port}`
}
