import { connectionCollection } from '@domain/connections/records'
import { defineGlobalQuery } from '@domain/core/query/defineQuery'

export const connectionsOfKindQuery = defineGlobalQuery(connectionCollection, {
  where: { kind: '==' },
  orderBy: ['createdAt', 'asc'],
})
