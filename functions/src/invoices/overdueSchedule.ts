import type { Firestore } from 'firebase-admin/firestore'
import { businessCollection } from '@domain/core/tenancy/business'
import { getDay } from '@domain/core/values/time'
import { allInvoicesDueBeforeQuery } from '@domain/invoices/queries'
import { invoiceCollection } from '@domain/invoices/records'
import { getInvoiceStatus } from '@domain/invoices/status'
import { readPages } from '@functions/core/database/readRecords'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Schedule } from '@functions/core/jobs/schedule'

/** UTC+14, where each day begins first. */
const EARLIEST_TIME_ZONE = 'Pacific/Kiritimati'

export const overdueSchedule: Schedule = {
  name: 'markOverdueInvoices',
  interval: 'every 60 minutes',
  async run({ firestore }) {
    const dueDate = getDay(Date.now(), EARLIEST_TIME_ZONE)
    const query = allInvoicesDueBeforeQuery({ status: 'sent', dueDate })
    for await (const page of readPages(firestore, query)) {
      for (const businessId of new Set(page.map((invoice) => invoice.businessId))) {
        const invoices = page.filter((invoice) => invoice.businessId === businessId)
        await markOverdue(
          firestore,
          businessId,
          invoices.map(({ id }) => id),
        )
      }
    }
  },
}

/** Stores `overdue` on those of `invoiceIds` that are overdue in the business's time zone. */
function markOverdue(
  firestore: Firestore,
  businessId: string,
  invoiceIds: string[],
): Promise<void> {
  return runTransaction(firestore, businessId, async (transaction) => {
    const business = await transaction.load(businessCollection, businessId)
    if (!business) return
    const today = getDay(transaction.now, business.timeZone)
    await transaction.loadAll(invoiceIds.map((id) => [invoiceCollection, id]))
    for (const id of invoiceIds) {
      const invoice = transaction.find(invoiceCollection, id)
      if (invoice?.status === 'sent' && getInvoiceStatus(invoice, today) === 'overdue') {
        transaction.update(invoiceCollection, id, { status: 'overdue' })
      }
    }
  })
}
