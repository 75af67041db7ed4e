import type { ConnectionSettings } from '@domain/connections/settings'
import type { ConnectionKind } from '@domain/core/tenancy/connectionKind'
import { runTransaction } from '@functions/core/database/runTransaction'
import type { Transaction } from '@functions/core/database/Transaction'
import type { ServerAdapters } from '@functions/core/server'

export const MAX_JSON_WEBHOOK_BYTES = 1024 * 1024

export type WebhookKind = Extract<ConnectionSettings<ConnectionKind>, { secret: string }>['kind']

export interface WebhookRequest {
  body: Buffer
  getHeader(name: string): string | undefined
}

/** The record that holds the event, or a note that Tilldesk has no use for it. */
export type WebhookResult = { collection: string; id: string } | { ignored: true }

/** `senderError` is a fault that the sender reports: it gets 200, and becomes the connection's error. */
export type IngestionResult = WebhookResult & { senderError?: string }

type WebhookUpdate = (transaction: Transaction) => Promise<IngestionResult> | IngestionResult

/** One format that `POST /webhooks/<businessId>/<kind>` accepts. */
export interface WebhookSource {
  kind: WebhookKind
  maxBodyBytes: number
  /** Whether this is an unsigned reachability check, which gets 200 and has no effect. */
  isPing?(request: WebhookRequest): boolean
  verify(request: WebhookRequest, secret: string): boolean
  /** Resolves after the write. An `invalid-argument` refusal becomes a 400. */
  ingest(
    request: WebhookRequest,
    server: ServerAdapters,
    businessId: string,
  ): Promise<IngestionResult>
  /** Present if `ingest` has no effect outside one transaction. Returns that transaction's update. */
  parse?(request: WebhookRequest): WebhookUpdate
}

export function defineTransactionalSource(
  source: Omit<WebhookSource, 'ingest'> & Required<Pick<WebhookSource, 'parse'>>,
): WebhookSource {
  return {
    ...source,
    ingest: async (request, { firestore }, businessId) =>
      runTransaction(firestore, businessId, source.parse(request)),
  }
}

declare module '@functions/core/area' {
  interface ServerArea {
    webhookSources?: WebhookSource[]
  }
}
