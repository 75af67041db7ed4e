import { defineQuery } from '@domain/core/query/defineQuery'
import { activityCollection, memberCollection } from './records'

export const membersQuery = defineQuery(memberCollection, { orderBy: ['lastActiveAt', 'desc'] })

export const activitiesQuery = defineQuery(activityCollection, {
  where: { memberId: '==' },
  orderBy: ['at', 'desc'],
})

export const recentActivitiesQuery = defineQuery(activityCollection, {
  where: { isImported: '==' },
  orderBy: ['at', 'desc'],
})
