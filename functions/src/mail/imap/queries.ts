import { connectionCollection } from '../../../../domain/connections/records'
import { defineGlobalQuery } from '../../../../domain/query/defineQuery'

export const connectionsOfKindQuery = defineGlobalQuery(connectionCollection, {
  where: { kind: '==' },
  orderBy: ['createdAt', 'asc'],
})
