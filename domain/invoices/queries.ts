import { defineQuery } from '../query/defineQuery'
import { invoiceCollection } from './records'

export const invoicesByDueDateQuery = defineQuery(invoiceCollection, {
  where: { status: 'in' },
  optional: { dueDate: '<' },
  orderBy: ['dueDate', 'asc'],
  sum: 'total',
})
