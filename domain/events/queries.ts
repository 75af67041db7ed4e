import { defineQuery } from '@domain/core/query/defineQuery'
import { eventCollection } from './records'

export const eventsByStartQuery = defineQuery(eventCollection, {
  where: { start: 'between', end: '>=' },
  orderBy: ['start', 'asc'],
})

export const eventsByLatestEndQuery = defineQuery(eventCollection, {
  where: { start: '<=', end: 'between' },
  orderBy: ['end', 'desc'],
})
