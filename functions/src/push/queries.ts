import { deviceTokenCollection } from '../../../domain/push/records'
import { defineGlobalQuery } from '../../../domain/query/defineQuery'

export const userDeviceTokensQuery = defineGlobalQuery(deviceTokenCollection, {
  where: { userId: '==' },
  orderBy: ['token', 'asc'],
})
