import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { cartCollection } from '@domain/carts/records'
import type { Business } from '@domain/core/tenancy/business'
import { orderCollection, orderTotalsCollection } from '@domain/orders/records'
import { getMonthSummaryId, monthSummaryCollection } from '@functions/core/database/monthSummaries'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob } from '@functions/core/jobs/job'
import { staleOrderTotalsQuery } from './queries'
import { MonthScan, SCANNERS_BY_SOURCE } from './sources'
import { encodeContent } from './summaryContent'

interface SummaryRun {
  id: string
  sources: string[]
  business: Business
  startedAt: number
}

/**
 * Clears the month's stale marks before any record is read, so a change during the run marks it
 * again. The sources of an unfinished run are taken over.
 */
async function startRun(transaction: Transaction, month: string): Promise<SummaryRun> {
  const { firestore, businessId } = transaction
  const summaryId = getMonthSummaryId(businessId, month)
  const [business, summary, staleShards] = await Promise.all([
    transaction.loadBusiness(),
    transaction.load(monthSummaryCollection, summaryId),
    transaction.loadQuery(
      staleOrderTotalsQuery({ businessId, isSummaryStale: true, month: [month, month] }),
    ),
  ])
  const staleSources = [
    ...(summary?.staleSources ?? []),
    ...(summary?.run?.sources ?? []),
    ...(staleShards.length > 0 ? [orderCollection.name, cartCollection.name] : []),
  ]
  const sources = Object.keys(SCANNERS_BY_SOURCE).filter(
    (source) => summary?.timeZone !== business.timeZone || staleSources.includes(source),
  )
  const run = { id: randomUUID(), sources }
  transaction.upsert(monthSummaryCollection, summaryId, { staleSources: [], run })
  for (const { id } of staleShards) {
    const shard = firestore.collection(orderTotalsCollection.name).doc(id)
    // Without a precondition, so that concurrent increments cause no conflict.
    transaction.addWrite((writer) => writer.set(shard, { isSummaryStale: false }, { merge: true }))
  }
  return { ...run, business, startedAt: transaction.now }
}

export const summarizeMonthJob = defineJob({
  kind: 'summarizeMonth',
  payloadSchema: z.object({ month: z.string() }),
  isIdempotent: true,
  async run({ month }, { server: { firestore }, businessId }) {
    const run = await runTransaction(firestore, businessId, (transaction) =>
      startRun(transaction, month),
    )
    const contents: Record<string, string> = {}
    for (const [source, scanRecords] of Object.entries(SCANNERS_BY_SOURCE)) {
      if (!run.sources.includes(source)) continue
      const scan = new MonthScan(firestore, run.business, month)
      await scanRecords(scan)
      contents[source] = encodeContent(scan.getContent())
    }
    await runTransaction(firestore, businessId, async (transaction) => {
      const summaryId = getMonthSummaryId(businessId, month)
      const summary = await transaction.load(monthSummaryCollection, summaryId)
      if (summary?.run?.id !== run.id) return
      transaction.update(monthSummaryCollection, summaryId, {
        contents: { ...summary.contents, ...contents },
        timeZone: run.business.timeZone,
        summarizedAt: run.startedAt,
        queuedAt: null,
        run: null,
      })
    })
  },
})
