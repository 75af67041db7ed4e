import type { ReactElement } from 'react'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { confirmAction } from '@/services/notices'
import { Button } from './Button'

interface DeleteRecordButtonProps {
  /** What users call the record, such as "task". */
  noun: string
  onDelete: () => Promise<void>
}

/** The last control of an editor: it asks for confirmation, deletes, and closes the screen. */
export function DeleteRecordButton({ noun, onDelete }: DeleteRecordButtonProps): ReactElement {
  const navigation = useAppNavigation()

  async function confirmDelete(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Delete this ${noun}?`,
      message: 'It will be removed for the whole team.',
      confirmLabel: 'Delete',
    })
    if (!isConfirmed) return
    await onDelete()
    navigation.goBack()
  }

  return <Button variant="destructive" label={`Delete ${noun}`} onPress={confirmDelete} />
}
