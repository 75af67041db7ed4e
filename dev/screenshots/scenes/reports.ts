import type { Page } from 'playwright-core'
import { openSection, pressControl, type Scene } from '../scene'

/** Opens Reports, presses `labels` in order, and waits until no month is being summarised. */
async function openReports(page: Page, ...labels: string[]): Promise<void> {
  const notice = page.getByText(/^(Updating \d+ month|Loading more businesses)/)
  await openSection(page, 'Home', 'Reports')
  await page.getByLabel('Average order').waitFor()
  await notice.waitFor({ state: 'hidden' })
  for (const label of labels) await pressControl(page, label)
  await notice.waitFor({ state: 'hidden' })
}

export const scenes: Scene[] = [
  { name: 'reports', open: (page) => openReports(page) },
  {
    name: 'reports-products',
    async open(page) {
      await openReports(page)
      await page.getByText(/^Revenue is the money/).scrollIntoViewIfNeeded()
    },
  },
  { name: 'reports-support', open: (page) => openReports(page, 'Support') },
  { name: 'reports-invoices', open: (page) => openReports(page, 'Unpaid invoices') },
  { name: 'reports-records', open: (page) => openReports(page, 'Refunds') },
  { name: 'reports-options', open: (page) => openReports(page, 'Report options', 'Choose dates') },
  {
    name: 'reports-businesses',
    needsRecords: true,
    open: (page) => openReports(page, 'Report options', 'All businesses', 'Show report'),
  },
]
