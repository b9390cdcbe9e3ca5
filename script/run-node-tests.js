// Node 20's runner has no globs and runs every file of a directory named "test", so the files are listed here.

import { spawnSync } from 'node:child_process'
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { resolveArgumentPath, runCommand } from './command-line.js'

const USAGE = 'node script/run-node-tests.js TEST_DIRECTORY [SAMPLES_DIRECTORY] [--concurrency N]'

await runCommand(USAGE, { options: { concurrency: { type: 'string', default: '3' } } }, ({ values, positionals }) => {
    const [testDirectory, samplesDirectory] = positionals
    const testPaths = readdirSync(testDirectory, { recursive: true })
        .filter((fileName) => fileName.endsWith('.test.js'))
        .map((fileName) => path.join(testDirectory, fileName))
    const env = { ...process.env, ...(samplesDirectory && { SAMPLES_DIRECTORY: resolveArgumentPath(samplesDirectory) }) }
    const nodeArguments = [
        '--expose-gc',
        '--test',
        '--test-reporter=spec',
        `--test-concurrency=${values.concurrency}`,
        ...testPaths,
    ]
    process.exitCode = spawnSync(process.execPath, nodeArguments, { env, stdio: 'inherit' }).status ?? 1
})
