import { createReadStream, statSync } from 'node:fs'
import path from 'node:path'
import { pipeline } from 'node:stream'

const CONTENT_TYPES_BY_EXTENSION = {
    '.html': 'text/html',
    '.js': 'text/javascript',
    '.png': 'image/png',
    '.ttf': 'font/ttf',
    '.wasm': 'application/wasm',
}

/** `urlPath` must come from a parsed URL, which has no `..` segments. */
export function sendStaticFile(response, directory, urlPath) {
    const filePath = path.join(directory, urlPath)
    const contentType = CONTENT_TYPES_BY_EXTENSION[path.extname(filePath)]
    if (!contentType || !statSync(filePath, { throwIfNoEntry: false })?.isFile()) {
        response.writeHead(404).end()
        return
    }
    pipeline(createReadStream(filePath), response.writeHead(200, { 'Content-Type': contentType }), () => {})
}
