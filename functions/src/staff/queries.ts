import { attachmentCollection } from '../../../domain/attachments/records'
import { eventCollection } from '../../../domain/events/records'
import { defineQuery } from '../../../domain/query/defineQuery'
import { taskCollection } from '../../../domain/tasks/records'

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
