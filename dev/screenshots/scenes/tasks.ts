import { openSection, pressControl, pressFirst, type Scene } from '../scene'

function createTaskScene(name: string, ...labels: string[]): Scene {
  return {
    name,
    async open(page) {
      await openSection(page, 'Work', 'Tasks')
      for (const label of labels) await pressControl(page, label)
    },
  }
}

export const scenes: Scene[] = [
  createTaskScene('tasks'),
  createTaskScene('tasks-completed', 'Completed'),
  createTaskScene('task-assignee-sheet', 'New task', 'Assignee'),
  {
    name: 'task-editor',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Work', 'Tasks')
      await pressFirst(page, /^Send samples/)
    },
  },
]
