import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { retrySms, sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessageCollection, type ChatMessage } from '@domain/chat/records'
import type { ButtonProps } from '@/components/Button'
import { confirmAction } from '@/services/notices'
import { useQueueCommand } from '@/store/hooks/useQueueCommand'
import { useSession } from '@/store/hooks/useSession'
import { isPending, type OutboxEntry } from '@/store/outbox/outboxEntry'
import type { Session } from '@/store/session/Session'

export type DeliveryStatus = ChatMessage['status'] | 'delivered'

interface Delivery {
  status: DeliveryStatus
  explanation?: string | null
  actions?: ButtonProps[]
}

/** The conversation's unsent messages up to and including `message`. Empty once that is stored. */
function listUnsentEntries({ outbox, records }: Session, message: ChatMessage): OutboxEntry[] {
  if (records.findRecord(message.businessId, chatMessageCollection, message.id)) return []
  const entries: OutboxEntry[] = []
  for (const entry of outbox.listEntries()) {
    if (entry.type !== sendChatMessage.type || !isPending(entry)) continue
    const payload = sendChatMessage.payloadSchema.safeParse(entry.payload).data
    if (payload?.conversationId === message.conversationId) entries.push(entry)
    if (payload?.messageId === message.id) return entries
  }
  return []
}

/** The state of a message: its outbox entry's until the server has it, and then the stored one. */
export function useDelivery(message: ChatMessage): Delivery {
  const session = useSession()
  const queueCommand = useQueueCommand()
  // `pending` notifies after every change of the records or of the outbox.
  const unsentEntries = useStore(
    session.pending,
    useShallow(() => listUnsentEntries(session, message)),
  )
  const entry = unsentEntries.at(-1)

  /** The earlier messages go too, because this one waits for them. */
  function retryEntries(): void {
    for (const { id } of unsentEntries) session.outbox.retry(id)
  }

  async function confirmDiscard(entryId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Discard this message?',
      message: 'It will not be sent, and cannot be brought back.',
      confirmLabel: 'Discard',
    })
    if (isConfirmed) session.outbox.remove(entryId)
  }

  if (entry?.status === 'failed') {
    const actions: ButtonProps[] = [
      { label: 'Discard', variant: 'plain', onPress: () => confirmDiscard(entry.id) },
      { label: 'Retry', icon: 'refresh', onPress: retryEntries },
    ]
    return { status: 'failed', actions }
  }
  if (entry) {
    const isBlocked = unsentEntries.some(({ status }) => status === 'failed')
    return { status: 'sending', explanation: isBlocked ? 'Waiting for the failed message' : null }
  }
  if (message.status === 'failed') {
    const payload = { conversationId: message.conversationId, messageId: message.id }
    const onPress = (): Promise<boolean> => queueCommand(retrySms, payload)
    const actions: ButtonProps[] = [{ label: 'Retry', icon: 'refresh', onPress }]
    return { status: 'failed', explanation: message.failureReason, actions }
  }
  return { status: message.deliveredAt === null ? message.status : 'delivered' }
}
