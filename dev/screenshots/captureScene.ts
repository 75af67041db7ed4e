import type { Page } from 'playwright-core'
import { TEST_PASSWORD, type TestLogin } from '../testLogins'
import { fillField, pressControl, type Scene } from './scene'

/** The delay for sheet animations, font loading and debounced queries to finish. */
const RENDER_DELAY_MS = 900
const LAYOUT_DELAY_MS = 300

export const VIEWPORT = { width: 390, height: 844 }
const NARROW_VIEWPORT = { ...VIEWPORT, width: 320 }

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

/** Writes `<pathPrefix>.png`, `<pathPrefix>.narrow.png` and `<pathPrefix>.offline.png`. */
export async function captureScene(page: Page, scene: Scene, pathPrefix: string): Promise<void> {
  await page.evaluate(() => {
    const staleKeys = Object.keys(localStorage).filter((key) => /\/(drafts|outbox)\//.test(key))
    for (const key of staleKeys) localStorage.removeItem(key)
  })
  await page.setViewportSize(VIEWPORT)
  await page.reload()
  try {
    await scene.open(page)
    const skeleton = page.getByRole('progressbar', { name: 'Loading' })
    await page.waitForTimeout(LAYOUT_DELAY_MS)
    await skeleton.first().waitFor({ state: 'hidden' })
    await page.waitForTimeout(RENDER_DELAY_MS)
  } finally {
    // After a failure, the screenshot shows the scene's last state.
    await page.screenshot({ path: `${pathPrefix}.png` })
  }

  await page.setViewportSize(NARROW_VIEWPORT)
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  await page.screenshot({ path: `${pathPrefix}.narrow.png` })
  await page.evaluate(() => window.dispatchEvent(new Event('offline')))
  await page.waitForTimeout(LAYOUT_DELAY_MS)
  await page.screenshot({ path: `${pathPrefix}.offline.png` })
}
