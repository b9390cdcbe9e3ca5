import { statSync } from 'node:fs'
import path from 'node:path'
import { parseArgs } from 'node:util'

export const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..')

export class UsageError extends Error {}

/** npm runs scripts in the project directory, but a relative path means the directory that npm was called from. */
export function resolveArgumentPath(filePath) {
    return path.resolve(process.env.INIT_CWD ?? '.', filePath)
}

export function resolveInputFile(filePath) {
    const resolvedPath = resolveArgumentPath(filePath)
    const stats = statSync(resolvedPath, { throwIfNoEntry: false })
    if (!stats || stats.isDirectory()) throw new Error(`${resolvedPath} is not a file`)
    return resolvedPath
}

/** Parses the command line and awaits `executeCommand`. A failure prints one line and sets the exit code. */
export async function runCommand(usage, { options = {}, positionalCount }, executeCommand) {
    try {
        const parsedArguments = parseArgs({ options, allowPositionals: true })
        const actualCount = parsedArguments.positionals.length
        if (positionalCount !== undefined && actualCount !== positionalCount) {
            throw new UsageError(`expected ${positionalCount} positional argument(s), got ${actualCount}`)
        }
        await executeCommand(parsedArguments)
    } catch (error) {
        const isUsageError = error instanceof UsageError || String(error.code).startsWith('ERR_PARSE_ARGS')
        console.error(`Error: ${error.message}`)
        if (isUsageError) console.error(`Usage: ${usage}`)
        process.exitCode = isUsageError ? 2 : 1
    }
}
