import { defineQuery } from '@domain/core/query/defineQuery'
import { connectionCollection } from './records'

export const connectionsQuery = defineQuery(connectionCollection, { orderBy: ['kind', 'asc'] })
