import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../comp/icon.js'
import { colors, fonts, textStyles } from '../comp/theme.js'
import { TAB_PAGES } from './route-pages.js'

const TAB_BAR_HEIGHT = 58
const Tabs = createBottomTabNavigator()

export function TabNavigator() {
    const insets = useSafeAreaInsets()
    const screenOptions = {
        headerTitleAlign: 'left',
        headerTitleStyle: textStyles.title,
        headerShadowVisible: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, backgroundColor: colors.surface, borderTopWidth: 0 },
    }
    return (
        <Tabs.Navigator screenOptions={screenOptions}>
            {TAB_PAGES.map(({ name, component, title, icon }) => (
                <Tabs.Screen
                    key={name}
                    name={name}
                    component={component}
                    options={{
                        title,
                        tabBarAccessibilityLabel: title,
                        tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
                    }}
                />
            ))}
        </Tabs.Navigator>
    )
}
