import { defineQuery } from '../query/defineQuery'
import { connectionCollection } from './records'

export const connectionsQuery = defineQuery(connectionCollection, { orderBy: ['kind', 'asc'] })
