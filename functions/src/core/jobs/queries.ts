import { defineGlobalQuery } from '@domain/core/query/defineQuery'
import { jobCollection } from './job'

export const dueJobsQuery = defineGlobalQuery(jobCollection, {
  where: { dueAt: '<=' },
  orderBy: ['dueAt', 'asc'],
})
