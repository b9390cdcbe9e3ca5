// Generates the native projects in a temporary directory, and checks the settings that the app depends on.

import assert from 'node:assert/strict'
import { cpSync, readFileSync, symlinkSync } from 'node:fs'
import path from 'node:path'
import { test } from 'node:test'
import { PROJECT_DIRECTORY } from './command-line.js'
import { runExpo } from './expo-cli.js'
import { createTemporaryDirectory } from './temporary-directory.js'

const directory = createTemporaryDirectory()
for (const name of ['package.json', 'app.json', 'assets', 'plugin']) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(directory, name), { recursive: true })
}
symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(directory, 'node_modules'))
runExpo(['prebuild', '--no-install'], directory)

const readCompactFile = (filePath) => readFileSync(path.join(directory, filePath), 'utf8').replace(/>\s+</g, '><')
const infoPlist = readCompactFile('ios/Rooftop/Info.plist')
const xcodeProject = readCompactFile('ios/Rooftop.xcodeproj/project.pbxproj')
const manifest = readCompactFile('android/app/src/main/AndroidManifest.xml')

test('both platforms have the bundle id', () => {
    assert.match(xcodeProject, /PRODUCT_BUNDLE_IDENTIFIER = "?tv\.rooftop\.app/)
    assert.match(readCompactFile('android/app/build.gradle'), /applicationId 'tv\.rooftop\.app'/)
})

test('iOS asks only for the local network, and says why', () => {
    assert.deepEqual(infoPlist.match(/NS\w+UsageDescription/g), ['NSLocalNetworkUsageDescription'])
    assert.match(infoPlist, /NSLocalNetworkUsageDescription<\/key><string>Rooftop looks for your TV tuner/)
})

test('Android asks only for the network and the haptic', () => {
    const permissions = [...manifest.matchAll(/android\.permission\.(\w+)"\/>/g)].map(([, name]) => name)
    assert.deepEqual(permissions, ['INTERNET', 'VIBRATE'])
    assert.equal(
        manifest.match(/<uses-permission[^>]*tools:node="remove"/g).length,
        manifest.match(/<uses-permission/g).length - 2,
    )
})

test('plain HTTP to the home network is allowed', () => {
    assert.match(infoPlist, /NSAllowsLocalNetworking<\/key><true\/>/)
    assert.doesNotMatch(infoPlist, /NSAllowsArbitraryLoads/)
    assert.match(manifest, /usesCleartextTraffic="true"/)
})

test('both orientations and tablets are supported', () => {
    assert.match(
        infoPlist,
        /Orientations<\/key><array><string>\w+Portrait<\/string>(<string>\w+<\/string>)*<string>\w+Landscape/,
    )
    assert.match(xcodeProject, /TARGETED_DEVICE_FAMILY = "1,2"/)
    assert.match(manifest, /screenOrientation="unspecified"/)
})

test('there is no background audio or picture-in-picture', () => {
    assert.doesNotMatch(infoPlist, /UIBackgroundModes/)
    assert.doesNotMatch(manifest, /supportsPictureInPicture|<service/)
})

test('the launch screen is dark', () => {
    assert.match(infoPlist, /UIUserInterfaceStyle<\/key><string>Dark/)
    assert.match(
        readCompactFile('ios/Rooftop/SplashScreen.storyboard'),
        /key="backgroundColor" systemColor="systemBackgroundColor"/,
    )
    const styles = readCompactFile('android/app/src/main/res/values/styles.xml')
    const backgrounds = [...styles.matchAll(/android:window\w*Background">([^<]+)/g)].map(([, value]) => value)
    assert.deepEqual(backgrounds, new Array(3).fill('@android:color/black'))
})
