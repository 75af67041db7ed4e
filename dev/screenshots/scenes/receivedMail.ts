import { openSection, pressControl, type Scene } from '../scene'

export const scenes: Scene[] = [
  {
    name: 'mail-forwarded',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Support', 'Tickets')
      await pressControl(page, /Gift note missing/)
    },
  },
  {
    name: 'mail-damaged',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Support', 'Inbox')
      await pressControl(page, /Collection moved to Thursday/)
    },
  },
  {
    name: 'opening-hours',
    async open(page) {
      for (const label of ['Settings', 'Opening hours', 'Send an automatic reply', 'Monday']) {
        await pressControl(page, label)
      }
    },
  },
]
