import { z } from 'zod'
import {
  businessRecordSchema,
  defineCollection,
  type RecordOf,
} from '@domain/core/records/collection'
import { recordLinkSchema } from '@domain/core/records/recordLink'
import { timestampSchema } from '@domain/core/values/time'

export const taskStatusSchema = z.enum(['todo', 'doing', 'done'])
export type TaskStatus = z.infer<typeof taskStatusSchema>

export const OPEN_TASK_STATUSES: TaskStatus[] = ['todo', 'doing']

export const TASK_STATUS_LABELS: Record<TaskStatus, string> = {
  todo: 'To do',
  doing: 'In progress',
  done: 'Done',
}

export const taskCollection = defineCollection({
  name: 'tasks',
  noun: 'task',
  schema: businessRecordSchema.extend({
    title: z.string(),
    assigneeId: z.string().nullable().default(null),
    /** When someone last gave the existing task to another person. */
    assignedAt: timestampSchema.nullable().default(null),
    dueDate: z.string().nullable().default(null),
    status: taskStatusSchema,
    /** The record from which the task was made. */
    link: recordLinkSchema.nullable().default(null),
  }),
  getSearchFields: (task) => [task.title],
})
export type Task = RecordOf<typeof taskCollection>
