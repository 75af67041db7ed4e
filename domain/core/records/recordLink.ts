import { z } from 'zod'
import { idSchema } from '../values/ids'

/** Points to a record that has a screen of its own. */
export const recordLinkSchema = z.object({
  kind: z.enum([
    'member',
    'ticket',
    'email',
    'chat',
    'order',
    'cart',
    'invoice',
    'deal',
    'task',
    'event',
  ]),
  id: idSchema,
})
export type RecordLink = z.infer<typeof recordLinkSchema>
export type RecordKind = RecordLink['kind']

/** Points to a record, or to a setting: an invite by its id, or a connection by its kind. */
export const itemLinkSchema = recordLinkSchema.extend({
  kind: z.enum([...recordLinkSchema.shape.kind.options, 'invite', 'connection']),
})
export type ItemLink = z.infer<typeof itemLinkSchema>
