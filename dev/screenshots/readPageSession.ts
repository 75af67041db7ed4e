import type { Page } from 'playwright-core'
import { z } from 'zod'
import { signInUser, type DevUser } from '../client/users'

/** The page's user and open business, with which a scene can act as a second phone. */
export async function readPageSession(page: Page): Promise<{ user: DevUser; businessId: string }> {
  const entries = await page.evaluate(() => Object.entries<string>(localStorage))
  const findValue = (keyPart: string): string =>
    z.string().parse(entries.find(([key]) => key.includes(keyPart))?.[1])
  const { email } = z
    .object({ email: z.string() })
    .parse(JSON.parse(findValue('firebase:authUser')))
  return {
    user: await signInUser({ email, displayName: '' }),
    businessId: findValue('selectedBusinessId'),
  }
}
