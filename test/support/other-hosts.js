import { sendHtml, sendJson } from '../../dev/simulator/device/responses.js'

export function createHost(sendResponse, ports = [80]) {
    return { ports, handleRequest: (url, _request, response) => sendResponse(response, url) }
}

function sendEndlessBody(response) {
    response.writeHead(200)
    const timer = setInterval(() => response.write(Buffer.alloc(32_768, ' ')), 1)
    response.on('close', () => clearInterval(timer))
}

/** What a home network has besides tuners. */
export const OTHER_HOSTS = {
    'an HTML page': createHost((response) => sendHtml(response, 200, 'Printer')),
    'other JSON': createHost((response) => sendJson(response, { DeviceID: 'camera-1', name: 'Porch' })),
    'JSON null': createHost((response) => sendJson(response, null)),
    'a redirect': createHost((response) =>
        sendHtml(response, 302, 'Moved', { Location: '/network/192.168.1.40/discover.json' }),
    ),
    'a login page': createHost((response) => sendHtml(response, 401, 'Sign in', { 'WWW-Authenticate': 'Basic' })),
    'an empty body': createHost((response) => response.writeHead(200).end()),
    'an endless body': createHost(sendEndlessBody),
}
