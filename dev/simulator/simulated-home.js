import { createRecordings } from './device/recording-library.js'
import { sendHtml } from './device/responses.js'
import { SimulatedChannelsDvr } from './device/simulated-channels-dvr.js'
import { SimulatedHdhomerunDvr } from './device/simulated-hdhomerun-dvr.js'
import { SimulatedTuner } from './device/simulated-tuner.js'
import { SimulatedNetwork } from './simulated-network.js'
import { ANTENNA_STATIONS, CABLE_STATIONS } from './stations.js'

export const HOME_ADDRESSES = {
    router: '192.168.1.1',
    phone: '192.168.1.23',
    antennaTuner: '192.168.1.40',
    cableTuner: '192.168.1.41',
    legacyTuner: '192.168.1.42',
    channelsDvr: '192.168.1.50',
    hdhomerunDvr: '192.168.1.51',
}

export const ANTENNA_TUNER_DESCRIPTION = {
    FriendlyName: 'HDHomeRun FLEX 4K',
    ModelNumber: 'HDFX-4K',
    FirmwareName: 'hdhomerun_dvr_atsc3',
    FirmwareVersion: '20260326',
    DeviceID: '10A1B2C4',
    TunerCount: 4,
}
const CABLE_TUNER_DESCRIPTION = {
    FriendlyName: 'HDHomeRun PRIME',
    ModelNumber: 'HDHR3-CC',
    FirmwareName: 'hdhomerun3_cablecard',
    FirmwareVersion: '20260313',
    DeviceID: '1322D4E6',
    TunerCount: 3,
    ConditionalAccess: 1,
}
const LEGACY_TUNER_DESCRIPTION = {
    FriendlyName: 'HDHomeRun DUAL',
    ModelNumber: 'HDHR3-US',
    FirmwareName: 'hdhomerun3_atsc',
    FirmwareVersion: '20200225',
    DeviceID: '1034F608',
    TunerCount: 2,
    Legacy: 1,
}

/** Returns each host by its key in HOME_ADDRESSES, and the `network` that holds them. */
export function createSimulatedHome(clock) {
    const createTuner = (description, stations) =>
        new SimulatedTuner({ description: { ...description }, stations: [...stations], clock })
    const hosts = {
        router: { ports: [80], handleRequest: (_url, _request, response) => sendHtml(response, 200, 'Router sign-in') },
        antennaTuner: createTuner(ANTENNA_TUNER_DESCRIPTION, ANTENNA_STATIONS),
        cableTuner: createTuner(CABLE_TUNER_DESCRIPTION, CABLE_STATIONS),
        legacyTuner: createTuner(LEGACY_TUNER_DESCRIPTION, []),
        channelsDvr: new SimulatedChannelsDvr(createRecordings(CABLE_STATIONS.slice(0, 4)), CABLE_STATIONS),
        hdhomerunDvr: new SimulatedHdhomerunDvr(createRecordings(ANTENNA_STATIONS.slice(0, 5))),
    }
    const hostsByName = Object.fromEntries(Object.entries(hosts).map(([key, host]) => [HOME_ADDRESSES[key], host]))
    return { ...hosts, network: new SimulatedNetwork(HOME_ADDRESSES.phone, hostsByName, clock) }
}
