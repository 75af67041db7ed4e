import isEqual from 'fast-deep-equal'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { parseStoredJson, type UserStorage } from './UserStorage'

export const DRAFT_FORMAT_VERSION = 1

/** The form fields that the user has changed, as typed. They need not be valid. */
export const draftValuesSchema = z.record(z.string(), z.unknown())
export type DraftValues = z.infer<typeof draftValuesSchema>

const storedDraftSchema = z.object({
  formatVersion: z.literal(DRAFT_FORMAT_VERSION),
  values: draftValuesSchema,
  /** For a reply, the time of the thread's latest message that its author has seen. */
  seenAt: z.number().optional(),
})
type Draft = z.infer<typeof storedDraftSchema>

/** Unfinished forms, by business and draft key. */
export class DraftStore {
  readonly state = createStore<{ drafts: ReadonlyMap<string, Draft> }>(() => ({
    drafts: new Map(),
  }))
  private readonly storage: UserStorage

  constructor(storage: UserStorage) {
    this.storage = storage
  }

  async restore(): Promise<void> {
    const drafts = new Map<string, Draft>()
    for (const [storageKey, text] of await this.storage.readAll('drafts')) {
      const draft = parseStoredJson(storedDraftSchema, text)
      if (draft) drafts.set(storageKey, draft)
    }
    this.state.setState({ drafts })
  }

  find(scope: string, key: string): DraftValues | undefined {
    return this.state.getState().drafts.get(`${scope}/${key}`)?.values
  }

  findSeenAt(scope: string, key: string): number | undefined {
    return this.state.getState().drafts.get(`${scope}/${key}`)?.seenAt
  }

  /** Empty `values` remove the draft. A draft stays in memory even if storage rejects it. */
  async save(
    scope: string,
    key: string,
    values: DraftValues,
    seenAt = this.findSeenAt(scope, key),
  ): Promise<void> {
    const hasSameValues = isEqual(values, this.find(scope, key) ?? {})
    if (hasSameValues && seenAt === this.findSeenAt(scope, key)) return
    const storageKey = `${scope}/${key}`
    const drafts = new Map(this.state.getState().drafts)
    let write: Promise<void>
    if (Object.keys(values).length === 0) {
      drafts.delete(storageKey)
      write = this.storage.remove('drafts', storageKey)
    } else {
      const text = JSON.stringify({ formatVersion: DRAFT_FORMAT_VERSION, values, seenAt })
      // A copy, because forms mutate nested values in place.
      drafts.set(storageKey, storedDraftSchema.parse(JSON.parse(text)))
      write = this.storage.write('drafts', storageKey, text)
    }
    this.state.setState({ drafts })
    await write
  }
}
