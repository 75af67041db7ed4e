import { defineGlobalQuery } from '@domain/core/query/defineQuery'
import { deviceTokenCollection } from '@domain/push/records'

export const userDeviceTokensQuery = defineGlobalQuery(deviceTokenCollection, {
  where: { userId: '==' },
  orderBy: ['token', 'asc'],
})
