import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { StyleSheet } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { FatalErrorScreen } from '@/components/FatalErrorScreen'
import { ToastHost } from '@/components/ToastHost'
import { DependenciesContext, type AppDependencies } from '@/dependencies'
import { RootNavigator } from '@/navigation/RootNavigator'
import { sendErrorReport } from '@/services/reportError'
import { colors } from '@/theme'

interface AppProps {
  dependencies: AppDependencies
}

export function App({ dependencies }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <ErrorBoundary FallbackComponent={CrashScreen} onError={handleCrash}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <DependenciesContext value={dependencies}>
              <RootNavigator />
            </DependenciesContext>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </ErrorBoundary>
    </GestureHandlerRootView>
  )
}

function handleCrash(error: unknown): void {
  SplashScreen.hide()
  void sendErrorReport('A screen crashed', error)
}

function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <FatalErrorScreen
      title="Something went wrong"
      explanation="Your drafts and unsent changes are safe on this phone."
      action={{ label: 'Restart Tilldesk', onPress: resetErrorBoundary }}
    />
  )
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
})
