// Builds the iOS and Android bundles, and checks that no development code is in them.

import assert from 'node:assert/strict'
import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { PROJECT_DIRECTORY } from './command-line.js'
import { runExpo } from './expo-cli.js'

runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps', '--output-dir', 'dist'], PROJECT_DIRECTORY)

for (const platform of ['ios', 'android']) {
    const bundleDirectory = path.join(PROJECT_DIRECTORY, 'dist', '_expo', 'static', 'js', platform)
    const sourceMapName = readdirSync(bundleDirectory).find((fileName) => fileName.endsWith('.map'))
    const { sources } = JSON.parse(readFileSync(path.join(bundleDirectory, sourceMapName), 'utf8'))
    const projectSources = sources
        .filter((source) => !source.includes('node_modules/'))
        .map((source) => source.replace(PROJECT_DIRECTORY, ''))

    assert.ok(projectSources.includes('/src/phone/vlc-video-view.js'), `the ${platform} source map does not list src/phone`)
    assert.deepEqual(
        projectSources.filter((source) => /^\/(dev|test|script)\//.test(source)),
        [],
    )
    console.log(`${platform}: ${projectSources.length} project files, none from dev/, test/ or script/`)
}
