import { z } from 'zod'
import type { Query } from '@domain/core/query/query'
import { addDays } from '@domain/core/values/time'
import type { Invoice } from '@domain/invoices/records'
import { UNPAID_STATUSES } from '@domain/invoices/status'
import { invoicesDueBetweenQuery } from './queries'

const MIN_DAY = '0000-01-01'
const MAX_DAY = '9999-12-31'

export const invoiceAgeSchema = z.enum(['notDue', 'upTo30', 'upTo60', 'upTo90', 'over90'])
export type InvoiceAge = z.infer<typeof invoiceAgeSchema>

/** The unpaid invoices whose days past the due date, on `today`, fall within `age`. */
export function createInvoiceAgeQuery(
  businessId: string,
  age: InvoiceAge | 'any',
  today: string,
): Query<Invoice> {
  const dueDatesByAge: Record<typeof age, [string, string]> = {
    notDue: [today, MAX_DAY],
    upTo30: [addDays(today, -30), addDays(today, -1)],
    upTo60: [addDays(today, -60), addDays(today, -31)],
    upTo90: [addDays(today, -90), addDays(today, -61)],
    over90: [MIN_DAY, addDays(today, -91)],
    any: [MIN_DAY, MAX_DAY],
  }
  const dueDate = dueDatesByAge[age]
  return invoicesDueBetweenQuery({ businessId, status: UNPAID_STATUSES, dueDate })
}
