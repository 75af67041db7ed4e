import { fillField, openSection, pressControl, pressFirst, type Scene } from '../scene'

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
    name: 'notification-settings',
    async open(page) {
      await pressControl(page, 'Settings')
      await pressControl(page, 'Notifications')
      await pressControl(page, 'Quiet hours')
    },
  },
  {
    name: 'unsent-changes',
    async open(page) {
      await pressControl(page, 'Settings')
      await pressControl(page, 'Saved replies')
      await page.evaluate(() => window.dispatchEvent(new Event('offline')))
      await pressControl(page, 'New saved reply')
      await fillField(page, 'Title', 'Gift wrapping')
      await fillField(page, 'Reply', 'We can wrap any order and add a handwritten card.')
      await pressControl(page, 'Save')
      await pressControl(page, /^Offline · 1 change/)
    },
  },
]
