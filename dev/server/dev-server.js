import { PROJECT_DIRECTORY } from '../../script/command-line.js'
import { GATEWAY_PATH_PREFIX } from '../gateway.js'
import { startHttpServer } from '../simulator/http-server.js'
import { sendStaticFile } from './static-files.js'

// The workers are not bundled: they and their imports are served as ES modules.
const STATIC_PATH_PATTERN =
    /^\/static(\/(?:assets\/|dev\/worker\/|dev\/gateway\.js|src\/(?:broadcast|common)\/|node_modules\/@ffmpeg\/core\/).*)/
const LOOPBACK_HOST_PATTERN = /^(127\.0\.0\.1|localhost)(:\d+)?$/

/** Serves the app, its workers and the gateway to `network` from one loopback origin. `sendAppFile` serves the bundle. */
export function startDevServer({ network, port, sendAppFile }) {
    async function handleRequest(request, response) {
        // With --tuner the gateway reaches a real device, so other sites must not reach it by DNS rebinding.
        if (!LOOPBACK_HOST_PATTERN.test(request.headers.host)) return response.writeHead(403).end()
        // SharedArrayBuffer needs cross-origin isolation.
        response.setHeader('Cross-Origin-Opener-Policy', 'same-origin')
        response.setHeader('Cross-Origin-Embedder-Policy', 'require-corp')

        const { pathname } = new URL(request.url, 'http://localhost')
        const staticPath = STATIC_PATH_PATTERN.exec(pathname)?.[1]
        if (pathname.startsWith(GATEWAY_PATH_PREFIX) && request.method === 'GET')
            await network.handleGatewayRequest(request, response)
        else if (pathname === '/phone-address') response.end(network.phoneAddress)
        else if (pathname === '/hostnames') response.end(JSON.stringify([...network.hostsByName.keys()]))
        else if (staticPath) sendStaticFile(response, PROJECT_DIRECTORY, staticPath)
        else sendAppFile(request, response, pathname)
    }
    return startHttpServer(handleRequest, { port })
}
