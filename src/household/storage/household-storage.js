import { pickValidSettings } from '../settings.js'
import { decodeGuideRows, encodeGuideRows } from './guide-record.js'
import { RecordStore } from './record-store.js'

const GUIDE_RECORD = 'guide'
const SETTINGS_RECORD = 'settings'
const EMPTY_MULTIPLEX_RECORD = 'empty-multiplexes'
const MAX_GUIDE_BYTES = 1_800_000

const DEVICE_FIELD_TYPES = {
    id: 'string',
    kind: 'string',
    protocol: 'string',
    name: 'string',
    model: 'string',
    ip: 'string',
    port: 'number',
    baseUrl: 'string',
}
const CHANNEL_FIELD_TYPES = { id: 'string', deviceId: 'string', number: 'string', name: 'string', streamUrl: 'string' }
const FAVORITE_FIELD_TYPES = { channelId: 'string', deviceId: 'string', order: 'number' }
const EMPTY_MULTIPLEX_FIELD_TYPES = { key: 'string', readAt: 'number' }

function getRecordName(recordType, deviceId) {
    return `${recordType}/${deviceId}`
}

/** The records that a household stores. Their format is described in docs/stored-data.md. */
export class HouseholdStorage {
    constructor(storage, onErrorChange) {
        this.store = new RecordStore(storage, {
            reservedBytesByName: new Map([[GUIDE_RECORD, MAX_GUIDE_BYTES]]),
            onErrorChange,
        })
    }

    /** A row that lacks a required field is dropped alone. */
    async loadHousehold() {
        const records = [...(await this.store.loadRecords())]
        const getRows = (recordType) => records.flatMap(([name, rows]) => (name.split('/')[0] === recordType ? rows : []))
        const getValidRows = (recordType, fieldTypes) => {
            const fields = Object.entries(fieldTypes)
            return getRows(recordType).filter((row) => fields.every(([field, type]) => typeof row?.[field] === type))
        }
        return {
            settings: pickValidSettings(getRows(SETTINGS_RECORD)[0] ?? {}),
            devices: getValidRows('device', DEVICE_FIELD_TYPES),
            channels: getValidRows('lineup', CHANNEL_FIELD_TYPES),
            favorites: getValidRows('favorites', FAVORITE_FIELD_TYPES),
            programmes: decodeGuideRows(getRows(GUIDE_RECORD)),
            emptyMultiplexes: getValidRows(EMPTY_MULTIPLEX_RECORD, EMPTY_MULTIPLEX_FIELD_TYPES),
        }
    }

    saveSettings(settings) {
        this.store.saveRecord(SETTINGS_RECORD, [{ ...settings }])
    }

    saveDevice(device) {
        this.store.saveRecord(getRecordName('device', device.id), [{ ...device }])
    }

    saveLineup(deviceId, channels) {
        this.store.saveRecord(getRecordName('lineup', deviceId), channels)
    }

    saveFavorites(deviceId, favorites) {
        this.store.saveRecord(getRecordName('favorites', deviceId), favorites)
    }

    saveGuide(state, nowMs) {
        this.store.saveRecord(GUIDE_RECORD, encodeGuideRows(state, nowMs, MAX_GUIDE_BYTES))
    }

    saveEmptyMultiplexes(emptyMultiplexes) {
        this.store.saveRecord(EMPTY_MULTIPLEX_RECORD, emptyMultiplexes)
    }

    removeDevice(deviceId) {
        for (const recordType of ['device', 'lineup', 'favorites'])
            this.store.saveRecord(getRecordName(recordType, deviceId), [])
    }

    /** Resolves when every queued write, and every earlier failed one, has been attempted. */
    flush() {
        return this.store.flush()
    }
}
