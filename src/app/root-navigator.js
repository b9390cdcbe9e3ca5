import { DarkTheme, NavigationContainer } from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import { useServices } from '../comp/services.js'
import { colors, fonts } from '../comp/theme.js'
import { Route } from '../page/routes.js'
import { STACK_PAGES } from './route-pages.js'
import { TabNavigator } from './tab-navigator.js'

const Stack = createNativeStackNavigator()

const SEMIBOLD_FONT = { fontFamily: fonts.semibold, fontWeight: 'normal' }
const NAVIGATION_THEME = {
    ...DarkTheme,
    colors: {
        ...DarkTheme.colors,
        primary: colors.accent,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.outline,
    },
    fonts: {
        regular: { ...SEMIBOLD_FONT, fontFamily: fonts.regular },
        medium: SEMIBOLD_FONT,
        bold: SEMIBOLD_FONT,
        heavy: SEMIBOLD_FONT,
    },
}
const SCREEN_OPTIONS = { headerShadowVisible: false, headerBackButtonDisplayMode: 'minimal', headerTintColor: colors.text }

export function RootNavigator() {
    const { household } = useServices()
    const initialRouteName = household.state.devices.length === 0 ? Route.DISCOVERY : Route.TABS
    return (
        <NavigationContainer theme={NAVIGATION_THEME}>
            <Stack.Navigator initialRouteName={initialRouteName} screenOptions={SCREEN_OPTIONS}>
                <Stack.Screen
                    name={Route.TABS}
                    component={TabNavigator}
                    options={{ title: 'Rooftop', headerShown: false }}
                />
                {STACK_PAGES.map((page) => (
                    <Stack.Screen key={page.name} {...page} />
                ))}
            </Stack.Navigator>
        </NavigationContainer>
    )
}
