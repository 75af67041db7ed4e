import { randomUUID } from 'node:crypto'
import { addDays, getDay } from '@domain/core/values/time'
import type { TaskStatus } from '@domain/tasks/records'
import { runCommand } from '../../client/callables'
import type { Seeder } from '../seeder'

type SampleTask = [
  title: string,
  assignee: 'owner' | 'agent' | null,
  status: TaskStatus,
  daysUntilDue?: number,
]

const TASKS: SampleTask[] = [
  ['Claim for the parcel that arrived damaged', 'owner', 'doing', -3],
  ['Reorder shipping boxes', 'agent', 'todo', -1],
  ['Count the stock in the back room', 'agent', 'doing', 0],
  ['Approve the newsletter', 'owner', 'todo', 1],
  ['Photograph the new range', null, 'todo', 6],
  ['Compare courier prices', 'owner', 'todo'],
  ['Update the returns page', 'agent', 'done', -2],
]

export const seed: Seeder = async (business) => {
  const { id, owner, details } = business
  const today = getDay(Date.now(), details.timeZone)
  for (const [title, assignee, status, daysUntilDue] of TASKS) {
    await runCommand(owner, id, 'createTask', {
      taskId: randomUUID(),
      title,
      assigneeId: assignee && business[assignee].id,
      dueDate: daysUntilDue === undefined ? null : addDays(today, daysUntilDue),
      status,
    })
  }
  await runCommand(owner, id, 'createTask', {
    taskId: randomUUID(),
    title: 'Send samples to The Grand Northumberland Harbour Hotel',
    assigneeId: owner.id,
    dueDate: today,
    status: 'todo',
    link: { kind: 'deal', id: `${id}-deal-hotel` },
  })
}
