import { useCallback } from 'react'
import type { ReplyAddresses } from '@domain/mail/replyAddresses'
import type { Ticket, TicketMessage } from '@domain/tickets/records'
import { useCustomerEmail } from '@/screens/mail/useCurrentRecipients'
import { useBusiness } from '@/store/hooks/useBusiness'
import { getTicketReplyAddresses } from './replyAddresses'

/** The result keeps its identity when other fields of `ticket` change, so messages do not render. */
export function useReplyAddresses(ticket: Ticket): (message?: TicketMessage) => ReplyAddresses {
  const business = useBusiness()
  const customerEmail = useCustomerEmail(ticket)
  const storedEmail = ticket.customerEmail
  const formerEmails = ticket.formerCustomerEmails.join()
  return useCallback(
    (message) =>
      getTicketReplyAddresses(message, {
        ticket: { customerEmail: storedEmail, formerCustomerEmails: formerEmails.split(',') },
        customerEmail,
        business,
      }),
    [business, customerEmail, storedEmail, formerEmails],
  )
}
