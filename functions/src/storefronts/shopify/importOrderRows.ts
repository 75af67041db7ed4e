import { Refusal } from '@domain/core/refusal'
import { formatMoney } from '@domain/core/values/money'
import { createSkippedResult, type RowResult } from '@domain/dataTransfer/importRows'
import type { ParsedOrderRow } from '@domain/orderImport/orderRows'
import type { Transaction } from '@functions/core/database/Transaction'
import { importFileOrder, planFileOrder, type FileOrder } from '@functions/orders/importFileOrder'
import { preloadOrders } from '@functions/orders/ingestOrder'
import { loadOrders } from '@functions/orders/loadOrders'
import { getOrderId } from '@functions/orders/orderEvent'
import { convertCsvOrder } from './csvOrder'

type Plan = ReturnType<typeof planFileOrder>

const RESULTS_BY_PLAN: Record<Plan, Pick<RowResult, 'outcome' | 'reason'>> = {
  add: { outcome: 'added', reason: '' },
  replace: { outcome: 'updated', reason: 'Changed since the last import' },
  advance: { outcome: 'updated', reason: 'Has a newer payment, refund or fulfilment' },
  none: { outcome: 'unchanged', reason: '' },
  deleted: { outcome: 'skipped', reason: 'Deleted in Shopify' },
}

export async function importOrderRows(
  transaction: Transaction,
  rows: ParsedOrderRow[],
  isPreview: boolean,
): Promise<RowResult[]> {
  const entries = rows.map((row) => ({ row, order: convertRow(row) }))
  const orders = entries.flatMap(({ order }) => (order instanceof Refusal ? [] : order))
  if (isPreview) {
    const ids = orders.map(({ sourceId }) =>
      getOrderId(transaction.businessId, 'shopify', sourceId),
    )
    await loadOrders(transaction, ids)
  } else {
    await preloadOrders(transaction, orders, { mode: 'history' })
  }

  const results: RowResult[] = []
  for (const { row, order } of entries) {
    const { name, email } = row.cells
    const label = { lineNumber: row.lineNumber, name, email }
    if (order instanceof Refusal) {
      results.push(createSkippedResult(label, order.message))
      continue
    }
    results.push({
      ...label,
      ...RESULTS_BY_PLAN[planFileOrder(transaction, order)],
      name: `${name} · ${formatMoney(order.details.total, order.details.currency)}`,
      warnings: listWarnings(row, order, transaction.getBusiness().currency),
    })
    if (!isPreview) await importFileOrder(transaction, order)
  }
  return results
}

function convertRow(row: ParsedOrderRow): FileOrder | Refusal {
  try {
    return convertCsvOrder(row)
  } catch (error) {
    if (error instanceof Refusal) return error
    throw error
  }
}

function listWarnings(
  { cells }: ParsedOrderRow,
  { customer, details, payment }: FileOrder,
  businessCurrency: string,
): string[] {
  const isPartPaymentUnknown = details.paymentStatus === 'unpaid' && payment?.amount === 0
  return [
    details.isTest === true && 'A test order, which counts nowhere',
    details.currency !== businessCurrency &&
      `In ${details.currency}, so it adds nothing to revenue`,
    cells.email !== '' && !customer && 'Not a valid email address, so the order has no member',
    isPartPaymentUnknown && 'Partly paid, but the file does not say how much',
  ].filter((warning) => warning !== false)
}
