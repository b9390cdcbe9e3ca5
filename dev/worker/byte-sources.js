// A byte source is synchronous, because FFmpeg's reads are: `{ getSize(), read(offset, length), close() }`.

import { createGatewayUrl } from '../gateway.js'

const HTTP_BLOCK_SIZE = 188 * 4096

function requestBytes(deviceUrl, range) {
    const request = new XMLHttpRequest()
    request.open('GET', createGatewayUrl(location.origin, deviceUrl), false)
    request.responseType = 'arraybuffer'
    if (range) request.setRequestHeader('Range', `bytes=${range}`)
    request.send()
    if (request.status !== (range ? 206 : 200)) throw new Error(`${deviceUrl} returned HTTP ${request.status}`)
    return { bytes: new Uint8Array(request.response), contentRange: range && request.getResponseHeader('Content-Range') }
}

async function openFileSource(fileName) {
    const directory = await navigator.storage.getDirectory()
    const handle = await (await directory.getFileHandle(fileName)).createSyncAccessHandle({ mode: 'readwrite-unsafe' })
    return {
        canGrow: true,
        getSize: () => handle.getSize(),
        read(offset, length) {
            const bytes = new Uint8Array(length)
            return bytes.subarray(0, handle.read(bytes, { at: offset }))
        },
        close: () => handle.close(),
    }
}

function openHttpSource(url) {
    const loadBlock = (offset) => ({ offset, ...requestBytes(url, `${offset}-${offset + HTTP_BLOCK_SIZE - 1}`) })
    let block = loadBlock(0)
    const size = Number(block.contentRange.split('/')[1])
    return {
        getSize: () => size,
        read(offset, length) {
            if (offset >= size) return new Uint8Array(0)
            if (offset < block.offset || offset >= block.offset + block.bytes.length) block = loadBlock(offset)
            return block.bytes.subarray(offset - block.offset, offset - block.offset + length)
        },
        close() {},
    }
}

/** Presents a media playlist's segments, from the one that contains `fraction` of its duration, as one file. */
export function openHlsSource(url, fraction) {
    const playlist = new TextDecoder().decode(requestBytes(url).bytes)
    let durationMs = 0
    const allSegments = [...playlist.matchAll(/#EXTINF:([\d.]+).*\n(.+)/g)].map(([, durationSec, path]) => {
        const startMs = durationMs
        durationMs += durationSec * 1000
        return { url: new URL(path, url).href, startMs, endMs: durationMs, bytes: null }
    })
    const segments = allSegments.filter((segment) => segment.endMs >= fraction * durationMs)

    function read(offset, length) {
        let segmentOffset = offset
        for (const segment of segments) {
            segment.bytes ??= requestBytes(segment.url).bytes
            if (segmentOffset < segment.bytes.length) return segment.bytes.subarray(segmentOffset, segmentOffset + length)
            segmentOffset -= segment.bytes.length
        }
        return new Uint8Array(0)
    }
    return { durationMs, skipMs: fraction * durationMs - segments[0].startMs, read, close() {} }
}

export function openTransportStreamSource(uri) {
    return uri.startsWith('opfs:') ? openFileSource(uri.slice('opfs:'.length)) : openHttpSource(uri)
}
