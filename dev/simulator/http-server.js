import { once } from 'node:events'
import { createServer } from 'node:http'

/** Listens on loopback unless `hostname` is given. Port 0 takes a free port. */
export async function startHttpServer(handleRequest, { hostname = '127.0.0.1', port = 0 } = {}) {
    const server = createServer(async (request, response) => {
        try {
            await handleRequest(request, response)
        } catch (error) {
            console.error(`Request for ${request.url} failed: ${error.message}`)
            response.destroy()
        }
    })
    await once(server.listen(port, hostname), 'listening')
    return {
        server,
        origin: `http://${hostname}:${server.address().port}`,
        close() {
            server.close()
            server.closeAllConnections()
        },
    }
}
