const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins')

// Tuners speak plain HTTP. Android cannot allow that for an address range, so the app's HTTP client enforces the range.
module.exports = function withCleartextTraffic(config) {
    return withAndroidManifest(config, (manifestConfig) => {
        AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults).$['android:usesCleartextTraffic'] =
            'true'
        return manifestConfig
    })
}
