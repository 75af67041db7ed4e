import type { Page } from 'playwright-core'
import { fillField, pressControl, type Scene } from '../scene'

async function pressConnection(page: Page, ...labels: (string | RegExp)[]): Promise<void> {
  for (const label of ['Settings', 'Connections', ...labels]) await pressControl(page, label)
}

async function openServers(page: Page): Promise<void> {
  await pressConnection(page, 'Connect mailbox', 'Continue')
  await page.getByLabel('Username').waitFor()
}

export const scenes: Scene[] = [
  { name: 'mailbox-address', open: (page) => pressConnection(page, 'Connect mailbox') },
  { name: 'mailbox-password', open: openServers },
  {
    name: 'mailbox-oauth',
    async open(page) {
      await openServers(page)
      await pressControl(page, 'In the browser')
    },
  },
  {
    name: 'mailbox-refused',
    async open(page) {
      await openServers(page)
      await fillField(page, 'Password', 'wrong')
      await pressControl(page, 'Connect')
      await page.getByRole('alert').filter({ hasText: '127.0.0.1' }).scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'connection-editor',
    open: (page) => pressConnection(page, /^AI model,/, 'Edit settings'),
  },
]
