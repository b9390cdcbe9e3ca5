import { execFileSync } from 'node:child_process'

export function runFfmpeg(ffmpegArguments, input) {
    execFileSync('ffmpeg', ['-hide_banner', '-loglevel', 'error', '-y', ...ffmpegArguments.flat()], { input })
}

/** Needs an ffmpeg that was built with librsvg, as Debian's is. */
export function renderSvg({ content, viewBox, width, height, pixelFormat = 'rgba' }, outputPath) {
    const attributes = `width="${width}" height="${height}" viewBox="${viewBox}" preserveAspectRatio="none"`
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${attributes}>${content}</svg>`
    const inputArguments = ['-f', 'svg_pipe', '-frame_size', String(svg.length), '-i', '-']
    runFfmpeg([inputArguments, ['-frames:v', '1', '-update', '1', '-pix_fmt', pixelFormat, outputPath]], svg)
}
