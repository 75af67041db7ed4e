import { setTimeout as sleep } from 'node:timers/promises'
import { z } from 'zod'
import type { ConnectionSettings } from '@domain/connections/settings'
import { MINUTE_MS } from '@domain/core/values/time'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import { requireAllowedScheme, type HostPolicy } from '@functions/core/network/hostPolicy'
import { parsePlatformJson } from '@functions/storefronts/platformFields'
import { convertErrorResponse, convertNetworkError } from './ShopFailure'

export const MAX_PAGE_SIZE = 100
const REQUEST_TIMEOUT_MS = MINUTE_MS

export type ShopCredentials = Pick<
  ConnectionSettings<'woocommerce'>,
  'baseUrl' | 'consumerKey' | 'consumerSecret'
>

/** A list is joined with commas. An empty value is omitted. */
export type ShopQuery = Record<string, string | number | string[]>

/** Any resource. As in every parsed body, its numbers are strings. */
export const resourceSchema = z.looseObject({ id: z.string().regex(/^\d{1,20}$/) })
export type ShopResource = z.infer<typeof resourceSchema>

export interface ShopPage<Row> {
  rows: Row[]
  /** The number of matches on all pages. Null if a proxy removed the header. */
  totalCount: number | null
  /** When the request started. */
  readAt: number
  /** The same instant, or a slightly earlier one, by the shop's clock. */
  shopTime: number
}

interface ClientOptions {
  /** Whether to leave the shop idle after each response for as long as that response took. */
  isPaced?: boolean
  /** Aborts the current request and every later one. */
  signal?: AbortSignal
}

/** WooCommerce's REST API. Every method rejects with a `ShopFailure`. */
export class ShopClient {
  private readonly policy: HostPolicy
  private readonly credentials: ShopCredentials
  private readonly options: ClientOptions
  private idleUntil = 0

  constructor(policy: HostPolicy, credentials: ShopCredentials, options: ClientOptions = {}) {
    this.policy = policy
    this.credentials = credentials
    this.options = options
  }

  async read<Body>(path: string, schema: z.ZodType<Body>, query: ShopQuery = {}): Promise<Body> {
    return (await this.sendRequest('GET', appendQuery(path, query), schema)).body
  }

  async readPage<Row>(
    path: string,
    rowSchema: z.ZodType<Row>,
    query: ShopQuery,
  ): Promise<ShopPage<Row>> {
    const target = appendQuery(path, { per_page: MAX_PAGE_SIZE, ...query })
    const { body, headers, readAt } = await this.sendRequest('GET', target, z.array(rowSchema))
    const totalCount = Number.parseInt(headers.get('X-WP-Total') ?? '')
    const clockOffsetMs = Date.parse(headers.get('Date') ?? '') - Date.now() || 0
    return {
      rows: body,
      totalCount: Number.isNaN(totalCount) ? null : totalCount,
      readAt,
      shopTime: readAt + clockOffsetMs,
    }
  }

  /** For a short list. It reads at most `maxPageCount` pages. */
  async readAll<Row>(
    path: string,
    rowSchema: z.ZodType<Row>,
    query: ShopQuery,
    maxPageCount = 10,
  ): Promise<Row[]> {
    const allRows: Row[] = []
    for (let page = 1; page <= maxPageCount; page++) {
      const { rows } = await this.readPage(path, rowSchema, { ...query, page })
      allRows.push(...rows)
      if (rows.length < MAX_PAGE_SIZE) break
    }
    return allRows
  }

  async readCount(path: string, query: ShopQuery): Promise<number | null> {
    const countQuery = { ...query, per_page: 1, _fields: 'id' }
    return (await this.readPage(path, z.unknown(), countQuery)).totalCount
  }

  async write(
    method: 'POST' | 'PUT' | 'DELETE',
    path: string,
    data?: object,
  ): Promise<ShopResource> {
    return (await this.sendRequest(method, path, resourceSchema, data)).body
  }

  private async sendRequest<Body>(
    method: string,
    path: string,
    schema: z.ZodType<Body>,
    data?: object,
  ): Promise<{ body: Body; headers: Headers; readAt: number }> {
    if (this.options.isPaced) await sleep(Math.max(0, this.idleUntil - Date.now()))
    const readAt = Date.now()
    const { response, bytes } = await this.fetchBytes(method, path, data).catch(
      (error: unknown) => {
        throw convertNetworkError(error)
      },
    )
    this.idleUntil = Date.now() + (Date.now() - readAt)
    const json = tryParseJson(bytes)
    const result = schema.safeParse(json)
    if (!response.ok || !result.success) throw convertErrorResponse(response, json)
    return { body: result.data, headers: response.headers, readAt }
  }

  private async fetchBytes(
    method: string,
    path: string,
    data?: object,
  ): Promise<{ response: Response; bytes: Buffer }> {
    const { baseUrl, consumerKey, consumerSecret } = this.credentials
    requireAllowedScheme(this.policy, baseUrl)
    const timeout = AbortSignal.timeout(REQUEST_TIMEOUT_MS)
    const response = await createGuardedFetch(this.policy)(`${baseUrl}/wp-json/wc/v3/${path}`, {
      method,
      headers: {
        Accept: 'application/json',
        'User-Agent': 'Tilldesk',
        ...(consumerKey && { Authorization: `Basic ${btoa(`${consumerKey}:${consumerSecret}`)}` }),
        ...(data && { 'Content-Type': 'application/json' }),
      },
      body: data && JSON.stringify(data),
      signal: AbortSignal.any([timeout, this.options.signal ?? timeout]),
    })
    return { response, bytes: Buffer.from(await response.arrayBuffer()) }
  }
}

function appendQuery(path: string, query: ShopQuery): string {
  const parameters = new URLSearchParams()
  for (const [name, value] of Object.entries(query)) {
    if (String(value) !== '') parameters.set(name, String(value))
  }
  return parameters.size > 0 ? `${path}?${parameters}` : path
}

function tryParseJson(bytes: Buffer): unknown {
  try {
    return parsePlatformJson(bytes)
  } catch {
    return undefined
  }
}

/** Formats the exclusive bounds `after`, `before` and `modified_after` as whole seconds in UTC. */
export function createTimeQuery(timestampsByName: Record<string, number>): ShopQuery {
  const entries = Object.entries(timestampsByName).map(([name, timestamp]) => [
    name,
    new Date(timestamp).toISOString().replace(/\.\d+Z$/, ''),
  ])
  return { ...Object.fromEntries(entries), dates_are_gmt: 'true' }
}
