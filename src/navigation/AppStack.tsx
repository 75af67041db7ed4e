import {
  DarkTheme,
  NavigationContainer,
  type NavigationContainerRef,
  type ParamListBase,
  type Theme,
} from '@react-navigation/native'
import { createNativeStackNavigator } from '@react-navigation/native-stack'
import type { ComponentType, ReactElement, Ref } from 'react'
import { colors, tones } from '@/theme'
import type { ScreenMap } from './area'
import type { Routes } from './routes'

const Stack = createNativeStackNavigator<ParamListBase>()

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: tones.blue.text,
    background: colors.background,
    card: colors.card,
    border: colors.border,
    text: colors.text,
  },
}

interface AppStackProps {
  initialRouteName: keyof Routes
  screens: ScreenMap[]
  modals?: ScreenMap[]
  ref?: Ref<NavigationContainerRef<Routes>>
  onReady?: () => void
}

/** A native stack in its own container, so no navigation state outlives it. */
export function AppStack({
  initialRouteName,
  screens,
  modals = [],
  ref,
  onReady,
}: AppStackProps): ReactElement {
  return (
    <NavigationContainer ref={ref} theme={NAVIGATION_THEME} onReady={onReady}>
      <Stack.Navigator initialRouteName={initialRouteName} screenOptions={{ headerShown: false }}>
        {screens.flatMap(renderScreens)}
        <Stack.Group screenOptions={{ presentation: 'modal' }}>
          {modals.flatMap(renderScreens)}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  )
}

function renderScreens(screenMap: ScreenMap): ReactElement[] {
  // `ScreenMap` has already matched each component's props to its route.
  return Object.entries(screenMap).map(([name, component]) => (
    <Stack.Screen key={name} name={name} component={component as ComponentType} />
  ))
}
