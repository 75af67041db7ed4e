import { defineGlobalQuery } from '@domain/core/query/defineQuery'
import { tombstoneCollection } from './tombstones'

export const tombstonesQuery = defineGlobalQuery(tombstoneCollection, {
  where: { isPurged: '==', createdAt: '<=' },
  orderBy: ['createdAt', 'asc'],
})
