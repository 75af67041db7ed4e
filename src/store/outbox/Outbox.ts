import { createStore } from 'zustand/vanilla'
import type { Command } from '@domain/core/commands/command'
import { parseOrRefuse } from '@domain/core/refusal'
import type { UserStorage } from '../UserStorage'
import { createEntry, parseEntry, type OutboxEntry } from './outboxEntry'
import { selectUnblocked } from './selectUnblocked'

export type EnqueueOptions = Partial<Pick<OutboxEntry, 'draft' | 'uploads'>>

/** The persisted, ordered list of commands that the server has not acknowledged. */
export class Outbox {
  readonly state = createStore<{ entries: OutboxEntry[] }>(() => ({ entries: [] }))
  private readonly storage: UserStorage
  private readonly createId: () => string
  private lastSequence = 0

  constructor(storage: UserStorage, createId: () => string) {
    this.storage = storage
    this.createId = createId
  }

  async restore(): Promise<void> {
    const entries = [...(await this.storage.readAll('outbox'))]
      .map(([id, text]) => parseEntry(id, text))
      .sort((first, second) => first.sequence - second.sequence)
    this.lastSequence = entries.at(-1)?.sequence ?? 0
    this.state.setState({ entries })
  }

  listEntries(): OutboxEntry[] {
    return this.state.getState().entries
  }

  listUnblocked(): OutboxEntry[] {
    return selectUnblocked(this.listEntries(), this.storage.userId)
  }

  findEntry(id: string): OutboxEntry | undefined {
    return this.listEntries().find((entry) => entry.id === id)
  }

  /** Resolves once the command is in storage. If it rejects, the command has no effect. */
  async enqueue<Payload, Input>(
    businessId: string,
    command: Command<Payload, Input>,
    input: NoInfer<Input>,
    { draft = null, uploads = [] }: EnqueueOptions = {},
  ): Promise<void> {
    const entry = createEntry({
      id: this.createId(),
      sequence: ++this.lastSequence,
      businessId,
      type: command.type,
      payload: input,
      description: command.describe(parseOrRefuse(command.payloadSchema, input)),
      draft,
      uploads,
    })
    await this.storage.write('outbox', entry.id, JSON.stringify(entry))
    this.state.setState(({ entries }) => ({ entries: [...entries, entry] }))
  }

  /** Sends a failed entry again under its first id, so that it cannot take effect twice. */
  retry(id: string): void {
    if (this.findEntry(id)?.status !== 'failed') return
    this.update(id, { status: 'queued', queuedAt: Date.now(), failureCount: 0, errorMessage: null })
  }

  // If a write below fails, the stored entry is sent again after a restart, which is harmless: the
  // server answers a repeat with the first outcome.

  update(id: string, fields: Partial<OutboxEntry>): void {
    const current = this.findEntry(id)
    if (!current) return
    const updated = { ...current, ...fields }
    this.storage.write('outbox', id, JSON.stringify(updated)).catch(() => undefined)
    this.state.setState(({ entries }) => ({
      entries: entries.map((entry) => (entry === current ? updated : entry)),
    }))
  }

  remove(id: string): void {
    this.storage.remove('outbox', id).catch(() => undefined)
    this.state.setState(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }))
  }
}
