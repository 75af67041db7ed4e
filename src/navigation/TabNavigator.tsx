import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { formatBadgeCount } from '@/components/CountBadge'
import { Icon } from '@/components/Icon'
import { useUnreadCounts } from '@/screens/chat/useUnreadCounts'
import { useBusiness } from '@/store/hooks/useBusiness'
import { colors, sizes, spacing, tones, typography } from '@/theme'
import type { Section } from './area'
import { AREAS } from './areas'
import type { TabRoutes } from './routes'
import { appendUnreadCount } from './tabAccessibility'
import { TABS, type Tab, type UnreadCounts } from './tabs'
import { TabScreen } from './TabScreen'

const BottomTabs = createBottomTabNavigator<TabRoutes>()

function listSections(tab: Tab): Section[] {
  const sections = AREAS.flatMap((area) => area.sections ?? [])
  return tab.sectionIds.flatMap((id) => sections.find((section) => section.id === id) ?? [])
}

function getBadgeOptions(count: number): BottomTabNavigationOptions {
  const text = formatBadgeCount(count)
  return {
    tabBarBadge: count > 0 ? text : undefined,
    tabBarBadgeStyle: {
      backgroundColor: tones.amber.text,
      color: colors.background,
      fontSize: typography.badge.fontSize,
      fontWeight: typography.badge.fontWeight,
      // The badge is anchored at its end, so each digit would widen it over the icon.
      end: -spacing.sm - text.length * spacing.xs,
    },
  }
}

export function TabNavigator(): ReactElement {
  const insets = useSafeAreaInsets()
  const { mail, chat } = useUnreadCounts(useBusiness().id)
  const unreadCounts: UnreadCounts = { inbox: mail, chat }

  function countUnread(tab: Tab): number {
    return listSections(tab).reduce((sum, { id }) => sum + (unreadCounts[id] ?? 0), 0)
  }

  return (
    <BottomTabs.Navigator
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.secondaryText,
        // The label may use the item's padding, which "Members" needs at a width of 320 px.
        tabBarLabelStyle: {
          ...typography.badge,
          maxWidth: sizes.logo,
          marginHorizontal: -spacing.xs,
        },
        tabBarStyle: { height: sizes.largeTile + insets.bottom },
      }}
    >
      {TABS.map((tab) => (
        <BottomTabs.Screen
          key={tab.name}
          name={tab.name}
          options={{
            tabBarAccessibilityLabel: appendUnreadCount(`${tab.name} tab`, countUnread(tab)),
            ...getBadgeOptions(countUnread(tab)),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? tab.icon : `${tab.icon}-outline`}
                size={sizes.largeIcon}
                color={focused ? 'blue' : 'secondary'}
              />
            ),
          }}
        >
          {(props) => (
            <TabScreen {...props} sections={listSections(tab)} unreadCounts={unreadCounts} />
          )}
        </BottomTabs.Screen>
      ))}
    </BottomTabs.Navigator>
  )
}
