import type { Page } from 'playwright-core'
import { fillField, pressControl, type Scene } from '../scene'

async function searchEverything(page: Page, text: string): Promise<void> {
  await pressControl(page, 'Search')
  await fillField(page, 'Search everything', text)
  await page.getByText('Searching older records…').waitFor({ state: 'hidden' })
}

export const scenes: Scene[] = [
  { name: 'search', open: (page) => pressControl(page, 'Search') },
  { name: 'search-results', open: (page) => searchEverything(page, 'grand') },
  { name: 'search-messages', needsRecords: true, open: (page) => searchEverything(page, 'Friday') },
  {
    name: 'search-one-kind',
    needsRecords: true,
    async open(page) {
      await searchEverything(page, 'example')
      await pressControl(page, 'Show all orders')
    },
  },
]
