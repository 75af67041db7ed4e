import { z } from 'zod'
import type { ShopCredentials } from '@functions/wooCommerce/api/ShopClient'
import { STAND_IN_ORIGIN } from '../addresses'
import { fetchLocal } from './fetchLocal'

/** The keys that every stand-in shop accepts. */
export const SHOP_KEYS = { consumerKey: 'ck_test', consumerSecret: 'cs_test' }
export const READ_ONLY_SHOP_KEYS = { consumerKey: 'ck_readonly', consumerSecret: 'cs_readonly' }

export function getStandInShop(name: string): ShopCredentials {
  return { baseUrl: `${STAND_IN_ORIGIN}/woocommerce/${name}`, ...SHOP_KEYS }
}

export function formatAuthorization({ consumerKey, consumerSecret }: typeof SHOP_KEYS): string {
  return `Basic ${btoa(`${consumerKey}:${consumerSecret}`)}`
}

/** Calls a shop's REST API, as its own staff or checkout would. */
export async function callShop(
  shop: ShopCredentials,
  method: string,
  path: string,
  data?: object,
): Promise<unknown> {
  const response = await fetchLocal(`${shop.baseUrl}/wp-json/wc/v3/${path}`, {
    method,
    headers: { Authorization: formatAuthorization(shop), 'Content-Type': 'application/json' },
    body: data && JSON.stringify(data),
  })
  const text = await response.text()
  if (!response.ok)
    throw new Error(`${method} ${path} responded with status ${response.status}: ${text}`)
  return JSON.parse(text)
}

/** Creates a resource in the shop, and returns its id. */
export async function createShopResource(
  shop: ShopCredentials,
  path: string,
  data: object,
): Promise<number> {
  return z.object({ id: z.int() }).parse(await callShop(shop, 'POST', path, data)).id
}
