import type { ReactElement, ReactNode } from 'react'
import { Alert } from 'react-native'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { Button } from './Button'
import { RestoredDraftBanner } from './form/RestoredDraftBanner'
import type { DraftControls } from './form/useDraftForm'
import { Screen } from './Screen'
import { ScrollContent } from './ScrollContent'
import type { PressHandler } from './useAsyncPress'

interface EditorScreenProps {
  title: string
  /** "Save" by default. */
  submitLabel?: string
  onSubmit: PressHandler
  draft: DraftControls
  children: ReactNode
}

/**
 * The frame of an editor: Cancel, a title and the main action. Cancel asks before it discards
 * changes. Leaving by a gesture or Android's back button keeps them as a draft.
 */
export function EditorScreen({
  title,
  submitLabel = 'Save',
  onSubmit,
  draft,
  children,
}: EditorScreenProps): ReactElement {
  const navigation = useAppNavigation()

  function discardAndClose(): void {
    draft.discardDraft()
    navigation.goBack()
  }

  function requestClose(): void {
    if (!draft.hasDraft()) return navigation.goBack()
    Alert.alert('Discard your changes?', 'You can also keep them as a draft for later.', [
      { text: 'Keep editing', style: 'cancel' },
      { text: 'Keep draft', onPress: () => navigation.goBack() },
      { text: 'Discard', style: 'destructive', onPress: discardAndClose },
    ])
  }

  return (
    <Screen
      title={title}
      leading={<Button variant="plain" label="Cancel" onPress={requestClose} />}
      actions={<Button variant="plain" label={submitLabel} onPress={onSubmit} />}
    >
      <ScrollContent>
        <RestoredDraftBanner draft={draft} />
        {children}
      </ScrollContent>
    </Screen>
  )
}
