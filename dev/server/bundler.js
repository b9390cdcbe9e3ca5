import { spawn } from 'node:child_process'
import { createRequire } from 'node:module'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { PROJECT_DIRECTORY } from '../../script/command-line.js'
import { startHttpServer } from '../simulator/http-server.js'

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
// Without the headless flag Expo advertises itself over Bonjour and downloads DevTools.
export const EXPO_ENVIRONMENT = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
}
export const DEV_PROJECT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev')

async function findFreePort() {
    const { server, close } = await startHttpServer(() => {})
    const { port } = server.address()
    close()
    return port
}

/** Starts Metro for dev/ on loopback, and resolves to its origin once the first bundle is built. It stops with this process. */
export async function startBundler() {
    const port = await findFreePort()
    const origin = `http://localhost:${port}`
    const expoArguments = [EXPO_CLI_PATH, 'start', DEV_PROJECT_DIRECTORY, '--web', '--localhost', '--port', String(port)]
    const child = spawn(process.execPath, expoArguments, { env: EXPO_ENVIRONMENT, stdio: ['ignore', 'ignore', 'pipe'] })
    let errorOutput = ''
    child.stderr.on('data', (text) => (errorOutput = (errorOutput + text).slice(-2000)))
    process.on('exit', () => child.kill())

    let pageResponse = null
    while (pageResponse === null) {
        if (child.exitCode !== null) throw new Error(`expo start exited with code ${child.exitCode}: ${errorOutput}`)
        pageResponse = await fetch(origin).catch(() => delay(200, null))
    }
    const [, bundlePath] = /<script src="([^"]+)"/.exec(await pageResponse.text())
    await (await fetch(origin + bundlePath)).arrayBuffer()
    return origin
}
