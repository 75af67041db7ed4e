import type { Page } from 'playwright-core'
import { pressControl, type Scene } from '../scene'

async function openSavedReplies(page: Page): Promise<void> {
  await pressControl(page, 'Settings')
  await pressControl(page, 'Saved replies')
}

export const scenes: Scene[] = [
  { name: 'saved-replies', open: openSavedReplies },
  {
    name: 'saved-reply-editor',
    needsRecords: true,
    async open(page) {
      await openSavedReplies(page)
      await pressControl(page, 'Damaged in transit')
    },
  },
]
