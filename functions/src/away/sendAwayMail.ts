import { isAwayReplyDue } from '@domain/away/openingHours'
import { MAX_SUBJECT_LENGTH, truncateText } from '@domain/core/values/text'
import { getDefaultSender, hasSmtpConnection } from '@domain/mail/outgoingMail'
import { ticketMessageCollection, type Ticket } from '@domain/tickets/records'
import { deriveId } from '@functions/core/database/deriveId'
import type { Transaction } from '@functions/core/database/Transaction'
import { tryConsumeQuota } from '@functions/core/limits/quota'
import { sendAutomaticReply } from '@functions/mail/addOutboundMessage'
import { BUSINESS_MAIL_QUOTA, SENDER_QUOTA } from './awayQuotas'

/** Addresses that no person reads (RFC 3834, section 2). */
const UNATTENDED_ADDRESS =
  /^(mailer-daemon|postmaster|listserv|majordomo|bounces?|(no|do[-_.]?not)[-_.]?reply)\b|^owner-|-(owner|request|bounces|noreply)@/

/** Outside opening hours, mails the automatic reply to `messageId`, which opened `ticket`. */
export async function sendAwayMail(
  transaction: Transaction,
  ticket: Ticket,
  messageId: string,
  recipient: string,
): Promise<void> {
  const business = transaction.getBusiness()
  if (!isAwayReplyDue(business, transaction.now) || !hasSmtpConnection(business)) return
  const { deliveredTo } = transaction.get(ticketMessageCollection, messageId)
  const from = deliveredTo ?? getDefaultSender(business)
  if (from === undefined || business.senderAddresses.includes(recipient)) return

  // A return path can differ for each mail of one customer.
  for (const address of new Set([ticket.customerEmail ?? recipient, recipient])) {
    if (UNATTENDED_ADDRESS.test(address)) return
    if (!(await tryConsumeQuota(transaction, SENDER_QUOTA, address))) return
  }
  if (!(await tryConsumeQuota(transaction, BUSINESS_MAIL_QUOTA, business.id))) return

  const replyId = deriveId(business.id, 'awayReply', messageId)
  await sendAutomaticReply(transaction, { kind: 'ticket', id: ticket.id }, replyId, {
    from,
    to: [recipient],
    subject: truncateText(`Auto: ${ticket.subject}`.trim(), MAX_SUBJECT_LENGTH),
    body: business.away.replyText,
    parentMessageId: messageId,
  })
}
