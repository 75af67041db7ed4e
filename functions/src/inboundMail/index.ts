import type { ServerArea } from '@functions/core/area'
import { emailSource } from './emailSource'
import { mailReceiptCollection } from './ingestMail'

export const inboundMailArea: ServerArea = {
  collections: [mailReceiptCollection],
  webhookSources: [emailSource],
}
