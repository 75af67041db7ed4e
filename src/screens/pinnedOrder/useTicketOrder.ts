import { useMemo } from 'react'
import type { Ticket, TicketMessage } from '@domain/tickets/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { usePinnedOrder, type PinnedOrder } from './usePinnedOrder'

function isCustomerMessage({ direction, kind }: TicketMessage): boolean {
  return direction === 'in' && kind === 'normal'
}

/** The addresses behind the latest run of incoming mail that no reply interrupts. */
function listLatestSenders(newestFirst: TicketMessage[]): string[] {
  const senders: string[] = []
  for (const message of newestFirst) {
    if (message.direction === 'out' && message.kind === 'normal' && senders.length > 0) break
    if (!isCustomerMessage(message)) continue
    const { originalSender, from, replyTo } = message
    senders.push(...(originalSender ? [originalSender.email] : [from, replyTo ?? from]))
  }
  return senders
}

export function useTicketOrder(ticket: Ticket, messages: TicketMessage[]): PinnedOrder {
  const { senderAddresses } = useBusiness()
  const texts = useMemo(
    () => [
      ...messages.filter(isCustomerMessage).map(({ replyText, body }) => replyText || body),
      ticket.subject,
    ],
    [messages, ticket.subject],
  )
  // A contact form sends from the business's own address.
  const senders = listLatestSenders(messages).filter(
    (address) => !senderAddresses.includes(address),
  )
  return usePinnedOrder(ticket, texts, senders)
}
