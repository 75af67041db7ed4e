import { MINUTE_MS } from '@domain/core/values/time'
import type { MemberEvent } from '@functions/storefronts/ingestMember'
import { wooCustomerSchema } from '@functions/storefronts/woocommerce/customer'
import { createTimeQuery, resourceSchema, type ShopResource } from '../api/ShopClient'
import { convertOrders } from '../api/shopOrders'
import { readNextPage, readOrdersById, type SyncStep } from './syncStep'

/** The shop dates a change before it commits it, and a proxy's clock can be ahead of the shop's. */
const OVERLAP_MS = 5 * MINUTE_MS

export const readHistory: SyncStep = async (context) => {
  const page = await readNextPage(context, 'orders', { orderby: 'date' })
  const modifiedAfter = context.sync.modifiedAfter ?? page.shopTime
  return {
    isPhaseComplete: page.isPhaseComplete,
    cursor: { ...page.cursor, modifiedAfter },
    orders: { ...(await convertOrders(context.client, page.rows)), readAt: page.readAt },
  }
}

/** An order that changes during this phase moves to the first page, so the next sync reads it. */
export const readChanges: SyncStep = async (context) => {
  const { modifiedAfter, nextModifiedAfter } = context.sync
  const page = await readNextPage(context, 'orders', {
    ...createTimeQuery({ modified_after: (modifiedAfter ?? 0) - OVERLAP_MS }),
    orderby: 'modified',
  })
  const startTime = nextModifiedAfter ?? page.shopTime
  return {
    isPhaseComplete: page.isPhaseComplete,
    cursor: page.isPhaseComplete
      ? { modifiedAfter: startTime, nextModifiedAfter: null }
      : { ...page.cursor, nextModifiedAfter: startTime },
    orders: { ...(await convertOrders(context.client, page.rows)), readAt: page.readAt },
  }
}

/** The API has no filter for changed customers, so this reads the new ones. */
export const readCustomers: SyncStep = async (context) => {
  const { lastCustomerId, nextLastCustomerId, offset } = context.sync
  const query = { orderby: 'id', role: 'all' }
  if (offset === 0) {
    const newestQuery = { ...query, order: 'desc', per_page: 1, _fields: 'id' }
    const { rows } = await context.client.readPage('customers', resourceSchema, newestQuery)
    if (Number(rows[0]?.id ?? 0) <= lastCustomerId) return { isPhaseComplete: true }
  }
  const page = await readNextPage(context, 'customers', query)
  const newRows = page.rows.filter(({ id }) => Number(id) > lastCustomerId)
  const maxId = Math.max(nextLastCustomerId, ...newRows.map(({ id }) => Number(id)))
  const isPhaseComplete = page.isPhaseComplete || newRows.length < page.rows.length
  return {
    isPhaseComplete,
    cursor: {
      ...page.cursor,
      nextLastCustomerId: maxId,
      lastCustomerId: isPhaseComplete ? maxId : lastCustomerId,
    },
    customers: convertCustomers(newRows),
  }
}

/** Each sync reads one more page of all customers, so that a missed change heals in time. */
export const rereadCustomers: SyncStep = async ({ client, sync: { customerOffset, pageSize } }) => {
  const page = Math.floor(customerOffset / pageSize) + 1
  const query = { orderby: 'id', order: 'desc', role: 'all', per_page: pageSize, page }
  const { rows } = await client.readPage('customers', resourceSchema, query)
  return {
    isPhaseComplete: true,
    cursor: { customerOffset: rows.length < pageSize ? 0 : page * pageSize },
    customers: convertCustomers(rows),
  }
}

function convertCustomers(rows: ShopResource[]): MemberEvent[] {
  return rows.flatMap((row) => wooCustomerSchema.safeParse(row).data ?? [])
}

/** An unreadable order may have been deleted, or a later release may be able to read it. */
export const rereadUnreadableOrders: SyncStep = async ({ client, sync, unreadableOrderIds }) => {
  const clearedSourceIds = unreadableOrderIds.slice(0, sync.pageSize)
  const orders = await readOrdersById(client, clearedSourceIds)
  return { isPhaseComplete: true, clearedSourceIds, orders }
}
