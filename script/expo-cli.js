import { execFileSync } from 'node:child_process'
import { createRequire } from 'node:module'

export const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli')
// Without the headless flag Expo advertises itself over Bonjour and downloads DevTools.
export const EXPO_ENVIRONMENT = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    BROWSER: 'none',
}

export function runExpo(expoArguments, projectDirectory) {
    execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
        cwd: projectDirectory,
        env: { ...EXPO_ENVIRONMENT, CI: '1' },
        stdio: 'pipe',
    })
}
