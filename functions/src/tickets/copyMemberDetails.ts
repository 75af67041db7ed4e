import { z } from 'zod'
import { updateMember } from '@domain/members/commands'
import { getCustomerFields } from '@domain/members/customer'
import { memberCollection, type Member } from '@domain/members/records'
import { listFormerEmails } from '@domain/tickets/customerAddress'
import { memberTicketsQuery } from '@domain/tickets/queries'
import { ticketCollection, type Ticket } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, queueJob } from '@functions/core/jobs/job'

/** The fields with which `ticket` names `member` as the member is now. */
export function getMemberDetails(ticket: Ticket, member: Member): Partial<Ticket> {
  return {
    ...getCustomerFields(member),
    formerCustomerEmails: listFormerEmails(ticket, member.email),
  }
}

function copyMemberDetails(transaction: Transaction, member: Member, tickets: Ticket[]): void {
  for (const ticket of tickets) {
    const isCurrent = ticket.customerName === member.name && ticket.customerEmail === member.email
    if (isCurrent || ticket.memberId !== member.id) continue
    transaction.update(ticketCollection, ticket.id, getMemberDetails(ticket, member))
  }
}

export const copyMemberDetailsJob = defineJob({
  kind: 'copyMemberToTickets',
  payloadSchema: z.object({ memberId: z.string() }),
  isIdempotent: true,
  async run({ memberId }, { server: { firestore }, businessId }) {
    for await (const page of readPages(firestore, memberTicketsQuery({ businessId, memberId }))) {
      await runTransaction(firestore, businessId, async (transaction) => {
        await transaction.loadAll(page.map(({ id }) => [ticketCollection, id]))
        const tickets = page.flatMap(({ id }) => transaction.find(ticketCollection, id) ?? [])
        const member = await transaction.load(memberCollection, memberId)
        if (member) copyMemberDetails(transaction, member, tickets)
      })
    }
  },
})

/** The latest tickets change with the member, so that a reply queued after the edit finds them so. */
export const updateMemberHandler = handleCommand(
  updateMember,
  async ({ memberId, changes }, { transaction }) => {
    if (changes.name === undefined && changes.email === undefined) return
    const query = memberTicketsQuery({ businessId: transaction.businessId, memberId })
    const tickets = await transaction.loadQuery(query)
    copyMemberDetails(transaction, transaction.get(memberCollection, memberId), tickets)
    if (tickets.length === query.limit) queueJob(transaction, copyMemberDetailsJob, { memberId })
  },
)
