import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Icon } from '../components/Icon'
import { colors, sizes, typography } from '../theme'
import type { Section } from './area'
import { AREAS } from './areas'
import type { TabRoutes } from './routes'
import { TABS, type Tab } from './tabs'
import { TabScreen } from './TabScreen'

const BottomTabs = createBottomTabNavigator<TabRoutes>()

function listSections(tab: Tab): Section[] {
  const sections = AREAS.flatMap((area) => area.sections ?? [])
  return tab.sectionIds.flatMap((id) => sections.find((section) => section.id === id) ?? [])
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets()
  return (
    <BottomTabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: typography.badge,
        tabBarStyle: { height: sizes.largeTile + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <BottomTabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            tabBarAccessibilityLabel: `${tab.name} tab`,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.icon : `${tab.icon}-outline`}
                size={sizes.largeIcon}
                color={focused ? 'blue' : 'secondary'}
              />
            ),
          }}
        >
          {(props) => <TabScreen {...props} sections={listSections(tab)} />}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  )
}
