import { z } from 'zod'
import { timestampSchema } from '../values/time'

export const storedRecordSchema = z.object({
  id: z.string(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
})
export const businessRecordSchema = storedRecordSchema.extend({ businessId: z.string() })

export type StoredRecord = z.infer<typeof storedRecordSchema>

/** A record without the fields that `ChangeSet` maintains. */
export type RecordFields<R> = Omit<R, keyof z.infer<typeof businessRecordSchema>>

interface CollectionDefinition<R extends StoredRecord, Input> {
  name: string
  /** What users call one record, for messages such as "This ticket no longer exists." */
  noun: string
  /** A field added after a release needs a default, so that stored documents still parse. */
  schema: z.ZodType<R, Input>
  /** A server-only collection. Its records are never returned to a client. */
  isPrivate?: boolean
  /** Mirrors `firestore.rules` for a record that only some of the business's staff may read. */
  isReadableBy?(record: R, reader: { userId: string; role: string }): boolean
  /** Its readers are those of a conversation, so only a command that writes a record returns it. */
  hasInheritedAccess?: boolean
  /** What reports use of a record. A change of it marks the months of `times` as stale. */
  getSummaryInput?(record: R): { times: (number | null)[]; values: unknown[] }
  /** Makes the collection searchable by these values. */
  getSearchFields?(record: R): (string | null)[]
  /** The values to which a search query must limit a field for `firestore.rules` to allow it. */
  searchScope?: Record<string, string[]>
  /** Text that a search matches in cached records, but that is not stored in `searchTerms`. */
  getPreview?(record: R): string
  /** Makes it a collection of threads. A thread has a message index while this returns true. */
  holdsMessages?(record: R): boolean
  /** Makes it a collection of messages, whose `text` enters the message index of their thread. */
  getIndexedMessage?(record: R): { threadCollection: Collection; threadId: string; text: string }
}

export interface Collection<
  R extends StoredRecord = StoredRecord,
  Input = unknown,
> extends CollectionDefinition<R, Input> {
  /** The top-level fields of `timestampSchema`: Timestamps in Firestore, milliseconds in records. */
  timestampFields: ReadonlySet<string>
}

export function defineCollection<R extends StoredRecord, Input>(
  definition: CollectionDefinition<R, Input> & { schema: { shape: z.core.$ZodShape } },
): Collection<R, Input> {
  const timestampFields = Object.entries(definition.schema.shape)
    .filter(([, fieldSchema]) => isTimestampSchema(fieldSchema))
    .map(([field]) => field)
  return { ...definition, timestampFields: new Set(timestampFields) }
}

function isTimestampSchema(schema: z.core.$ZodType): boolean {
  const isWrapper =
    schema instanceof z.ZodDefault ||
    schema instanceof z.ZodNullable ||
    schema instanceof z.ZodOptional
  return isWrapper ? isTimestampSchema(schema.unwrap()) : schema === timestampSchema
}

export type RecordOf<C extends Collection> = z.output<C['schema']>

/** A collection and a record id. An absent id stands for an unset optional reference. */
export type RecordReference = readonly [Collection, string | null | undefined]

export function getRecordPath(collection: Collection, id: string): string {
  return `${collection.name}/${id}`
}
