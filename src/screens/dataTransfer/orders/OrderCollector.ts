import isEqual from 'fast-deep-equal'
import { Refusal } from '@domain/core/refusal'
import { createSkippedResult, type RowResult } from '@domain/dataTransfer/importRows'
import {
  MAX_BATCH_LENGTH,
  MAX_ORDER_ITEM_COUNT,
  type OrderRow,
} from '@domain/orderImport/orderRows'

type Cells = OrderRow['cells']
type Item = OrderRow['items'][number]

const ROUNDED_ID = /^\d([.,]\d+)?e\+?\d+$/i
const EXPORT_AGAIN =
  'Export the orders from Shopify again, and choose that file without opening it in a spreadsheet.'

/** Groups a file's rows into orders. Each row is an item, and only an order's first has its `Id`. */
export class OrderCollector {
  private readonly ordersById = new Map<string, OrderRow>()
  /** The order to which a further item of that name belongs. */
  private readonly ordersByName = new Map<string, OrderRow>()
  private readonly skippedResults: RowResult[] = []
  private previousOrder: OrderRow | undefined

  addRow(lineNumber: number, cells: Cells, item: Item): void {
    const order = cells.id
      ? this.openOrder(cells.id, { lineNumber, cells, items: [] }, item)
      : this.findItemOrder({ lineNumber, cells, items: [] })
    if (item.name || item.quantity) order.items.push(item)
    this.previousOrder = order
  }

  listOrders(): { rows: OrderRow[]; skippedResults: RowResult[] } {
    for (const order of this.ordersByName.values()) {
      if (!order.cells.id) this.skipOrder(order, 'No row of this order has an Id')
    }
    const rows = [...this.ordersById.values()].filter((order) => {
      const isTooLarge =
        order.items.length > MAX_ORDER_ITEM_COUNT || JSON.stringify(order).length > MAX_BATCH_LENGTH
      if (isTooLarge) this.skipOrder(order, 'Too many items or too much text')
      return !isTooLarge
    })
    return { rows, skippedResults: this.skippedResults }
  }

  private openOrder(id: string, order: OrderRow, item: Item): OrderRow {
    const { lineNumber, cells } = order
    if (ROUNDED_ID.test(id)) {
      throw new Refusal(
        'invalid-argument',
        `A spreadsheet has shortened the Id on line ${lineNumber} to ${id}. ${EXPORT_AGAIN}`,
      )
    }
    const earlier = this.ordersById.get(id)
    if (earlier && earlier.cells.name !== cells.name) {
      throw new Refusal(
        'invalid-argument',
        `The orders on lines ${earlier.lineNumber} and ${lineNumber} have the same Id. ${EXPORT_AGAIN}`,
      )
    }
    // Some tools repeat the order's columns beside each item.
    if (earlier && earlier === this.previousOrder && !isEqual(earlier.items[0], item))
      return earlier

    if (earlier) this.skipOrder(order, `Same order as line ${earlier.lineNumber}`)
    else this.ordersById.set(id, order)
    // Sorting can put an order's other items above its first row.
    const precedingItems = this.ordersByName.get(cells.name ?? '')
    if (precedingItems && !precedingItems.cells.id) order.items = precedingItems.items
    this.ordersByName.set(cells.name ?? '', order)
    return order
  }

  private findItemOrder(row: OrderRow): OrderRow {
    const { name } = row.cells
    if (!name) {
      this.skipOrder(row, 'No order name')
      return row
    }
    const order = this.ordersByName.get(name) ?? row
    this.ordersByName.set(name, order)
    return order
  }

  private skipOrder({ lineNumber, cells }: OrderRow, reason: string): void {
    const { name = '', email = '' } = cells
    this.skippedResults.push(createSkippedResult({ lineNumber, name, email }, reason))
  }
}
