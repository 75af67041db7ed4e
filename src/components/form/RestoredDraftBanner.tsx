import type { ReactElement } from 'react'
import { confirmAction } from '@/services/notices'
import { Banner } from '../Banner'
import type { DraftControls } from './useDraftForm'

interface RestoredDraftBannerProps {
  draft: DraftControls
}

export function RestoredDraftBanner({ draft }: RestoredDraftBannerProps): ReactElement | null {
  if (!draft.isRestored) return null

  async function confirmRestart(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Start over?',
      message: 'Your draft will be discarded.',
      confirmLabel: 'Start over',
    })
    if (isConfirmed) draft.restartForm?.()
  }

  return (
    <Banner
      tone="blue"
      icon="document-text-outline"
      message="Draft restored"
      action={{ label: 'Start over', onPress: confirmRestart }}
    />
  )
}
