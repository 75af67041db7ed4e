import type { Adapter, AdapterPayload } from 'oidc-provider'
import { SECOND_MS } from '@domain/core/values/time'

/** Keeps one kind of oidc-provider's records in memory. */
export function createIssuerStore(): Adapter {
  const records = new Map<string, AdapterPayload>()
  return {
    upsert: async (id, record) => void records.set(id, record),
    find: async (id) => records.get(id),
    findByUid: async (uid) => [...records.values()].find((record) => record.uid === uid),
    findByUserCode: async () => undefined,
    destroy: async (id) => void records.delete(id),
    async consume(id) {
      const record = records.get(id)
      if (record) record.consumed = Math.floor(Date.now() / SECOND_MS)
    },
    async revokeByGrantId(grantId) {
      for (const [id, record] of records) if (record.grantId === grantId) records.delete(id)
    },
  }
}
