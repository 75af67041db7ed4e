import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { sendChatMessage } from '@domain/chat/messageCommands'
import { chatMessageCollection, type ChatMessage } from '@domain/chat/records'
import { formatPhone } from '@domain/core/values/phone'
import type { ButtonProps } from '@/components/Button'
import { confirmDiscard } from '@/screens/outbox/useEntryActions'
import { useSession } from '@/store/hooks/useSession'
import { isPending, type OutboxEntry } from '@/store/outbox/outboxEntry'
import type { Session } from '@/store/session/Session'

export type DeliveryStatus = ChatMessage['status'] | 'delivered' | 'read'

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
export function useDelivery(message: ChatMessage, isRead: boolean): Delivery {
  const session = useSession()
  // `pending` notifies after every change of the records or of the outbox.
  const unsentEntries = useStore(
    session.pending,
    useShallow(() => listUnsentEntries(session, message)),
  )
  const entry = unsentEntries.at(-1)
  const blockedReason = useStore(session.outbox.state, () => getBlockedReason(session, entry))

  /** The earlier messages go too, because this one waits for them. */
  function retryEntries(): void {
    for (const { id } of unsentEntries) session.outbox.retry(id)
  }

  if (entry?.status === 'failed') {
    const actions: ButtonProps[] = [
      { label: 'Discard', variant: 'plain', onPress: () => confirmDiscard(session, entry) },
      { label: 'Retry', icon: 'refresh', onPress: retryEntries },
    ]
    return { status: 'failed', explanation: blockedReason, actions }
  }
  if (entry) {
    const isBehindFailure = unsentEntries.some(({ status }) => status === 'failed')
    const explanation = isBehindFailure ? 'Waiting for the failed message' : blockedReason
    return { status: 'sending', explanation }
  }
  const { status, failureReason, resentToPhone, deliveredAt } = message
  if (status === 'failed') {
    const explanation = resentToPhone
      ? `Sent again to ${formatPhone(resentToPhone)}`
      : failureReason
    return { status, explanation }
  }
  if (isRead) return { status: 'read' }
  return { status: deliveredAt === null ? status : 'delivered' }
}

/** Names the refused or withdrawn change for which `entry` waits. */
function getBlockedReason({ outbox }: Session, entry: OutboxEntry | undefined): string | null {
  const blocker = entry && outbox.findBlocker(entry.id)
  return blocker && !isPending(blocker) ? `Waits for “${blocker.description.title}”` : null
}
