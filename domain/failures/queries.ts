import { defineQuery } from '@domain/core/query/defineQuery'
import { failureCollection } from './records'

export const userFailuresQuery = defineQuery(failureCollection, {
  where: { userId: '==' },
  orderBy: ['createdAt', 'asc'],
})

export const itemFailuresQuery = defineQuery(failureCollection, {
  where: { refId: '==' },
  orderBy: ['createdAt', 'asc'],
})
