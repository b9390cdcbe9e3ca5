/** The part of AsyncStorage that the app uses. */
export class MemoryStorage {
    constructor(entries = []) {
        this.valuesByKey = new Map(entries)
        this.isFailing = false
    }

    throwIfFailing() {
        if (this.isFailing) throw new Error('database or disk is full')
    }

    async getAllKeys() {
        this.throwIfFailing()
        return [...this.valuesByKey.keys()]
    }

    async getItem(key) {
        return this.valuesByKey.get(key) ?? null
    }

    async multiSet(entries) {
        this.throwIfFailing()
        for (const [key, value] of entries) this.valuesByKey.set(key, value)
    }

    async multiRemove(keys) {
        for (const key of keys) this.valuesByKey.delete(key)
    }
}
