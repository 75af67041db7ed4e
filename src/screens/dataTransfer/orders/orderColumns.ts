import { Refusal } from '@domain/core/refusal'
import { listHeaderCandidates, type HeaderCandidate } from '@domain/dataTransfer/parseCsv'
import {
  ITEM_HEADINGS,
  itemCellsSchema,
  ORDER_HEADINGS,
  orderCellsSchema,
  type ItemField,
  type OrderField,
} from '@domain/orderImport/orderRows'

const { id, name, createdAt, financialStatus, currency, total } = ORDER_HEADINGS
const REQUIRED_HEADINGS = [
  ...[name, id, createdAt, financialStatus, currency, total],
  ...[ITEM_HEADINGS.quantity, ITEM_HEADINGS.name, ITEM_HEADINGS.price],
]

type Columns<Field> = [field: Field, index: number][]

export interface OrderColumns {
  order: Columns<OrderField>
  item: Columns<ItemField>
  columnCount: number
}

function normalizeHeading(heading: string): string {
  return heading.toLowerCase().replace(/[^a-z\d]/g, '')
}

function listMissingHeadings(cells: string[]): string[] {
  const headings = cells.map(normalizeHeading)
  return REQUIRED_HEADINGS.filter((heading) => !headings.includes(normalizeHeading(heading)))
}

export function isOrderHeader(cells: string[]): boolean {
  return cells.filter((cell) => /^\s*line\W?item/i.test(cell)).length > 1
}

export function findOrderHeader(text: string): HeaderCandidate {
  for (const candidate of listHeaderCandidates(text)) {
    if (isOrderHeader(candidate.headings)) return candidate
  }
  throw new Refusal(
    'invalid-argument',
    'This is not Shopify’s orders file. In Shopify, open Orders, choose Export and then “Export orders”.',
  )
}

export function recognizeOrderColumns(cells: string[]): OrderColumns {
  const missingHeadings = listMissingHeadings(cells)
  if (missingHeadings.length > 0) {
    throw new Refusal(
      'invalid-argument',
      `This file has no column named ${missingHeadings.map((heading) => `“${heading}”`).join(' or ')}. Export the orders from Shopify again, and keep every column.`,
    )
  }
  const headings = cells.map(normalizeHeading)
  function findColumns<Field extends string>(
    fields: Field[],
    headingsByField: Record<Field, string>,
  ): Columns<Field> {
    return fields.map((field) => [
      field,
      headings.indexOf(normalizeHeading(headingsByField[field])),
    ])
  }
  return {
    order: findColumns(orderCellsSchema.keyof().options, ORDER_HEADINGS),
    item: findColumns(itemCellsSchema.keyof().options, ITEM_HEADINGS),
    columnCount: cells.length,
  }
}

/** The cells that are not empty. Shopify puts an apostrophe before a postal code or a phone number. */
export function readCells<Field extends string>(
  columns: Columns<Field>,
  cells: string[],
): Partial<Record<Field, string>> {
  const values: Partial<Record<Field, string>> = {}
  for (const [field, index] of columns) {
    const value = cells[index]?.trim().replace(/^'(?=[\d+=@-])/, '')
    if (value) values[field] = value
  }
  return values
}
