import fs from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { pathToFileURL } from 'node:url'

/** The app's `files` on a real temporary directory, with a simulated disk capacity and file size limit. */
export class NodeFiles {
    constructor() {
        this.directory = fs.mkdtempSync(path.join(tmpdir(), 'rooftop-test-'))
        this.capacityBytes = 100e9
        this.maxFileBytes = Infinity
    }

    listFilePaths() {
        return fs.existsSync(this.directory)
            ? fs.readdirSync(this.directory).map((name) => path.join(this.directory, name))
            : []
    }

    getUsedBytes() {
        return this.listFilePaths().reduce((total, filePath) => total + fs.statSync(filePath).size, 0)
    }

    getFreeBytes() {
        return Math.max(0, this.capacityBytes - this.getUsedBytes())
    }

    removeAllFiles() {
        for (const filePath of this.listFilePaths()) fs.rmSync(filePath)
    }

    removeDirectory() {
        fs.rmSync(this.directory, { recursive: true, force: true })
    }

    createFile(fileName) {
        const filePath = path.join(this.directory, fileName)
        const descriptor = fs.openSync(filePath, 'w')
        return {
            uri: pathToFileURL(filePath).href,
            write: (bytes, offset) => {
                const writableBytes = bytes.subarray(0, Math.max(0, this.maxFileBytes - offset))
                fs.writeSync(descriptor, writableBytes, 0, writableBytes.length, offset)
                if (writableBytes.length < bytes.length) throw new Error('ENOSPC: no space left on device')
            },
            getSize: () => fs.statSync(filePath, { throwIfNoEntry: false })?.size ?? null,
            close: () => fs.closeSync(descriptor),
        }
    }
}
