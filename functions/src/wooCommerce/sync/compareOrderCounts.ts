import { z } from 'zod'
import type { Query } from '@domain/core/query/query'
import { SECOND_MS } from '@domain/core/values/time'
import type { Order } from '@domain/orders/records'
import { readAggregate, readPages } from '@functions/core/database/readRecords'
import { getOrderId } from '@functions/orders/orderEvent'
import { gmtTimeSchema } from '@functions/storefronts/woocommerce/fields'
import {
  createTimeQuery,
  MAX_PAGE_SIZE,
  resourceSchema,
  type ShopClient,
  type ShopQuery,
  type ShopResource,
} from '../api/ShopClient'
import { convertOrders, readOrderBody } from '../api/shopOrders'
import { sourceOrdersQuery } from './queries'
import type { TimeRange } from './records'
import { readOrdersById, type StepContext, type StepResult, type SyncStep } from './syncStep'

const ALL_TIME: TimeRange = { from: Date.UTC(1971, 0), to: Date.UTC(2100, 0) }
const MAX_DELETIONS_PER_STEP = 20

type Repairs = Pick<StepResult, 'orders' | 'deletedOrderIds'>

/**
 * Finds deleted and missing orders, which no list of changes shows. It compares the number of orders
 * in a time range, and bisects a range whose numbers differ. Equal shops cost one request.
 */
export const compareOrderCounts: SyncStep = async (context) => {
  const [range = ALL_TIME, ...otherRanges] = context.sync.ranges
  const { nextRanges, ...repairs } = await compareRange(context, range)
  const ranges = [...nextRanges, ...otherRanges]
  return { ...repairs, cursor: { ranges }, isPhaseComplete: ranges.length === 0 }
}

async function compareRange(
  context: StepContext,
  range: TimeRange,
): Promise<Repairs & { nextRanges: TimeRange[] }> {
  const { client, firestore, sync, unreadableOrderIds } = context
  const shopQuery = {
    ...createTimeQuery({ after: range.from - SECOND_MS, before: range.to }),
    exclude: unreadableOrderIds,
  }
  const storedQuery = sourceOrdersQuery({
    businessId: sync.businessId,
    source: 'woocommerce',
    placedAt: [range.from, range.to - 1],
    limit: MAX_PAGE_SIZE,
  })
  const storedCount = (await readAggregate(firestore, storedQuery)).count
  // A repair that had no effect is not repeated.
  if (storedCount === range.storedCount) return { nextRanges: [] }
  const shopCount = await client.readCount('orders', shopQuery)
  if (shopCount === null || shopCount === storedCount) return { nextRanges: [] }

  if (shopCount > MAX_PAGE_SIZE && range.to - range.from > SECOND_MS) {
    return { nextRanges: await splitRange(client, range, shopQuery, shopCount) }
  }
  const pageCount = Math.ceil(shopCount / MAX_PAGE_SIZE)
  const rows = await client.readAll(
    'orders',
    resourceSchema,
    { ...shopQuery, _fields: 'id' },
    pageCount,
  )
  const repairs = await findRepairs(context, storedQuery, rows)
  return { ...repairs, nextRanges: [{ ...range, storedCount }] }
}

/** Splits at the time of the shop's median order. The later half comes first. */
async function splitRange(
  client: ShopClient,
  { from, to }: TimeRange,
  shopQuery: ShopQuery,
  shopCount: number,
): Promise<TimeRange[]> {
  const { rows } = await client.readPage('orders', z.object({ date_created_gmt: gmtTimeSchema }), {
    ...shopQuery,
    orderby: 'date',
    per_page: 1,
    page: Math.ceil(shopCount / 2),
    _fields: 'date_created_gmt',
  })
  const medianTime = rows[0]?.date_created_gmt
  if (medianTime === undefined || medianTime < from || medianTime >= to) return []
  const middle = Math.max(medianTime, from + SECOND_MS)
  return [
    { from: middle, to },
    { from, to: middle },
  ]
}

async function findRepairs(
  { client, firestore, sync }: StepContext,
  storedQuery: Query<Order>,
  shopRows: ShopResource[],
): Promise<Repairs> {
  const unmatchedSourceIds = new Map(
    shopRows.map(({ id }) => [getOrderId(sync.businessId, 'woocommerce', id), id]),
  )
  const unlistedOrders: Order[] = []
  for await (const orders of readPages(firestore, storedQuery)) {
    unlistedOrders.push(...orders.filter(({ id }) => !unmatchedSourceIds.has(id)))
    for (const { id } of orders) unmatchedSourceIds.delete(id)
    if (unlistedOrders.length >= MAX_DELETIONS_PER_STEP) break
  }
  if (unlistedOrders.length > 0) {
    return confirmDeletions(client, unlistedOrders.slice(0, MAX_DELETIONS_PER_STEP))
  }
  const missingIds = [...unmatchedSourceIds.values()].slice(0, sync.pageSize)
  return { orders: await readOrdersById(client, missingIds) }
}

/** A list can omit an order that exists, so the shop is asked about each before it is deleted. */
async function confirmDeletions(client: ShopClient, unlistedOrders: Order[]): Promise<Repairs> {
  const readAt = Date.now()
  const bodies: ShopResource[] = []
  for (const { sourceId } of unlistedOrders) {
    // The import has given a `sourceId` to every order that the shop has.
    const body = sourceId === null ? null : await readOrderBody(client, sourceId)
    if (body) bodies.push(body)
  }
  const { events, unreadableIds } = await convertOrders(client, bodies)
  const existingIds = [...events.map(({ sourceId }) => sourceId), ...unreadableIds]
  const deletedOrders = unlistedOrders.filter(
    ({ sourceId }) => !existingIds.includes(sourceId ?? ''),
  )
  return {
    orders: { events, unreadableIds, readAt },
    deletedOrderIds: deletedOrders.map(({ id }) => id),
  }
}
