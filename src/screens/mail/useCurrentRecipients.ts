import type { Recipients } from '@domain/mailThreads/commands'
import type { ThreadMessage } from '@domain/mailThreads/threadMessage'
import { memberCollection } from '@domain/members/records'
import { correctAddresses } from '@domain/tickets/customerAddress'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'

/** The server keeps a ticket's copy of the address current. This adds an unsent correction. */
export function useCustomerEmail(ticket: Ticket | undefined): string | null {
  const members = useCollectionView(useBusiness().id, memberCollection)
  const memberId = ticket?.memberId ?? ''
  const editedMember = members.pending.records.has(memberId) ? members.find(memberId) : undefined
  return editedMember?.email ?? ticket?.customerEmail ?? null
}

/** The recipients of `message`, with a customer's corrected address in place of the former one. */
export function useCurrentRecipients(message: ThreadMessage): Recipients {
  const tickets = useCollectionView(message.businessId, ticketCollection)
  const ticket = 'ticketId' in message ? tickets.find(message.ticketId) : undefined
  const customerEmail = useCustomerEmail(ticket)
  const correct = (addresses: string[]): string[] =>
    ticket ? correctAddresses(addresses, ticket, customerEmail) : addresses
  return { to: correct(message.to), cc: correct(message.cc), bcc: message.bcc }
}
