import AsyncStorage from '@react-native-async-storage/async-storage'
import { registerRootComponent } from 'expo'
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth'
import { createElement } from 'react'
import { Platform } from 'react-native'
import type { AppDependencies } from '@/dependencies'
import { deviceNetworkMonitor } from '@/services/networkMonitor'
import { App } from '../App'
import { browserNetworkMonitor, setUpBrowserPreview } from './browserPreview'
import { createEmulatorClient } from './createEmulatorClient'
import { FakeDeviceCalendar } from './FakeDeviceCalendar'
import { FakePushGateway } from './FakePushGateway'
import { relayPushes } from './relayPushes'

const isBrowser = Platform.OS === 'web'
if (isBrowser) setUpBrowserPreview()

const host = process.env.EXPO_PUBLIC_DEV_HOST
const pushGateway = new FakePushGateway(`dev-${Platform.OS}`)
relayPushes(pushGateway, host)

const dependencies: AppDependencies = {
  pushGateway,
  deviceCalendar: new FakeDeviceCalendar(),
  firebase: createEmulatorClient({
    host,
    persistence: isBrowser ? browserLocalPersistence : getReactNativePersistence(AsyncStorage),
  }),
  storage: AsyncStorage,
  network: isBrowser ? browserNetworkMonitor : deviceNetworkMonitor,
}

registerRootComponent(() => createElement(App, { dependencies }))
