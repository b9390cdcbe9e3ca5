import { createReadStream } from 'node:fs'
import { resolveInputFile, runCommand } from './command-line.js'
import { inspectCapture } from './inspect-capture.js'

await runCommand('npm run inspect -- FILE', { positionalCount: 1 }, async ({ positionals: [filePath] }) => {
    const report = await inspectCapture(createReadStream(resolveInputFile(filePath)))
    console.log(JSON.stringify(report, null, 2))
})
