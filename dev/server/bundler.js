import { spawn } from 'node:child_process'
import path from 'node:path'
import { setTimeout as delay } from 'node:timers/promises'
import { PROJECT_DIRECTORY } from '../../script/command-line.js'
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '../../script/expo-cli.js'
import { startHttpServer } from '../simulator/http-server.js'
import { proxyRequest } from './http-proxy.js'

export const DEV_PROJECT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev')

async function findFreePort() {
    const { server, close } = await startHttpServer(() => {})
    const { port } = server.address()
    close()
    return port
}

export function proxyToBundler(bundlerOrigin, request, response) {
    const onConnectionError = () => response.writeHead(502).end()
    proxyRequest(request, response, { targetUrl: bundlerOrigin + request.url, headers: request.headers, onConnectionError })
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
