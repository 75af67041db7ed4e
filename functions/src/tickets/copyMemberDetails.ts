import { updateMember } from '@domain/members/commands'
import { memberCollection } from '@domain/members/records'
import { memberTicketsQuery } from '@domain/tickets/queries'
import { ticketCollection } from '@domain/tickets/records'
import { handleCommand } from '@functions/core/commands/handlers'
import { getMemberDetails } from '@functions/members/memberLinks'

/**
 * The latest tickets change with the member, so that a reply queued after the edit finds them so.
 * `copyMemberDetailsJob` changes the others.
 */
export const updateMemberHandler = handleCommand(
  updateMember,
  async ({ memberId, changes }, { transaction }) => {
    if (changes.name === undefined && changes.email === undefined) return
    const member = transaction.get(memberCollection, memberId)
    const query = memberTicketsQuery({ businessId: transaction.businessId, memberId })
    for (const ticket of await transaction.loadQuery(query)) {
      transaction.update(ticketCollection, ticket.id, getMemberDetails(ticket, member))
    }
  },
)
