import isEqual from 'fast-deep-equal'
import { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { parseStoredJson, type UserStorage } from './UserStorage'

export const DRAFT_FORMAT_VERSION = 2

/** A form's fields as typed. They need not be valid. */
const draftValuesSchema = z.record(z.string(), z.unknown())

export const draftSchema = z.object({
  /** The whole form. Without `initialValues`, as in version 1, only the changed fields. */
  values: draftValuesSchema,
  /** The form as its author first saw it. */
  initialValues: draftValuesSchema.optional(),
  /** The outbox entry that the draft came back from, and that it replaces when it is submitted. */
  entryId: z.string().optional(),
  /** For a reply, the time of the thread's latest message that its author has seen. */
  seenAt: z.number().optional(),
})
export type Draft = z.infer<typeof draftSchema>

const storedDraftSchema = draftSchema.extend({
  formatVersion: z.literal([1, DRAFT_FORMAT_VERSION]),
})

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

  find(scope: string, key: string): Draft | undefined {
    return this.state.getState().drafts.get(`${scope}/${key}`)
  }

  /** A draft stays in memory even if storage rejects it. */
  async save(scope: string, key: string, draft: Draft): Promise<void> {
    const text = JSON.stringify({ ...draft, formatVersion: DRAFT_FORMAT_VERSION })
    // A copy, because forms mutate nested values in place.
    const copy = storedDraftSchema.parse(JSON.parse(text))
    if (isEqual(copy, this.find(scope, key))) return
    const write = this.storage.write('drafts', `${scope}/${key}`, text)
    this.state.setState(({ drafts }) => ({ drafts: new Map(drafts).set(`${scope}/${key}`, copy) }))
    await write
  }

  /** Removes the drafts of every scope that is not in `scopes`. */
  async retainScopes(scopes: string[]): Promise<void> {
    for (const storageKey of this.state.getState().drafts.keys()) {
      const [scope = '', ...keyParts] = storageKey.split('/')
      if (!scopes.includes(scope)) await this.remove(scope, keyParts.join('/'))
    }
  }

  async remove(scope: string, key: string): Promise<void> {
    const drafts = new Map(this.state.getState().drafts)
    if (!drafts.delete(`${scope}/${key}`)) return
    const write = this.storage.remove('drafts', `${scope}/${key}`)
    this.state.setState({ drafts })
    await write
  }
}
