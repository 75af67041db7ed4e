import { z } from 'zod'
import { defineCommand, type Command } from '@domain/core/commands/command'
import { previousValuesSchema, requireUnchangedFields } from '@domain/core/commands/expectations'
import type { RecordReference } from '@domain/core/records/collection'
import { recordLinkSchema, type RecordLink } from '@domain/core/records/recordLink'
import { idSchema, newIdSchema } from '@domain/core/values/ids'
import { createLineSchema, MAX_SUBJECT_LENGTH } from '@domain/core/values/text'
import { daySchema } from '@domain/core/values/time'
import { formatDay } from '@domain/core/values/timeFormat'
import { describeAssignee, listStaffReferences, requireStaff } from '@domain/staff/staffReferences'
import { LINK_TARGETS } from './linkTargets'
import { TASK_STATUS_LABELS, taskCollection, taskStatusSchema } from './records'

export const taskFieldsSchema = z.object({
  title: createLineSchema(MAX_SUBJECT_LENGTH, 'Enter a title'),
  assigneeId: idSchema.nullish(),
  dueDate: daySchema.nullish(),
  status: taskStatusSchema,
})

function listLinkReferences(link: RecordLink | null | undefined): RecordReference[] {
  return link ? [[LINK_TARGETS[link.kind].collection, link.id]] : []
}

export const createTask = defineCommand({
  type: 'createTask',
  permission: 'editRecords',
  payloadSchema: taskFieldsSchema.extend({ taskId: newIdSchema, link: recordLinkSchema.nullish() }),
  describe: ({ title }) => ({ title: 'Add task', text: title }),
  listTargets: ({ taskId }) => [[taskCollection, taskId]],
  listReads: ({ assigneeId, link }, businessId) => [
    ...listStaffReferences(businessId, [assigneeId]),
    ...listLinkReferences(link),
  ],
  // The linked record need not exist: a task that was written offline outlives its deletion.
  apply({ taskId, ...fields }, { records }) {
    requireStaff(records, [fields.assigneeId])
    records.create(taskCollection, taskId, fields)
  },
})

export const updateTask = defineCommand({
  type: 'updateTask',
  permission: 'editRecords',
  payloadSchema: z.object({
    taskId: idSchema,
    changes: taskFieldsSchema.partial(),
    previous: previousValuesSchema,
  }),
  describe: ({ changes }) => ({
    title: changes.status === 'done' ? 'Complete task' : 'Edit task',
    text: changes.title,
  }),
  listTargets: ({ taskId }) => [[taskCollection, taskId]],
  listReads: ({ changes }, businessId) => listStaffReferences(businessId, [changes.assigneeId]),
  apply({ taskId, changes, previous }, { records, userId }) {
    const task = records.get(taskCollection, taskId)
    requireUnchangedFields(task, { changes, previous }, () => ({
      title: { label: 'Title', text: task.title },
      assigneeId: describeAssignee(task.assigneeId),
      dueDate: { label: 'Due date', text: task.dueDate ? formatDay(task.dueDate) : '' },
      status: { label: 'Status', text: TASK_STATUS_LABELS[task.status] },
    }))
    requireStaff(records, [changes.assigneeId])
    const isAssigned = ![null, task.assigneeId, userId].includes(changes.assigneeId ?? null)
    records.update(taskCollection, taskId, {
      ...changes,
      ...(isAssigned && { assignedAt: records.now }),
    })
  },
})

export const deleteTask = defineCommand({
  type: 'deleteTask',
  permission: 'editRecords',
  payloadSchema: z.object({ taskId: idSchema }),
  describe: () => ({ title: 'Delete task' }),
  listTargets: ({ taskId }) => [[taskCollection, taskId]],
  apply({ taskId }, { records }) {
    records.delete(taskCollection, taskId)
  },
})

export const taskCommands: Command[] = [createTask, updateTask, deleteTask]
