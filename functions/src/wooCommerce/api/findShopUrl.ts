import { isIP } from 'node:net'
import { z } from 'zod'
import { Refusal } from '@domain/core/refusal'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { ShopClient } from './ShopClient'
import { ShopFailure } from './ShopFailure'

/** The address at which the API responds: `typedUrl`, or its `www.` variant if it redirects. */
export async function findShopUrl(policy: HostPolicy, typedUrl: string): Promise<string> {
  const failure = await probeApi(policy, typedUrl)
  if (!failure) return typedUrl
  if (failure.details.isRedirect && !isIP(new URL(typedUrl).hostname)) {
    const variantUrl = typedUrl.replace(/\/\/(www\.)?/, (_, www) => (www ? '//' : '//www.'))
    if (!(await probeApi(policy, variantUrl))) return variantUrl
  }
  throw new Refusal('failed-precondition', failure.message)
}

async function probeApi(policy: HostPolicy, baseUrl: string): Promise<ShopFailure | undefined> {
  const client = new ShopClient(policy, { baseUrl, consumerKey: '', consumerSecret: '' })
  try {
    await client.read('', z.object({ namespace: z.literal('wc/v3') }), { _fields: 'namespace' })
    return undefined
  } catch (error) {
    if (!(error instanceof ShopFailure)) throw error
    // A security plugin can require keys even for the index.
    const { status, code } = error.details
    return code && (status === 401 || status === 403) ? undefined : error
  }
}
