import isEqual from 'fast-deep-equal'
import { createStore } from 'zustand/vanilla'
import type { Command } from '@domain/core/commands/command'
import type { RecordReference } from '@domain/core/records/collection'
import { parseOrRefuse } from '@domain/core/refusal'
import type { UserStorage } from '../UserStorage'
import { DependencyGraph } from './DependencyGraph'
import {
  createEntry,
  isPending,
  OUTBOX_FORMAT_VERSION,
  parseEntry,
  replaceRecordId,
  resolveCommand,
  type OutboxEntry,
} from './outboxEntry'

export interface EnqueueOptions extends Partial<Pick<OutboxEntry, 'draft' | 'uploads' | 'holdMs'>> {
  /** A refused or withdrawn entry whose position and dependents the new one takes over. */
  replacedId?: string
}

/** The persisted, ordered list of commands that the server has not acknowledged. */
export class Outbox {
  readonly state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }))
  private readonly storage: UserStorage
  private readonly createId: () => string
  private readonly entriesById = new Map<string, OutboxEntry>()
  /** The existing record for each id whose creation was refused as a duplicate. */
  private readonly existingIdsByNewId = new Map<string, string>()
  /** Undefined after a change that reorders entries, until it is needed again. */
  private graph: DependencyGraph | undefined
  private lastSequence = 0

  constructor(storage: UserStorage, createId: () => string) {
    this.storage = storage
    this.createId = createId
  }

  async restore(): Promise<void> {
    const entries = [...(await this.storage.readAll('outbox'))]
      .map(([storageKey, text]) => parseEntry(storageKey, text))
      .sort((first, second) => first.sequence - second.sequence)
    this.lastSequence = entries.at(-1)?.sequence ?? 0
    for (const entry of entries) this.indexEntry(entry)
    this.graph = undefined
    this.state.setState({ entries })
  }

  listEntries(): OutboxEntry[] {
    return this.state.getState().entries
  }

  /** The queued entries that wait for no other. */
  *listUnblocked(): Generator<OutboxEntry> {
    for (const id of this.getGraph().listUnblockedIds()) {
      const entry = this.findEntry(id)
      if (entry?.status === 'queued') yield entry
    }
  }

  listTargets(entry: OutboxEntry): RecordReference[] {
    const { command, payload } = resolveCommand(entry) ?? {}
    return command?.listTargets(payload, entry.businessId, this.storage.userId) ?? []
  }

  findEntry(id: string | undefined): OutboxEntry | undefined {
    return id === undefined ? undefined : this.entriesById.get(id)
  }

  /** `id`, or the id of the existing record if the creation of `id` was refused as a duplicate. */
  resolveRecordId(id: string): string {
    return this.existingIdsByNewId.get(id) ?? id
  }

  /** An earlier entry for which the entry `id` waits. */
  findBlocker(id: string): OutboxEntry | undefined {
    return this.findEntry(this.getGraph().findBlockerId(id))
  }

  /** Resolves with the entry's id once it is in storage. If it rejects, the command has no effect. */
  async enqueue<Payload, Input>(
    businessId: string,
    command: Command<Payload, Input>,
    input: NoInfer<Input>,
    { replacedId, ...options }: EnqueueOptions = {},
  ): Promise<string> {
    const candidate = this.findEntry(replacedId)
    const replaced = candidate && !isPending(candidate) ? candidate : undefined
    const id = this.createId()
    // One write stores the new entry and removes the replaced one, so a crash cannot leave both.
    const storageKey = replaced ? getStorageKey(replaced) : id
    const newEntry = createEntry({
      id,
      storageKey,
      sequence: replaced?.sequence ?? ++this.lastSequence,
      businessId,
      type: command.type,
      payload: input,
      description: command.describe(parseOrRefuse(command.payloadSchema, input)),
      draft: options.draft ?? null,
      uploads: options.uploads ?? [],
      holdMs: options.holdMs ?? 0,
    })
    // A repair of the duplicate itself keeps its own id.
    const text = JSON.stringify(replaced?.duplicate ? newEntry : this.resolveRecordIds(newEntry))
    await this.storage.write('outbox', storageKey, text)
    const entry = parseEntry(id, text)
    if (replaced) this.replace(replaced, entry)
    else this.append(entry)
    return id
  }

  /** Sends a failed entry again under its first id, so that it cannot take effect twice. */
  retry(id: string): void {
    if (this.findEntry(id)?.status !== 'failed') return
    this.update(id, {
      status: 'queued',
      queuedAt: Date.now(),
      holdMs: 0,
      failureCount: 0,
      errorMessage: null,
    })
  }

  /** Queues an entry that was withdrawn for editing again, unchanged. */
  resume(id: string): void {
    if (this.findEntry(id)?.status !== 'editing') return
    this.update(id, { status: 'queued', queuedAt: Date.now(), holdMs: 0 })
  }

  /** Ends every chance to undo. Timers stop in the background, where a held reply would not leave. */
  releaseHolds(): void {
    for (const { id, holdMs } of this.listEntries()) if (holdMs > 0) this.update(id, { holdMs: 0 })
  }

  /** Makes the entries after `entry` name the record `newId` instead of `oldId`. */
  redirectDependents(entry: OutboxEntry, oldId: string, newId: string): void {
    for (const later of this.listEntries().filter(({ sequence }) => sequence > entry.sequence)) {
      const redirected = replaceRecordId(later, oldId, newId)
      if (!isEqual(redirected.payload, later.payload)) this.update(later.id, redirected)
    }
  }

  /** Resolves once it is stored that a request may leave, so that this survives a restart. */
  async markInFlight(id: string): Promise<void> {
    if (this.findEntry(id)?.isInFlight === false) await this.saveFields(id, { isInFlight: true })
  }

  // If a write below fails, the stored entry is sent again after a restart, which is harmless: the
  // server responds to a repeat with the first outcome.

  update(id: string, fields: Partial<OutboxEntry>): void {
    this.saveFields(id, fields).catch(() => undefined)
  }

  /** The entry stays in storage until `resultSaved` resolves. */
  remove(id: string, resultSaved?: Promise<void>): void {
    const entry = this.findEntry(id)
    if (!entry) return
    const removeStored = (): Promise<void> => this.storage.remove('outbox', getStorageKey(entry))
    const removal = resultSaved ? resultSaved.then(removeStored) : removeStored()
    removal.catch(() => undefined)
    this.entriesById.delete(id)
    if (this.graph?.isUnblocked(id)) this.graph.removeUnblocked(id)
    else this.graph = undefined
    this.spliceEntries(entry, [])
  }

  private getGraph(): DependencyGraph {
    return (this.graph ??= new DependencyGraph(this.listEntries(), this.storage.userId))
  }

  private indexEntry(entry: OutboxEntry): void {
    const { id, duplicate } = entry
    this.entriesById.set(id, entry)
    if (duplicate) this.existingIdsByNewId.set(duplicate.newId, duplicate.existingId)
  }

  /** A form that was open during the refusal of a duplicate still names the refused id. */
  private resolveRecordIds(entry: OutboxEntry): OutboxEntry {
    let resolved = entry
    for (const [newId, existingId] of this.existingIdsByNewId) {
      resolved = replaceRecordId(resolved, newId, existingId)
    }
    return resolved
  }

  private append(entry: OutboxEntry): void {
    this.indexEntry(entry)
    this.graph?.append(entry)
    this.state.setState(({ entries }) => ({ entries: entries.concat(entry) }))
  }

  private replace({ id: replacedId }: OutboxEntry, entry: OutboxEntry): void {
    const replaced = this.findEntry(replacedId)
    if (!replaced) return this.append(entry)
    // A form gives the record that it creates a new id each time it is submitted.
    const targets = this.listTargets(entry)
    this.listTargets(replaced).forEach(([oldCollection, oldId], index) => {
      const [collection, newId] = targets[index] ?? []
      const isRenamed = collection === oldCollection && oldId && newId && oldId !== newId
      if (isRenamed) this.redirectDependents(replaced, oldId, newId)
    })
    this.entriesById.delete(replaced.id)
    this.indexEntry(entry)
    this.graph = undefined
    this.spliceEntries(replaced, [entry])
  }

  private async saveFields(id: string, fields: Partial<OutboxEntry>): Promise<void> {
    const current = this.findEntry(id)
    if (!current) return
    const updated: OutboxEntry = { ...current, ...fields, formatVersion: OUTBOX_FORMAT_VERSION }
    const write = this.storage.write('outbox', getStorageKey(updated), JSON.stringify(updated))
    this.indexEntry(updated)
    const isReordered =
      isPending(updated) !== isPending(current) || updated.payload !== current.payload
    if (isReordered) this.graph = undefined
    this.spliceEntries(current, [updated])
    await write
  }

  private spliceEntries(removed: OutboxEntry, inserted: OutboxEntry[]): void {
    const entries = this.listEntries().slice()
    entries.splice(entries.indexOf(removed), 1, ...inserted)
    this.state.setState({ entries })
  }
}

function getStorageKey({ storageKey, id }: OutboxEntry): string {
  return storageKey ?? id
}
