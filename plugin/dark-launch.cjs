const { AndroidConfig, withAndroidStyles } = require('expo/config-plugins')

const BLACK = '@android:color/black'
const ITEMS_BY_THEME = {
    AppTheme: { 'android:windowBackground': BLACK, 'android:windowLightNavigationBar': 'false' },
    'Theme.App.SplashScreen': { 'android:windowBackground': BLACK, 'android:windowSplashScreenBackground': BLACK },
}

// iOS needs no plugin: its launch screen has the system background, which `userInterfaceStyle` makes black.
module.exports = function withDarkLaunch(config) {
    return withAndroidStyles(config, (stylesConfig) => {
        for (const [themeName, items] of Object.entries(ITEMS_BY_THEME)) {
            for (const [name, value] of Object.entries(items)) {
                const item = { add: true, parent: { name: themeName }, name, value }
                stylesConfig.modResults = AndroidConfig.Styles.assignStylesValue(stylesConfig.modResults, item)
            }
        }
        return stylesConfig
    })
}
