import { createTask, updateTask } from '../../../domain/tasks/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { notifyNewAssignee } from './notifyNewAssignee'

export const tasksArea: ServerArea = {
  commandHandlers: [
    handleCommand(createTask, notifyNewAssignee),
    handleCommand(updateTask, notifyNewAssignee),
  ],
}
