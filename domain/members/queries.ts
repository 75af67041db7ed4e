import { defineQuery } from '@domain/core/query/defineQuery'
import { activityCollection, memberCollection } from './records'

export const membersQuery = defineQuery(memberCollection, { orderBy: ['lastActiveAt', 'desc'] })

export const activitiesQuery = defineQuery(activityCollection, {
  optional: { memberId: '==' },
  orderBy: ['at', 'desc'],
})
