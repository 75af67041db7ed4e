import isEqual from 'fast-deep-equal'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { findCommand } from '@domain/registry/commands'
import { ticketCollection } from '@domain/tickets/records'
import { discardEntry, resendEntry, withdrawForEditing } from '@/store/session/repairEntry'
import { SimulatedClient } from '../SimulatedClient'
import { OPERATIONS } from './staffOperations'

/** A person who works on tickets and invoices, and sends some of their conflicts anyway. */
export class StaffClient extends SimulatedClient {
  /** By command id: the form's values, and all that its author had been shown. */
  intents = new Map()
  conflictCount = 0
  /** The refused entries whose form did not come back whole. */
  lostEntries = []

  async runStep(step, stepIndex) {
    const { businessId } = this.queries[0]
    const { records, outbox } = this.session
    const [ticket, invoice, member] = this.queries
      .map((query) => this.listRecords(query))
      .map((visible) => visible[step.recordIndex % visible.length])
    const text = `Step ${stepIndex}.`
    const {
      type,
      payload,
      seen = {},
    } = OPERATIONS[step.operation]({
      ...{ text, stepIndex, variant: step.variant, ticket, invoice, member },
      confirmedTicket: records.findRecord(businessId, ticketCollection, ticket.id),
      confirmedInvoice: records.findRecord(businessId, invoiceCollection, invoice?.id),
      invoiceMember: this.session.getView(businessId, memberCollection).find(invoice?.memberId),
    })
    const draft = { key: text, route: { name: type }, values: payload }
    const id = await outbox.enqueue(businessId, findCommand(type), payload, { draft })
    this.intents.set(id, { values: payload, seen, shownTexts: [], isInsistent: step.isInsistent })
  }

  async repairEntry(entry) {
    const { id, businessId, draft, conflict } = entry
    const intent = this.intents.get(id)
    withdrawForEditing(this.session, id)
    const reopened = this.session.drafts.find(businessId, draft.key)
    if (!isFormWhole(reopened?.values, intent.values, conflict)) this.lostEntries.push(entry)
    if (conflict) this.conflictCount++
    if (!conflict?.override || !intent.isInsistent) return discardEntry(this.session, entry)

    await resendEntry(this.session, entry)
    const { details } = conflict
    this.intents.set(this.queuedIds.at(-1), {
      ...intent,
      seen: {
        ...intent.seen,
        ...Object.fromEntries(details.map(({ label, text }) => [label, text])),
      },
      shownTexts: [...intent.shownTexts, ...details.map(({ text }) => text)],
    })
  }
}

/** Only the fields that a conflict overrides may differ from what was entered. */
function isFormWhole(reopenedValues, enteredValues, conflict) {
  return isEqual(
    { ...reopenedValues, ...conflict?.override },
    { ...enteredValues, ...conflict?.override },
  )
}
