import { defineQuery } from '@domain/core/query/defineQuery'
import { dealCollection } from './records'

/** One column. Its order puts a moved deal on the first page, however long the column is. */
export const dealsByStageQuery = defineQuery(dealCollection, {
  where: { stage: '==' },
  orderBy: ['updatedAt', 'desc'],
  sum: 'value',
})
