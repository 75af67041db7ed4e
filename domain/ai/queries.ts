import { defineQuery } from '@domain/core/query/defineQuery'
import { aiRunCollection } from './records'

/** The rules require the `userId` condition. */
export const aiRunsQuery = defineQuery(aiRunCollection, {
  where: { userId: '==' },
  orderBy: ['at', 'desc'],
})
