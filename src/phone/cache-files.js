import { Directory, File, FileMode, Paths } from 'expo-file-system'

function getBufferDirectory() {
    return new Directory(Paths.cache, 'live-buffer')
}

export const cacheFiles = {
    getFreeBytes: () => Paths.availableDiskSpace,

    removeAllFiles() {
        const directory = getBufferDirectory()
        if (directory.exists) directory.delete()
    },

    createFile(fileName) {
        const file = new File(getBufferDirectory(), fileName)
        file.create({ intermediates: true, overwrite: true })
        const handle = file.open(FileMode.ReadWrite)
        return {
            uri: file.uri,
            write(bytes, offset) {
                handle.offset = offset
                handle.writeBytes(bytes)
            },
            // Writes to an open handle still succeed after the system has deleted the file, so the path is checked.
            getSize: () => (file.exists ? file.size : null),
            close: () => handle.close(),
        }
    },
}
