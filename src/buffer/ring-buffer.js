import { concatenateBytes, countBytes } from '../common/bytes.js'
import { clamp } from '../common/number.js'
import { RingIndex } from './ring-index.js'
import { SizeBudget } from './size-budget.js'

const FILE_NAME = 'buffer.ts'
const STORAGE_CHECK_INTERVAL_MS = 2000
// A shorter cycle would wrap too often to play.
const MIN_CYCLE_DURATION_MS = 6000
const MAX_CONSECUTIVE_WRITE_FAILURES = 4
// The last pictures of an open GOP follow the next keyframe, and libVLC drops the last two frames of a file.
const CYCLE_OVERLAP_MS = 50

/**
 * Writes blocks `{ chunks, timeMs, keyframeTimeMs }` to one file, wrapping to offset 0 at a keyframe when the budget
 * ends a cycle. Bytes enter `index` only after their write has finished. Calls to the async methods must not overlap.
 */
export class RingBuffer {
    /** `createPadding(byteCount)` returns bytes that a player skips. */
    constructor({ files, capMs, createPadding }) {
        Object.assign(this, { files, capMs, createPadding })
        this.budget = new SizeBudget(capMs)
        this.index = new RingIndex(capMs)
        this.file = null
        this.fileSize = 0
        this.isWriting = false
        this.pendingBlocks = []
        this.isAwaitingKeyframe = true
        this.cycleTail = null
        this.gopStartPosition = 0
        this.lastStorageCheckMs = 0
        this.consecutiveFailureCount = 0
    }

    async open() {
        await this.files.removeAllFiles()
        this.file = await this.files.createFile(FILE_NAME)
        this.fileSize = 0
        this.budget.updateFreeStorage(await this.files.getFreeBytes(), 0)
    }

    async close() {
        const file = this.file
        this.file = null
        await file?.close()
        await this.files.removeAllFiles()
    }

    append(block) {
        this.pendingBlocks.push(block)
    }

    /** Writes the blocks appended so far. Rejects if the file cannot hold a playable buffer. */
    async flush() {
        const blocks = this.pendingBlocks.splice(0)
        if (this.index.endMs - this.lastStorageCheckMs >= STORAGE_CHECK_INTERVAL_MS) await this.checkStorage()

        let startIndex = 0
        while (startIndex < blocks.length) {
            let endIndex = startIndex + 1
            while (blocks[endIndex]?.keyframeTimeMs === null) endIndex++
            if (blocks[startIndex].keyframeTimeMs !== null) await this.startGop(blocks[startIndex].keyframeTimeMs)
            if (!this.isAwaitingKeyframe) await this.writeBlocks(blocks.slice(startIndex, endIndex))
            startIndex = endIndex
        }
    }

    async checkStorage() {
        this.lastStorageCheckMs = this.index.endMs
        if ((await this.file.getSize()) !== null) {
            this.budget.updateFreeStorage(await this.files.getFreeBytes(), this.fileSize)
            return
        }
        // The operating system has cleared the cache directory.
        this.index = new RingIndex(this.capMs, { cycle: this.index.cycle + 1, endMs: this.index.endMs })
        this.isAwaitingKeyframe = true
        this.cycleTail = null
        this.gopStartPosition = 0
        await this.file.close()
        await this.open()
    }

    getCycleDurationMs(timeMs) {
        return timeMs - (this.index.cycleStartMs ?? timeMs)
    }

    async startGop(timeMs) {
        const { budget, index } = this
        budget.recordGopSize(index.endPosition - this.gopStartPosition)
        this.gopStartPosition = index.endPosition
        this.isAwaitingKeyframe = false

        const { writeOffset } = index
        const cycleDurationMs = this.getCycleDurationMs(timeMs)
        if (writeOffset === 0 || !budget.shouldWrap({ writeOffset, fileSize: this.fileSize, cycleDurationMs })) return
        this.cycleTail = { offset: writeOffset, endMs: timeMs + CYCLE_OVERLAP_MS }
        budget.recordCycleEnd(cycleDurationMs)
        index.startCycle()
    }

    /** Repeats the first blocks of a cycle after the previous one, so that all of its last pictures can be decoded. */
    async writeCycleTail(blocks) {
        const tail = this.cycleTail
        const chunks = blocks.filter((block) => block.timeMs < tail.endMs).flatMap((block) => block.chunks)
        const endOffset = tail.offset + countBytes(chunks)
        const isComplete = blocks.at(-1).timeMs >= tail.endMs
        // A file cannot shrink. Padding keeps the engine from playing on into an older cycle.
        if (isComplete) chunks.push(this.createPadding(clamp(this.fileSize - endOffset, 0, this.budget.gopReserveBytes)))

        const writeError = await this.tryWrite(concatenateBytes(chunks), tail.offset)
        this.cycleTail = isComplete || writeError ? null : { ...tail, offset: endOffset }
    }

    async writeBlocks(blocks) {
        const { index } = this
        if (this.cycleTail !== null) await this.writeCycleTail(blocks)
        const writeError = await this.tryWrite(concatenateBytes(blocks.flatMap((block) => block.chunks)), index.writeOffset)
        if (writeError === null) {
            this.consecutiveFailureCount = 0
            for (const block of blocks) index.addBlock(block, countBytes(block.chunks))
            index.evictEntries()
            return
        }

        this.isAwaitingKeyframe = true
        this.consecutiveFailureCount++
        // An early wrap discards the rest of the previous cycle, so a write that fails once inside it is only skipped.
        const shouldShorten = !index.hasPreviousCycle || this.consecutiveFailureCount > 1
        if (shouldShorten && this.getCycleDurationMs(index.endMs) >= MIN_CYCLE_DURATION_MS) {
            this.budget.recordWriteFailure(index.writeOffset)
        }
        if (this.consecutiveFailureCount >= MAX_CONSECUTIVE_WRITE_FAILURES) throw writeError
    }

    /** Returns the error of a failed write, or null. */
    async tryWrite(bytes, offset) {
        this.isWriting = true
        try {
            await this.file.write(bytes, offset)
            this.fileSize = Math.max(this.fileSize, offset + bytes.length)
            return null
        } catch (error) {
            // A partial write may have extended the file, and seek fractions depend on its true size.
            this.fileSize = (await this.file.getSize()) ?? this.fileSize
            return error
        } finally {
            this.isWriting = false
        }
    }
}
