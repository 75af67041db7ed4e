import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import * as SplashScreen from 'expo-splash-screen'
import { initializeApp } from 'firebase/app'
import { getReactNativePersistence } from 'firebase/auth'
import { createElement, type ReactElement } from 'react'
import { getFunctionsOrigin } from '@domain/core/functionsOrigin'
import { FatalErrorScreen } from '@/components/FatalErrorScreen'
import { expoDeviceCalendar } from '@/services/expoDeviceCalendar'
import { createExpoPushGateway } from '@/services/expoPushGateway'
import { createFirebaseClient } from '@/services/firebaseClient'
import { readFirebaseSettings } from '@/services/firebaseSettings'
import { deviceNetworkMonitor } from '@/services/networkMonitor'
import { startErrorReporting } from '@/services/startErrorReporting'
import { App } from './App'

function createRootElement(): ReactElement {
  const { options, missingNames } = readFirebaseSettings()
  if (missingNames.length > 0) {
    return createElement(FatalErrorScreen, {
      title: 'Firebase is not set up',
      explanation: `Set these variables and build the app again:\n${missingNames.join('\n')}`,
    })
  }
  void SplashScreen.preventAutoHideAsync()
  const functionsOrigin = getFunctionsOrigin(options.projectId)
  startErrorReporting(functionsOrigin)
  const firebase = createFirebaseClient(
    initializeApp(options),
    getReactNativePersistence(AsyncStorage),
    functionsOrigin,
  )
  return createElement(App, {
    dependencies: {
      firebase,
      storage: AsyncStorage,
      network: deviceNetworkMonitor,
      pushGateway: createExpoPushGateway(),
      deviceCalendar: expoDeviceCalendar,
    },
  })
}

const rootElement = createRootElement()
registerRootComponent(() => rootElement)
