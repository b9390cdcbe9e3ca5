/** The app's `files`, discarding the bytes. For runs whose ring file would be larger than a test machine's free disk. */
export const SIZE_ONLY_FILES = {
    getFreeBytes: () => 100e9,
    removeAllFiles() {},
    createFile() {
        let size = 0
        return {
            write(bytes, offset) {
                size = Math.max(size, offset + bytes.length)
            },
            getSize: () => size,
            close() {},
        }
    },
}
