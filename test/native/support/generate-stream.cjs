const { execFileSync } = require('node:child_process')
const { mkdtempSync, rmSync, writeFileSync } = require('node:fs')
const { tmpdir } = require('node:os')
const path = require('node:path')

// The simulator needs import.meta, which Jest's module loader lacks, so a plain Node process generates the stream.
const SCRIPT = `
    import { createStream } from './test/support/streams.js'
    process.stdout.write(createStream({ format: 'sport', durationMs: 120_000 }))`

module.exports = function generateStream() {
    const directory = mkdtempSync(path.join(tmpdir(), 'rooftop-native-'))
    process.on('exit', () => rmSync(directory, { recursive: true }))
    process.env.NATIVE_TEST_STREAM_PATH = path.join(directory, 'stream.mpegts')
    writeFileSync(
        process.env.NATIVE_TEST_STREAM_PATH,
        execFileSync(process.execPath, ['--input-type=module', '-e', SCRIPT], { maxBuffer: Infinity }),
    )
}
