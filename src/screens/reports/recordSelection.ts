import type { InvoiceAge } from '@domain/reports/invoiceAges'
import type { Period } from '@domain/reports/periods'

export type OrderSelection =
  { kind: 'refunds' } | { kind: 'soldProduct' | 'refundedProduct'; productKey: string }

export interface TicketSelection {
  kind: 'newTickets' | 'resolvedTickets' | 'firstReplies'
  /** Undefined selects the tickets of every agent. */
  agentId?: string | null
}

/** Selects the records behind a figure. */
export type RecordSelection =
  | OrderSelection
  | TicketSelection
  | { kind: 'recoveredCarts' }
  | { kind: 'invoices'; age: InvoiceAge | 'any' }

export interface ReportRecordsParams {
  title: string
  period: Period
  selection: RecordSelection
}
