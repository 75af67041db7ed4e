import type { z } from 'zod'
import { recordLinkSchema } from '@domain/core/records/recordLink'
import { newIdSchema } from '@domain/core/values/ids'

/** In Expo Go, the path follows `exp://<host>/--/`. */
const RECORD_PATH = /\/businesses\/([^/]+)\/([^/]+)\/([^/]+)\/?$/

const recordUrlSchema = recordLinkSchema.extend({ businessId: newIdSchema })
export type RecordUrl = z.infer<typeof recordUrlSchema>

/** Parses `tilldesk://businesses/<businessId>/<kind>/<id>`. Any other URL gives undefined. */
export function parseRecordUrl(url: string): RecordUrl | undefined {
  const [, businessId, kind, id] = RECORD_PATH.exec(url.replace(/[?#].*/, '')) ?? []
  return recordUrlSchema.safeParse({ businessId, kind, id }).data
}
