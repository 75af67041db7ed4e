import { Refusal } from '@domain/core/refusal'
import { decodeCsvChunks, isBlankRow, parseCsvRows } from '@domain/dataTransfer/parseCsv'
import { MAX_ORDER_FILE_ROW_COUNT, type OrderRow } from '@domain/orderImport/orderRows'
import { requireRowCount, type ImportFile } from '../importPlan'
import { OrderCollector } from './OrderCollector'
import { findOrderHeader, isOrderHeader, readCells, recognizeOrderColumns } from './orderColumns'

export interface OrderFile extends ImportFile<OrderRow> {
  rowCount: number
}

/** Reads Shopify's orders CSV, or rejects with a `Refusal` that says how to correct the file. */
export async function readOrderFile(bytes: Uint8Array): Promise<OrderFile> {
  if (String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04') {
    throw new Refusal(
      'invalid-argument',
      'This is a ZIP archive or a workbook. Unpack Shopify’s download and choose the CSV file in it.',
    )
  }
  const [firstChunk = ''] = decodeCsvChunks(bytes)
  const header = findOrderHeader(firstChunk)
  const collector = new OrderCollector()
  let columns = recognizeOrderColumns(header.headings)
  let rowCount = 0

  await parseCsvRows(decodeCsvChunks(bytes), header, ({ lineNumber, cells }) => {
    if (isBlankRow(cells)) return
    const orderCells = readCells(columns.order, cells)
    // Exports that were joined into one file each have a header, which has no digit in a date column.
    if (!/\d{4}/.test(orderCells.createdAt ?? '') && isOrderHeader(cells)) {
      columns = recognizeOrderColumns(cells)
      return
    }
    requireRowCount(++rowCount, MAX_ORDER_FILE_ROW_COUNT)
    if (!isBlankRow(cells.slice(columns.columnCount))) {
      throw new Refusal(
        'invalid-argument',
        `Line ${lineNumber} has more cells than there are column names. Correct it and choose the file again.`,
      )
    }
    collector.addRow(lineNumber, orderCells, readCells(columns.item, cells))
  })

  requireRowCount(rowCount, MAX_ORDER_FILE_ROW_COUNT)
  return { ...collector.listOrders(), rowCount }
}
