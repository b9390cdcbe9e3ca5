import { existsSync } from 'node:fs'
import path from 'node:path'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable']
const MACOS_PATHS = ['Chromium', 'Google Chrome'].map((name) => `/Applications/${name}.app/Contents/MacOS/${name}`)

function findChromium() {
    const directories = process.env.PATH.split(path.delimiter)
    const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)))
    const executablePath = process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync)
    if (!executablePath) throw new Error('found no Chromium on PATH; install it or set CHROMIUM_PATH')
    return executablePath
}

export const CHROMIUM_LAUNCH_OPTIONS = {
    executablePath: findChromium(),
    args: [
        ...[
            '--disable-gpu',
            '--disable-quic',
            '--disable-background-networking',
            '--disable-component-update',
            '--disable-sync',
        ],
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
}

export const PHONE_CONTEXT_OPTIONS = {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
}
