import { createAddressId, DeviceKind } from '../common/device.js'
import { isPrivateAddress } from './address.js'
import { readFlag, readName, readNumber } from './reply-fields.js'
import { rebuildReportedUrl } from './reported-url.js'

/** Returns a tuner, a DVR server, both or neither. Only named fields are copied, so DeviceAuth is dropped. */
export function parseDiscoverReply(reply, location) {
    const name = readName(reply.FriendlyName) ?? 'HDHomeRun'
    const model = readName(reply.ModelNumber) ?? name
    const sharedFields = { ...location, model, firmware: readName(reply.FirmwareVersion ?? reply.Version) }
    const deviceId = readName(reply.DeviceID)
    const tunerCount = readNumber(reply.TunerCount) ?? 0
    const storageUrl = rebuildReportedUrl(reply.StorageURL, location.ip)
    const devices = []

    const hasTunerFields = tunerCount > 0 || Boolean(reply.LineupURL) || (Boolean(reply.FirmwareName) && storageUrl === null)
    if (deviceId !== null && hasTunerFields) {
        const isLegacy = readFlag(reply.Legacy)
        const lineupUrl = rebuildReportedUrl(reply.LineupURL, location.ip) ?? `${location.baseUrl}/lineup.json`
        devices.push({
            id: deviceId,
            kind: DeviceKind.TUNER,
            name,
            ...sharedFields,
            lineupUrl: isLegacy ? null : lineupUrl,
            tunerCount,
            isLegacy,
            isCableCard: readFlag(reply.ConditionalAccess),
        })
    }
    if (storageUrl !== null) {
        devices.push({
            id: readName(reply.StorageID) ?? createAddressId(location),
            kind: DeviceKind.DVR,
            name: devices.length > 0 ? `${name} DVR` : name,
            ...sharedFields,
            tunerCount: 0,
            storageUrl,
        })
    }
    return devices
}

/** Returns the `{ ip, port }` of the reply's BaseURL if it is a private IPv4 address, else null. */
export function findReportedAddress(reply) {
    if (typeof reply.BaseURL !== 'string' || !URL.canParse(reply.BaseURL)) return null
    const { hostname, port } = new URL(reply.BaseURL)
    return isPrivateAddress(hostname) ? { ip: hostname, port: Number(port || 80) } : null
}
