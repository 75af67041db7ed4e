import { invoiceCollection } from '../invoices/records'
import { defineQuery } from '../query/defineQuery'
import { activityCollection, memberCollection } from './records'

export const membersQuery = defineQuery(memberCollection, { orderBy: ['lastActiveAt', 'desc'] })

export const activitiesQuery = defineQuery(activityCollection, {
  optional: { memberId: '==' },
  orderBy: ['at', 'desc'],
})

export const memberInvoicesQuery = defineQuery(invoiceCollection, {
  where: { memberId: '==', status: '==' },
  orderBy: ['total', 'asc'],
  sum: 'total',
})
