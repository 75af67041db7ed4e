import { defineGlobalQuery } from '@domain/core/query/defineQuery'
import { connectionScheduleCollection } from './records'

export const dueSchedulesQuery = defineGlobalQuery(connectionScheduleCollection, {
  where: { kind: '==', nextRunAt: '<=' },
  orderBy: ['nextRunAt', 'asc'],
})
