import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { colors, tones } from '@/theme'
import { useAsyncPress } from './useAsyncPress'

/** The `refreshControl` of a list or scroll view. A failed refresh shows its error. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { isBusy, handlePress } = useAsyncPress(refresh)
  return (
    <RefreshControl
      refreshing={isBusy}
      onRefresh={handlePress}
      tintColor={tones.blue.accent}
      colors={[tones.blue.accent]}
      progressBackgroundColor={colors.card}
    />
  )
}
