import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { RecordFields } from '@domain/core/records/collection'
import { collapseWhitespace, MAX_SUBJECT_LENGTH, truncateText } from '@domain/core/values/text'
import { ticketCollection, type Ticket } from './records'

export type NewTicketFields = Partial<RecordFields<Ticket>> & Pick<Ticket, 'subject'>

/** Creates an open ticket. The server then gives it a number with `registerTicket`. */
export function createTicketRecord(
  records: ChangeSet,
  ticketId: string,
  fields: NewTicketFields,
): Ticket {
  return records.create(ticketCollection, ticketId, {
    number: null,
    status: 'open',
    priority: 'normal',
    lastMessageAt: records.now,
    lastCustomerReplyAt: null,
    assignedAt: fields.assigneeId ? records.now : null,
    ...fields,
    subject: truncateText(collapseWhitespace(fields.subject), MAX_SUBJECT_LENGTH) || '(no subject)',
  })
}
