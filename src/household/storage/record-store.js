const STORAGE_FORMAT_VERSION = 1
const KEY_PATTERN = /^rooftop\/(.+)\/(\d+)$/
// Android's AsyncStorage cannot read a value over 2 MB, and holds 6 MB in all.
const MAX_CHUNK_BYTES = 250_000
const MAX_TOTAL_BYTES = 4_800_000

export function countUtf8Bytes(text) {
    return new TextEncoder().encode(text).length
}

function encodeChunks(rows) {
    const chunks = []
    for (const row of rows) {
        const json = JSON.stringify(row)
        const byteCount = countUtf8Bytes(json) + 1
        if (chunks.length === 0 || chunks.at(-1).byteCount + byteCount > MAX_CHUNK_BYTES)
            chunks.push({ jsonRows: [], byteCount: 0 })
        chunks.at(-1).jsonRows.push(json)
        chunks.at(-1).byteCount += byteCount
    }
    return chunks.map(({ jsonRows, byteCount }) => ({
        value: `{"version":${STORAGE_FORMAT_VERSION},"rows":[${jsonRows.join()}]}`,
        byteCount,
    }))
}

/**
 * Stores named lists of rows in AsyncStorage, as `rooftop/<name>/<chunk index>`. Writes are queued, and a failed one is
 * kept for the next flush. `onErrorChange(hasError)` reports whether any write is failing.
 */
export class RecordStore {
    /** `reservedBytesByName` sets space aside that no other record may use. */
    constructor(storage, { reservedBytesByName, onErrorChange }) {
        Object.assign(this, { storage, reservedBytesByName, onErrorChange })
        this.usageByName = new Map()
        this.pendingRowsByName = new Map()
        this.flushPromise = Promise.resolve()
    }

    /** Returns the rows of every record by name. A damaged chunk is skipped and left in storage. */
    async loadRecords() {
        const keys = (await this.storage.getAllKeys()).filter((key) => KEY_PATTERN.test(key))
        const chunks = await Promise.all(keys.map((key) => this.loadChunk(key)))
        const rowsByName = new Map()
        keys.forEach((key, index) => {
            const [, name] = KEY_PATTERN.exec(key)
            const usage = this.getUsage(name)
            this.usageByName.set(name, { keys: [...usage.keys, key], byteCount: usage.byteCount + chunks[index].byteCount })
            rowsByName.set(name, (rowsByName.get(name) ?? []).concat(chunks[index].rows))
        })
        return rowsByName
    }

    /** Saving no rows removes the record. */
    saveRecord(name, rows) {
        this.pendingRowsByName.set(name, rows)
        this.flush()
    }

    flush() {
        this.flushPromise = this.flushPromise.then(() => this.writePendingRecords())
        return this.flushPromise
    }

    getUsage(name) {
        return this.usageByName.get(name) ?? { keys: [], byteCount: 0 }
    }

    getAvailableBytes(name) {
        if (this.reservedBytesByName.has(name)) return this.reservedBytesByName.get(name)
        let availableBytes = MAX_TOTAL_BYTES
        for (const otherName of new Set([...this.usageByName.keys(), ...this.reservedBytesByName.keys()])) {
            if (otherName !== name)
                availableBytes -= this.reservedBytesByName.get(otherName) ?? this.getUsage(otherName).byteCount
        }
        return availableBytes
    }

    async loadChunk(key) {
        try {
            const value = await this.storage.getItem(key)
            const { version, rows } = JSON.parse(value)
            const isReadable = version === STORAGE_FORMAT_VERSION && Array.isArray(rows)
            return { rows: isReadable ? rows : [], byteCount: countUtf8Bytes(value) }
        } catch {
            return { rows: [], byteCount: 0 }
        }
    }

    async writePendingRecords() {
        let hasError = false
        for (const [name, rows] of [...this.pendingRowsByName]) {
            try {
                await this.writeRecord(name, rows)
                if (this.pendingRowsByName.get(name) === rows) this.pendingRowsByName.delete(name)
            } catch {
                hasError = true
            }
        }
        this.onErrorChange(hasError)
    }

    async writeRecord(name, rows) {
        const chunks = encodeChunks(rows)
        const byteCount = chunks.reduce((total, chunk) => total + chunk.byteCount, 0)
        const availableBytes = this.getAvailableBytes(name)
        if (byteCount > availableBytes)
            throw new Error(`record ${name} needs ${byteCount} bytes; ${availableBytes} are available`)

        const keys = chunks.map((_, index) => `rooftop/${name}/${index}`)
        const staleKeys = this.getUsage(name).keys.filter((key) => !keys.includes(key))
        if (keys.length > 0) await this.storage.multiSet(keys.map((key, index) => [key, chunks[index].value]))
        if (staleKeys.length > 0) await this.storage.multiRemove(staleKeys)
        this.usageByName.set(name, { keys, byteCount })
    }
}
