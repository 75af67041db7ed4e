import type { Firestore } from 'firebase-admin/firestore'
import type { MemberEvent } from '@functions/storefronts/ingestMember'
import {
  resourceSchema,
  type ShopClient,
  type ShopPage,
  type ShopQuery,
  type ShopResource,
} from '../api/ShopClient'
import { convertOrders, type ConvertedOrders } from '../api/shopOrders'
import type { ShopSync, ShopSyncFields } from './records'

export interface StepContext {
  client: ShopClient
  firestore: Firestore
  sync: ShopSync
  unreadableOrderIds: string[]
}

export type OrderSnapshots = ConvertedOrders & { readAt: number }

/** What one step has read. All of it is stored in one commit. */
export interface StepResult {
  isPhaseComplete: boolean
  cursor?: ShopSyncFields
  orders?: OrderSnapshots
  /** Ids of stored orders that the shop no longer has. */
  deletedOrderIds?: string[]
  /** The shop's ids of orders that no longer count as unreadable, unless `orders` says so again. */
  clearedSourceIds?: string[]
  customers?: MemberEvent[]
}

/** Reads a bounded amount from the shop, and writes nothing. */
export type SyncStep = (context: StepContext) => Promise<StepResult>

/** Reads the page at `sync.offset` of a list that grows only at its start. */
export async function readNextPage(
  { client, sync }: StepContext,
  path: string,
  query: ShopQuery,
): Promise<ShopPage<ShopResource> & Required<Pick<StepResult, 'cursor' | 'isPhaseComplete'>>> {
  const { offset, pageSize } = sync
  const pageIndex = Math.floor(offset / pageSize)
  const pageQuery = { ...query, order: 'desc', per_page: pageSize, page: pageIndex + 1 }
  const page = await client.readPage(path, resourceSchema, pageQuery)
  const startIndex = pageIndex * pageSize
  const hasFullPage = page.rows.length >= pageSize
  const totalCount = page.totalCount ?? startIndex + page.rows.length + Number(hasFullPage)

  // Each deletion since the last page may have moved an unread row to an earlier page.
  const firstUnreadIndex = Math.max(0, offset - Math.max(0, sync.totalCount - totalCount))
  const nextOffset = firstUnreadIndex < startIndex ? firstUnreadIndex : startIndex + pageSize
  return {
    ...page,
    cursor: { offset: nextOffset, totalCount },
    isPhaseComplete: nextOffset >= totalCount,
  }
}

export async function readOrdersById(
  client: ShopClient,
  sourceIds: string[],
): Promise<OrderSnapshots | undefined> {
  if (sourceIds.length === 0) return undefined
  const { rows, readAt } = await client.readPage('orders', resourceSchema, { include: sourceIds })
  return { ...(await convertOrders(client, rows)), readAt }
}
