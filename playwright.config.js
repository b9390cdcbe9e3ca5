import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { CHROMIUM_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './test/browser/support/chromium.js'

export default defineConfig({
    testDir: 'test/browser',
    globalSetup: './test/browser/support/start-bundler.js',
    fullyParallel: true,
    // The tests play video in real time, so each worker needs a core to itself.
    workers: Math.min(3, Math.max(1, availableParallelism() - 1)),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        ...PHONE_CONTEXT_OPTIONS,
        launchOptions: CHROMIUM_LAUNCH_OPTIONS,
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
})
