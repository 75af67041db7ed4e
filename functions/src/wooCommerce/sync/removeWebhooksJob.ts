import { z } from 'zod'
import { getWebhookAddress } from '@domain/connections/webhookAddress'
import { readConnectionSettings } from '@functions/connections/connectionSettings'
import type { Transaction } from '@functions/core/database/Transaction'
import { defineJob, jobCollection, queueJob } from '@functions/core/jobs/job'
import { decryptJson, encryptJson } from '@functions/core/security/encryption'
import type { ServerAdapters } from '@functions/core/server'
import { ShopClient, type ShopCredentials } from '../api/ShopClient'
import { unregisterWebhooks } from '../api/shopWebhooks'

const ENCRYPTION_PURPOSE = 'disconnected shop'

const credentialsSchema = z.object({
  baseUrl: z.string(),
  consumerKey: z.string(),
  consumerSecret: z.string(),
})

/** Does nothing if the business is connected to that shop again. */
export async function removeUnusedWebhooks(
  server: ServerAdapters,
  businessId: string,
  credentials: ShopCredentials,
): Promise<void> {
  const settings = await readConnectionSettings(server, businessId, 'woocommerce')
  if (settings?.baseUrl === credentials.baseUrl) return
  const deliveryUrl = getWebhookAddress(server.getFunctionsOrigin(), businessId, 'woocommerce')
  await unregisterWebhooks(new ShopClient(server.hostPolicy, credentials), deliveryUrl)
}

/** It deletes its own record, which holds the last copy of the keys. */
export const removeWebhooksJob = defineJob({
  kind: 'removeShopWebhooks',
  payloadSchema: z.object({ ciphertext: z.string() }),
  isIdempotent: true,
  async run({ ciphertext }, { server, businessId, jobId }) {
    const masterKey = server.getMasterKey()
    const credentials = decryptJson(masterKey, ENCRYPTION_PURPOSE, ciphertext, credentialsSchema)
    if (credentials) await removeUnusedWebhooks(server, businessId, credentials)
    await server.firestore.collection(jobCollection.name).doc(jobId).delete()
  },
})

export function queueWebhookRemoval(
  transaction: Transaction,
  server: ServerAdapters,
  credentials: ShopCredentials,
): void {
  const keys = credentialsSchema.parse(credentials)
  const ciphertext = encryptJson(server.getMasterKey(), ENCRYPTION_PURPOSE, keys)
  queueJob(transaction, removeWebhooksJob, { ciphertext })
}
