import type { Request, Response } from 'express'
import { z } from 'zod'

const listSchema = z.string().transform((text) => text.split(','))
const idsSchema = listSchema.transform((ids) => ids.map(Number)).optional()

const querySchema = z.object({
  page: z.coerce.number().int().min(1).default(1),
  per_page: z.coerce.number().int().min(1).max(100).default(10),
  orderby: z.enum(['id', 'date', 'modified']).default('date'),
  order: z.enum(['asc', 'desc']).default('desc'),
  include: idsSchema,
  exclude: idsSchema,
  parent: idsSchema,
  parent_exclude: idsSchema,
  after: z.string().optional(),
  before: z.string().optional(),
  modified_after: z.string().optional(),
  _fields: listSchema.optional(),
})
type ListQuery = z.infer<typeof querySchema>

interface Row {
  id: number
  parent_id?: number
  date_created_gmt?: string
  date_modified_gmt?: string
}

/** Responds with one page of `rows`, filtered and sorted as WordPress does. */
export function sendList<Resource extends Row>(
  request: Request,
  response: Response,
  rows: Resource[],
  formatRow: (row: Resource) => object = (row) => row,
): void {
  const query = querySchema.parse(request.query)
  const { page, per_page, _fields } = query
  const matches = rows
    .filter((row) => isMatch(row, query))
    .sort((first, second) => compareRows(first, second, query))
  const bodies = matches
    .slice((page - 1) * per_page, page * per_page)
    .map((row) =>
      Object.entries(formatRow(row)).filter(([field]) => _fields?.includes(field) ?? true),
    )
  response.set('X-WP-Total', String(matches.length)).json(bodies.map(Object.fromEntries))
}

function isMatch(row: Row, query: ListQuery): boolean {
  const { id, parent_id = 0, date_created_gmt = '', date_modified_gmt = '' } = row
  return [
    query.include?.includes(id) ?? true,
    !query.exclude?.includes(id),
    query.parent?.includes(parent_id) ?? true,
    !query.parent_exclude?.includes(parent_id),
    !query.after || date_created_gmt > query.after,
    !query.before || date_created_gmt < query.before,
    !query.modified_after || date_modified_gmt > query.modified_after,
  ].every(Boolean)
}

function compareRows(first: Row, second: Row, { orderby, order }: ListQuery): number {
  const field = orderby === 'modified' ? 'date_modified_gmt' : 'date_created_gmt'
  const [firstTime = '', secondTime = ''] = orderby === 'id' ? [] : [first[field], second[field]]
  const difference =
    Number(firstTime > secondTime) - Number(firstTime < secondTime) || first.id - second.id
  return order === 'asc' ? difference : -difference
}
