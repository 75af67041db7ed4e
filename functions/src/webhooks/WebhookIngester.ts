import { getConnectionId, type Connection } from '@domain/connections/records'
import { Refusal } from '@domain/core/refusal'
import {
  listSettingsReferences,
  loadSettingsWithStatus,
  type SettingsVersion,
} from '@functions/connections/connectionSettings'
import {
  hasRecentSuccess,
  recordConnectionStatus,
  recordWrongSignature,
} from '@functions/connections/recordConnectionStatus'
import { runTransaction } from '@functions/core/database/runTransaction'
import { Transaction } from '@functions/core/database/Transaction'
import { HttpError } from '@functions/core/http/httpHandler'
import type { ServerAdapters } from '@functions/core/server'
import { isTestRequest } from './testRequest'
import type { IngestionResult, WebhookRequest, WebhookResult, WebhookSource } from './webhookSource'

interface Delivery {
  businessId: string
  source: WebhookSource
  request: WebhookRequest
}

interface Ingestion {
  result: IngestionResult
  settings: SettingsVersion
  connection?: Connection
}

/** Verifies each delivery against the stored secret, ingests it and updates the connection's status. */
export class WebhookIngester {
  private readonly server: ServerAdapters
  /** The last secret read of each connection. It may be stale, so it authorizes no write. */
  private readonly secretsByConnectionId = new Map<string, string>()

  constructor(server: ServerAdapters) {
    this.server = server
  }

  async ingest(delivery: Delivery): Promise<WebhookResult> {
    if (isTestRequest(delivery.request)) {
      await this.verifyDelivery(delivery)
      return { ignored: true }
    }
    const { result, settings, connection } =
      (await this.tryIngestThenVerify(delivery)) ?? (await this.verifyThenIngest(delivery))
    const { senderError, ...response } = result
    if (senderError || !connection || !hasRecentSuccess(connection, Date.now())) {
      const error = senderError ? { message: senderError } : null
      await recordConnectionStatus(this.server, settings, error)
    }
    return response
  }

  private async verifyDelivery({
    businessId,
    source,
    request,
  }: Delivery): Promise<Omit<Ingestion, 'result'>> {
    const records = new Transaction(this.server.firestore, businessId)
    const { settings, connection } = await loadSettingsWithStatus(this.server, records, source.kind)
    const connectionId = getConnectionId(businessId, source.kind)
    if (settings) this.secretsByConnectionId.set(connectionId, settings.secret)
    else this.secretsByConnectionId.delete(connectionId)

    if (settings && source.verify(request, settings.secret)) return { settings, connection }
    if (settings) await recordWrongSignature(this.server, settings)
    throw new HttpError(401, 'Unauthorized')
  }

  private async verifyThenIngest(delivery: Delivery): Promise<Ingestion> {
    const { businessId, source, request } = delivery
    const { settings, connection } = await this.verifyDelivery(delivery)
    try {
      return { result: await source.ingest(request, this.server, businessId), settings, connection }
    } catch (error) {
      if (error instanceof Refusal) await recordConnectionStatus(this.server, settings, error)
      throw error
    }
  }

  /**
   * Saves a round trip: it reads the stored secret with the event's own records, and compares it
   * before the commit. After any refusal it returns undefined, and has written nothing.
   */
  private async tryIngestThenVerify({
    businessId,
    source,
    request,
  }: Delivery): Promise<Ingestion | undefined> {
    const { server } = this
    const secret = this.secretsByConnectionId.get(getConnectionId(businessId, source.kind))
    if (!source.parse || !secret || !source.verify(request, secret)) return undefined
    try {
      const update = source.parse(request)
      return await runTransaction(server.firestore, businessId, async (transaction) => {
        transaction.deferLoad(listSettingsReferences(businessId, source.kind))
        const result = await update(transaction)
        const { settings, connection } = await loadSettingsWithStatus(
          server,
          transaction,
          source.kind,
        )
        if (settings?.secret !== secret)
          throw new Refusal('permission-denied', 'The secret has changed')
        return { result, settings, connection }
      })
    } catch (error) {
      if (error instanceof Refusal) return undefined
      throw error
    }
  }
}
