/** A queue of values with ascending numeric keys. Append and drop are amortized O(1); lookup is O(log n). */
export class SortedQueue {
    constructor() {
        this.keys = []
        this.values = []
        this.headIndex = 0
    }

    get length() {
        return this.keys.length - this.headIndex
    }

    getKey(index) {
        return this.keys[this.headIndex + index]
    }

    getValue(index) {
        return this.values[this.headIndex + index]
    }

    /** A key that is not above the last key replaces the last value. */
    append(key, value) {
        if (this.length > 0 && key <= this.getKey(this.length - 1)) {
            this.values[this.values.length - 1] = value
            return
        }
        this.keys.push(key)
        this.values.push(value)
    }

    /** Returns the index of the last entry whose key is at most `key`, or -1. */
    findFloorIndex(key) {
        let low = 0
        let high = this.length
        while (low < high) {
            const middle = (low + high) >> 1
            if (this.getKey(middle) <= key) low = middle + 1
            else high = middle
        }
        return low - 1
    }

    findFloorValue(key) {
        const index = this.findFloorIndex(key)
        return index === -1 ? undefined : this.getValue(index)
    }

    dropBefore(key) {
        while (this.length > 0 && this.getKey(0) < key) this.dropFirst()
    }

    /** Drops the entries that `findFloorValue` cannot return for any key from `key` on. */
    dropSupersededAt(key) {
        while (this.length > 1 && this.getKey(1) <= key) this.dropFirst()
    }

    dropFirst() {
        this.values[this.headIndex++] = 0
        if (this.headIndex * 4 < this.keys.length) return
        this.keys = this.keys.slice(this.headIndex)
        this.values = this.values.slice(this.headIndex)
        this.headIndex = 0
    }
}
