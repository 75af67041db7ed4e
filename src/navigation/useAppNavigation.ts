import { useNavigation } from '@react-navigation/native'
import type { NativeStackNavigationProp } from '@react-navigation/native-stack'
import type { Routes } from './routes'

export type AppNavigation = NativeStackNavigationProp<Routes>

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>()
}
