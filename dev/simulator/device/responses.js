export function sendJson(response, value) {
    response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(value))
}

export function sendHtml(response, status, text, headers = {}) {
    response.writeHead(status, { 'Content-Type': 'text/html', ...headers }).end(`<html><body>${text}</body></html>`)
}

export function sendNotFound(response) {
    sendHtml(response, 404, 'Not Found')
}

/** Honors a `Range: bytes=start-[end]` header. */
export function sendVideo(request, response, bytes) {
    const range = /^bytes=(\d+)-(\d*)$/.exec(request.headers.range ?? '')
    const startOffset = Number(range?.[1] ?? 0)
    const body = bytes.subarray(startOffset, range?.[2] ? Number(range[2]) + 1 : bytes.length)
    if (body.length === 0) {
        response.writeHead(416, { 'Content-Range': `bytes */${bytes.length}` }).end()
        return
    }
    const headers = { 'Content-Type': 'video/mpeg', 'Accept-Ranges': 'bytes', 'Content-Length': body.length }
    if (range) headers['Content-Range'] = `bytes ${startOffset}-${startOffset + body.length - 1}/${bytes.length}`
    response.writeHead(range ? 206 : 200, headers).end(body)
}
