import { defineQuery } from '@domain/core/query/defineQuery'
import { notificationPrefCollection } from './records'

/** Matches at most one record. As a list, the cache also stores an empty result. */
export const notificationPrefsQuery = defineQuery(notificationPrefCollection, {
  where: { userId: '==' },
  orderBy: ['updatedAt', 'desc'],
})
