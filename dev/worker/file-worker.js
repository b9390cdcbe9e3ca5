const REMOVE_RETRY_DELAY_MS = 500
const handlesByName = new Map()

const OPERATIONS = {
    async createFile(fileName) {
        const directory = await navigator.storage.getDirectory()
        const file = await directory.getFileHandle(fileName, { create: true })
        // This mode lets the decoder's worker open the same file.
        handlesByName.set(fileName, await file.createSyncAccessHandle({ mode: 'readwrite-unsafe' }))
    },

    writeFile(fileName, bytes, offset) {
        const writtenCount = handlesByName.get(fileName).write(bytes, { at: offset })
        if (writtenCount !== bytes.length)
            throw new Error(`write of ${bytes.length} bytes at ${offset} returned ${writtenCount}`)
    },

    getFileSize: (fileName) => handlesByName.get(fileName).getSize(),

    closeFile(fileName) {
        handlesByName.get(fileName).close()
        handlesByName.delete(fileName)
    },

    // An open file cannot be removed. A decoder closes its file within the retry delay; another tab keeps its own.
    async removeAllFiles() {
        const directory = await navigator.storage.getDirectory()
        for (const fileName of await Array.fromAsync(directory.keys())) {
            const retryRemoval = () => directory.removeEntry(fileName).catch(() => {})
            await directory.removeEntry(fileName).catch(() => setTimeout(retryRemoval, REMOVE_RETRY_DELAY_MS))
        }
    },
}

self.onmessage = async ({ data: { operation, operationArguments }, ports: [replyPort] }) => {
    try {
        replyPort.postMessage({ result: await OPERATIONS[operation](...operationArguments) })
    } catch (error) {
        replyPort.postMessage({ error })
    }
}
