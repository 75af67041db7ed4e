import { z } from 'zod'
import { findInviteSender, INVITE_LIFETIME_DAYS } from '@domain/staff/invites'
import { inviteCollection, type Invite } from '@domain/staff/records'
import { readRecord } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { defineMailDelivery } from '@functions/mail/mailDelivery'

export const inviteMailJob = defineMailDelivery({
  kind: 'inviteMail',
  payloadSchema: z.object({ inviteId: z.string(), from: z.string() }),
  async buildMail({ inviteId, from }, { server, businessId }) {
    const invite = await readRecord(server.firestore, businessId, inviteCollection, inviteId)
    if (!invite) return undefined
    return {
      from,
      to: [invite.email],
      subject: `Join ${invite.businessName} on Tilldesk`,
      text: formatInviteText(invite),
      headers: { 'Auto-Submitted': 'auto-generated' },
    }
  },
  async markRecord({ inviteId }, transaction, { status, reason }) {
    const invite = await transaction.load(inviteCollection, inviteId)
    if (!invite || status === 'sent' || status === 'delayed') return undefined
    transaction.update(inviteCollection, inviteId, { deliveryError: reason })
    return {
      link: { kind: 'invite', id: inviteId },
      title: `The invite to ${invite.email} was not delivered`,
      authorId: null,
    }
  },
})

/** Does nothing if the business cannot send mail. The invite shows in the app either way. */
export function queueInviteMail(transaction: Transaction, inviteId: string): void {
  const from = findInviteSender(transaction.getBusiness())
  if (from !== undefined) queueJob(transaction, inviteMailJob, { inviteId, from })
}

function formatInviteText({ inviterName, businessName, email }: Invite): string {
  return [
    `${inviterName} has invited you to join the team of ${businessName} on Tilldesk.`,
    '',
    '1. Open the Tilldesk app.',
    `2. Sign in as ${email}, or create an account with that address and verify it.`,
    '3. Accept the invite under “Your businesses”.',
    '',
    `The invite expires after ${INVITE_LIFETIME_DAYS} days. If you did not expect it, you can ignore this email.`,
  ].join('\n')
}
