import type { ReactElement } from 'react'
import { resolveConversation } from '@domain/chat/conversationCommands'
import { IconButton } from '@/components/IconButton'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import type { ConversationState } from './useConversationState'

/** Ends the wait of a customer whose message needs no answer. */
export function ResolveButton({ state }: { state: ConversationState }): ReactElement | null {
  const queueCommand = useQueueCommand()
  const { conversation, lastSeenSentAt, queueItem } = state
  if (conversation.firstUnansweredAt === null) return null

  async function markAsDone(): Promise<void> {
    const payload = { conversationId: conversation.id, lastSeenSentAt }
    const undo = { message: 'Marked as done', onUndone: queueItem.reopenItem }
    if (await queueCommand(resolveConversation, payload, { undo })) queueItem.openNextItem()
  }

  return <IconButton label="Mark as done" icon="checkmark-done" onPress={markAsDone} />
}
