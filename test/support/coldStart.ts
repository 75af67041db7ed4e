import { fork } from 'node:child_process'
import { once } from 'node:events'
import { join } from 'node:path'
import { performance } from 'node:perf_hooks'
import { build } from 'esbuild'
import { LOOPBACK_HOST } from '@dev/addresses'
import { DATA_DIRECTORY, ROOT_DIRECTORY } from '@dev/backend/paths'
import { fetchLocal } from '@dev/client/fetchLocal'
import { createSignature } from '@functions/core/security/signature'
import { FUNCTIONS_BUILD_OPTIONS } from '../../functions/buildOptions'
import { createIsolatedShop } from './isolatedShop'
import { buildShopifyOrder } from './storefronts'

const SECRET = 'shopify-secret'

/** Bundles `entryPath` as a deploy does, and returns the path of the bundle. */
export async function buildFunctionsBundle(entryPath) {
  const outfile = join(DATA_DIRECTORY, 'coldStart', entryPath.replace(/\.ts$/, '.js'))
  await build({
    ...FUNCTIONS_BUILD_OPTIONS,
    entryPoints: [join(ROOT_DIRECTORY, entryPath)],
    outfile,
  })
  return outfile
}

/** Starts the function `webhooks` of a bundle in a new process, and posts it a Shopify order. */
export async function sendOrderToColdInstance(server, bundlePath) {
  const shop = await createIsolatedShop(server)
  await shop.runCommand('saveConnection', { kind: 'shopify', secret: SECRET })
  const body = Buffer.from(JSON.stringify(buildShopifyOrder()))
  const headers = {
    'Content-Type': 'application/json',
    'X-Shopify-Topic': 'orders/create',
    'X-Shopify-Hmac-SHA256': createSignature(SECRET, body),
  }
  const env = {
    ...process.env,
    GCLOUD_PROJECT: server.firestore.projectId,
    FIREBASE_CONFIG: JSON.stringify({ projectId: server.firestore.projectId }),
    MASTER_KEY: server.getMasterKey(),
  }

  const startTime = performance.now()
  const instance = fork(join(__dirname, 'serveFunction.js'), [bundlePath, 'webhooks'], { env })
  try {
    const [port] = await once(instance, 'message')
    const url = `http://${LOOPBACK_HOST}:${port}/${shop.id}/shopify`
    const result = JSON.parse(
      await (await fetchLocal(url, { method: 'POST', headers, body })).text(),
    )
    const durationMs = performance.now() - startTime
    instance.send('listModules')
    const [modulePaths] = await once(instance, 'message')
    const packageNames = modulePaths.flatMap(
      (path) => /.*node_modules\/((?:@[^/]+\/)?[^/]+)/.exec(path)?.[1] ?? [],
    )
    return { result, durationMs, packageNames: [...new Set(packageNames)] }
  } finally {
    instance.kill()
  }
}
