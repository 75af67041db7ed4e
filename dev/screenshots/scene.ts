import type { Page } from 'playwright-core'
import type { TabName } from '@/navigation/tabs'

/** One screenshot. Each file in `scenes/` exports a list of them as `scenes`. */
export interface Scene {
  /** The file name, without its extension. */
  name: string
  /** Who is signed in when `open` starts: by default the owner, on the first business's dashboard. */
  login?: 'agent' | 'empty' | 'none'
  /** Skips the scene under `--empty`, because it opens a sample record. */
  needsRecords?: boolean
  open(page: Page): Promise<void>
}

export async function pressControl(page: Page, label: string | RegExp): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click()
}

/** Presses the first control, from the top, whose label matches. */
export async function pressFirst(page: Page, label: RegExp): Promise<void> {
  await page.getByRole('button', { name: label }).first().click()
}

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text)
}

export async function openSection(page: Page, tab: TabName, section?: string): Promise<void> {
  await pressControl(page, new RegExp(`^${tab} tab`))
  if (section) await page.getByRole('tab', { name: new RegExp(`^${section}`) }).click()
}
