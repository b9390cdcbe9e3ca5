import { DeviceError, DeviceErrorCode } from '../common/device-error.js'
import { DeviceProtocol } from '../common/device.js'
import { findDevicesAtAddress } from './address-lookup.js'
import { parseAddress } from './address.js'
import { readBroadcastGuide } from './broadcast-guide.js'
import { fetchChannelsGuide, fetchChannelsRecordings } from './channels-dvr.js'
import { discoverDevices } from './discovery.js'
import { describeEndpoint, getDeviceEndpoint } from './endpoint.js'
import { fetchHdhomerunRecordings } from './hdhomerun-dvr.js'
import { fetchLineup } from './hdhomerun-lineup.js'
import { fetchTunerStatus, openVideoStream } from './hdhomerun-tuner.js'
import { HttpClient } from './http-client.js'
import { sortRecordingsNewestFirst } from './recording.js'

// Below the 5 s ping interval, so that pings never overlap.
const PING_TIMEOUT_MS = 4000

/** Every call to a tuner or DVR server. Each method takes a `signal`, and rejects only with a DeviceError. */
export class DeviceClient {
    constructor({ fetch, clock }) {
        this.http = new HttpClient({ fetch, clock })
    }

    /** Options: `ownAddress`, `savedDevices`, `concurrency`, `signal`, `onDevice(device)`, `onProgress(fraction)`. */
    discover(options) {
        return discoverDevices(this.http, options)
    }

    /** Returns every device at a typed address. */
    async getDevices(addressText, { signal } = {}) {
        return findDevicesAtAddress(this.http, parseAddress(addressText), { signal })
    }

    /** Returns the device of one `kind` at a typed address. */
    async getDevice(addressText, { kind, signal }) {
        const devices = await findDevicesAtAddress(this.http, parseAddress(addressText), { kind, signal })
        const device = devices.find((candidate) => candidate.kind === kind)
        if (!device)
            throw new DeviceError(
                DeviceErrorCode.WRONG_KIND,
                `expected a ${kind} at ${devices[0].ip}, found a ${devices[0].kind}`,
            )
        return device
    }

    /** Returns the device's current description, or rejects if it is not at its saved address. */
    async ping(device, { signal } = {}) {
        const devices = await describeEndpoint(this.http, getDeviceEndpoint(device), { signal, timeoutMs: PING_TIMEOUT_MS })
        const description = devices.find((candidate) => candidate.id === device.id)
        if (description) return description
        throw new DeviceError(
            DeviceErrorCode.ID_MISMATCH,
            `expected device ${device.id} at ${device.ip}, found ${devices[0].id}`,
        )
    }

    getLineup(device, { signal } = {}) {
        return fetchLineup(this.http, device, signal)
    }

    getTunerStatus(device, { signal } = {}) {
        return fetchTunerStatus(this.http, device, signal)
    }

    /**
     * Reports programmes for `channels` through `onProgrammes` as they arrive: the next few hours, or 24 with `isFullDay`.
     * A tuner reads them from the multiplex of `multiplexChannel`.
     */
    getGuide(device, options) {
        const readGuide = device.protocol === DeviceProtocol.CHANNELS_DVR ? fetchChannelsGuide : readBroadcastGuide
        return readGuide(this.http, device, options)
    }

    async getRecordings(device, { signal } = {}) {
        const fetchRecordings =
            device.protocol === DeviceProtocol.CHANNELS_DVR ? fetchChannelsRecordings : fetchHdhomerunRecordings
        return sortRecordingsNewestFirst(await fetchRecordings(this.http, device, signal))
    }

    /** Opens a channel or a recording. Returns `{ readChunk }`; aborting `signal` closes it and frees the tuner. */
    async openStream({ streamUrl, isDrm }, { signal }) {
        if (isDrm) throw new DeviceError(DeviceErrorCode.PROTECTED, `${streamUrl} is copy-protected`)
        return openVideoStream(this.http, streamUrl, signal)
    }
}
