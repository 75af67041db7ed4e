import type { Page } from 'playwright-core'
import { openSection, pressControl, type Scene } from '../scene'

const QUOTE_SUBJECT = 'Quote for printed mailer boxes'
const NEWSLETTER_SUBJECT = 'Five ways to cut shipping damage'

function openInbox(page: Page): Promise<void> {
  return openSection(page, 'Support', 'Inbox')
}

/** A scene that presses the controls `labels` in order, starting from the inbox. */
function createScene(name: string, ...labels: (string | RegExp)[]): Scene {
  return {
    name,
    needsRecords: true,
    async open(page) {
      await openInbox(page)
      for (const label of labels) await pressControl(page, label)
    },
  }
}

export const scenes: Scene[] = [
  { name: 'inbox', open: openInbox },
  createScene('inbox-selection', 'Select conversations', QUOTE_SUBJECT),
  { ...createScene('inbox-compose', 'New email'), needsRecords: false },
  createScene('inbox-thread', QUOTE_SUBJECT),
  createScene('inbox-thread-long-names', /^Supplier registration/),
  createScene('inbox-thread-menu', QUOTE_SUBJECT, 'More actions'),
  createScene('inbox-message-menu', NEWSLETTER_SUBJECT, 'Message actions'),
  createScene('inbox-reply-all', QUOTE_SUBJECT, 'Reply all'),
  createScene('inbox-forward', QUOTE_SUBJECT, 'Forward'),
  createScene('inbox-original', NEWSLETTER_SUBJECT, 'View original'),
]
