import { preloadDecoders } from './decoder-pool.js'

const worker = new Worker('/static/dev/worker/file-worker.js', { type: 'module' })

function callWorker(operation, ...operationArguments) {
    const { port1, port2 } = new MessageChannel()
    worker.postMessage({ operation, operationArguments }, [port2])
    return new Promise((resolve, reject) => {
        port1.onmessage = ({ data }) => {
            port1.close()
            if (data.error) reject(data.error)
            else resolve(data.result)
        }
    })
}

/** The app's `files` on the browser's origin private file system. Only a worker can write there in place. */
export const originPrivateFiles = {
    async getFreeBytes() {
        const { quota, usage } = await navigator.storage.estimate()
        return quota - usage
    },

    removeAllFiles: () => callWorker('removeAllFiles'),

    async createFile(baseName) {
        // A new file means that a video view is about to need a decoder.
        preloadDecoders()
        // Another tab, or a decoder that is still closing, may hold a file of the same name.
        const fileName = `${crypto.randomUUID()}-${baseName}`
        await callWorker('createFile', fileName)
        return {
            uri: `opfs:${fileName}`,
            write: (bytes, offset) => callWorker('writeFile', fileName, bytes, offset),
            getSize: () => callWorker('getFileSize', fileName),
            close: () => callWorker('closeFile', fileName),
        }
    },
}
