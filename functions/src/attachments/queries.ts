import { attachmentCollection } from '@domain/attachments/records'
import { defineGlobalQuery } from '@domain/core/query/defineQuery'

export const unusedUploadsQuery = defineGlobalQuery(attachmentCollection, {
  where: { claimDueAt: '<=' },
  orderBy: ['claimDueAt', 'asc'],
})
