import type { Page } from 'playwright-core'
import { TEST_PASSWORD, type TestLogin } from '../testLogins'
import { fillField, pressControl, type Scene } from './scene'

/** The delay for sheet animations, font loading and debounced queries to finish. */
const RENDER_DELAY_MS = 900

/** Signs in, and opens `businessName` if the login has a business. */
export async function signIn(page: Page, login: TestLogin, businessName?: string): Promise<void> {
  await fillField(page, 'Email', login.email)
  await fillField(page, 'Password', TEST_PASSWORD)
  await pressControl(page, 'Sign in')
  if (businessName === undefined) {
    await page.getByText('Your businesses').waitFor()
  } else {
    await pressControl(page, businessName)
    await page.getByLabel('Home tab').waitFor()
  }
  await page.waitForTimeout(3 * RENDER_DELAY_MS)
}

export async function captureScene(
  page: Page,
  scene: Scene,
  path: string,
  isOffline: boolean,
): Promise<void> {
  await page.evaluate(() => {
    const staleKeys = Object.keys(localStorage).filter((key) => /\/(drafts|outbox)\//.test(key))
    for (const key of staleKeys) localStorage.removeItem(key)
  })
  await page.reload()
  try {
    await scene.open(page)
    const skeleton = page.getByRole('progressbar', { name: 'Loading' })
    await page.waitForTimeout(RENDER_DELAY_MS / 3)
    await skeleton.first().waitFor({ state: 'hidden' })
    if (isOffline) await page.evaluate(() => window.dispatchEvent(new Event('offline')))
    await page.waitForTimeout(RENDER_DELAY_MS)
  } finally {
    // After a failure, the screenshot shows the scene's last state.
    await page.screenshot({ path })
  }
}
