import { useWindowDimensions } from 'react-native'
import { sizes } from '@/theme'

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < sizes.regularScreen
}
