import type { Page } from 'playwright-core'
import { SAMPLE_CUSTOMERS } from '../../sampleData/sampleBusinesses'
import { fillField, openSection, pressControl, type Scene } from '../scene'

const { amara, hotel } = SAMPLE_CUSTOMERS

/** Opens the member list, and presses each of `labels` in turn. */
async function openFromMembers(page: Page, ...labels: string[]): Promise<void> {
  await openSection(page, 'Members')
  for (const label of labels) await pressControl(page, label)
}

export const scenes: Scene[] = [
  { name: 'members', open: (page) => openFromMembers(page) },
  {
    name: 'members-similar',
    async open(page) {
      await openFromMembers(page)
      await fillField(page, 'Search members', 'lefebvre')
    },
  },
  { name: 'member-detail', needsRecords: true, open: (page) => openFromMembers(page, amara.name) },
  {
    name: 'member-detail-long',
    needsRecords: true,
    open: (page) => openFromMembers(page, hotel.name),
  },
  {
    name: 'member-timeline',
    needsRecords: true,
    async open(page) {
      await openFromMembers(page, amara.name)
      await page.getByRole('progressbar', { name: 'Loading' }).waitFor({ state: 'hidden' })
      await page.getByLabel('Erase personal data').scrollIntoViewIfNeeded()
    },
  },
  {
    name: 'member-merge',
    needsRecords: true,
    open: (page) =>
      openFromMembers(page, amara.name, 'Merge with another member', 'Other member', hotel.name),
  },
  {
    name: 'member-editor',
    needsRecords: true,
    open: (page) => openFromMembers(page, amara.name, 'Edit member'),
  },
  {
    name: 'member-picker',
    needsRecords: true,
    open: (page) => openFromMembers(page, amara.name, 'New invoice', 'Member'),
  },
  {
    name: 'member-picker-add',
    needsRecords: true,
    open: (page) => openFromMembers(page, amara.name, 'New invoice', 'Member', 'New member'),
  },
  { name: 'member-transfer-menu', open: (page) => openFromMembers(page, 'Import or export') },
  {
    name: 'member-import',
    open: (page) => openFromMembers(page, 'Import or export', 'Import members'),
  },
  {
    name: 'member-export',
    open: (page) => openFromMembers(page, 'Import or export', 'Export members', 'Choose dates'),
  },
]
