import { attachmentCollection } from '@domain/attachments/records'
import { defineQuery } from '@domain/core/query/defineQuery'
import { eventCollection } from '@domain/events/records'
import { taskCollection } from '@domain/tasks/records'

export const assignedTasksQuery = defineQuery(taskCollection, {
  where: { assigneeId: '==' },
  orderBy: ['createdAt', 'desc'],
})

export const attendedEventsQuery = defineQuery(eventCollection, {
  where: { attendeeIds: 'array-contains' },
  orderBy: ['createdAt', 'desc'],
})

export const restrictedAttachmentsQuery = defineQuery(attachmentCollection, {
  where: { readerIds: 'array-contains' },
  orderBy: ['createdAt', 'desc'],
})
