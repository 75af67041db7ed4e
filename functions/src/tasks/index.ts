import { createTask, updateTask } from '@domain/tasks/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { notifyNewAssignee } from './notifyNewAssignee'

export const tasksArea: ServerArea = {
  commandHandlers: [
    handleCommand(createTask, notifyNewAssignee),
    handleCommand(updateTask, notifyNewAssignee),
  ],
}
