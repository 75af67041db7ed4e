import { businessCollection } from '@domain/core/tenancy/business'
import { getDay } from '@domain/core/values/time'
import { invoiceCollection } from '@domain/invoices/records'
import { defineBackfill } from '@functions/core/jobs/backfill'

/** Stores the balance that the schema derives. A void invoice was last changed by its voiding. */
export const invoiceBackfill = defineBackfill({
  name: 'invoiceBalances',
  collection: invoiceCollection,
  async migrate({ businessId, status, voidDate, updatedAt }, transaction) {
    if (status !== 'void' || voidDate !== null) return {}
    const business = await transaction.load(businessCollection, businessId)
    return business && { voidDate: getDay(updatedAt, business.timeZone) }
  },
})
