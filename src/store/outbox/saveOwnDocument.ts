import { z } from 'zod'
import { defineCommand } from '@domain/core/commands/command'
import { getCollection } from '@domain/registry/collections'

/**
 * Sets fields of a document that the user owns. It queues in the outbox like any command, but the
 * phone writes it to Firestore itself, under the security rules. `runCommand` does not accept it.
 */
export const saveOwnDocument = defineCommand({
  type: 'saveOwnDocument',
  permission: null,
  payloadSchema: z.object({
    collection: z.string(),
    id: z.string(),
    fields: z.record(z.string(), z.unknown()),
  }),
  describe: ({ collection }) => ({ title: `Save ${getCollection(collection).noun}` }),
  listTargets: ({ collection, id }) => [[getCollection(collection), id]],
  apply({ collection, id, fields }, { records }) {
    records.upsert(getCollection(collection), id, fields)
  },
})
