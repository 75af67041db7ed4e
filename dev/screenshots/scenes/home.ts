import { openSection, pressControl, pressFirst, type Scene } from '../scene'

export const scenes: Scene[] = [
  { name: 'needs-me', open: (page) => openSection(page, 'Home', 'Needs me') },
  {
    name: 'needs-me-snooze',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Home', 'Needs me')
      await pressFirst(page, /^Snooze /)
    },
  },
  {
    name: 'needs-me-group',
    needsRecords: true,
    async open(page) {
      await openSection(page, 'Home', 'Needs me')
      await pressFirst(page, /^\d+ to ship$/)
      await page
        .getByRole('button', { name: /^Order / })
        .nth(5)
        .scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'notification-settings',
    async open(page) {
      await pressControl(page, 'Settings')
      await pressControl(page, 'Notifications')
      await pressControl(page, 'Quiet hours')
    },
  },
]
