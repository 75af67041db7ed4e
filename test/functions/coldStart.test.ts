import { buildFunctionsBundle, sendOrderToColdInstance } from '../support/coldStart'
import { setUpLoopbackServer } from '../support/isolatedShop'

const HEAVY_PACKAGES = /pdf|font|imap|mail|htmlparser|openid|oauth|openai|apns|undici|storage/

const server = setUpLoopbackServer()

it('stores an order on a cold start without PDF, font, mail, OAuth or AI code', async () => {
  const bundlePath = await buildFunctionsBundle('functions/src/index.ts')

  const { result, packageNames } = await sendOrderToColdInstance(server, bundlePath)

  expect(result.collection).toBe('orders')
  expect(packageNames).toContain('firebase-admin')
  expect(packageNames.filter((name) => HEAVY_PACKAGES.test(name))).toEqual([])
})
