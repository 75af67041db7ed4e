import { openSection, pressControl, pressFirst, type Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'events', open: (page) => openSection(page, 'Work', 'Events') },
  {
    name: 'event-editor',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Work', 'Events')
      await pressFirst(page, /^Weekly planning/)
    },
  },
  {
    name: 'event-attendees-sheet',
    async open(page) {
      await openSection(page, 'Work', 'Events')
      await pressControl(page, 'New event')
      await pressControl(page, 'Attendees')
    },
  },
]
