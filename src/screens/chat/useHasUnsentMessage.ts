import { useStore } from 'zustand'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { useSession } from '@/store/hooks/useSession'

/** Whether a message of the conversation is stuck on this phone: failed, refused or in conflict. */
export function useHasUnsentMessage(conversationId: string): boolean {
  const { outbox } = useSession()
  return useStore(outbox.state, ({ entries }) =>
    entries.some(
      (entry) =>
        entry.type === sendChatMessage.type &&
        entry.status !== 'queued' &&
        outbox.listTargets(entry).some(([, id]) => id === conversationId),
    ),
  )
}
