import type { CommandOutcome } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { calculateBackoff } from '@domain/core/values/backoff'
import { SECOND_MS } from '@domain/core/values/time'
import { UnreachableError } from '../Backend'
import type { Outbox } from './Outbox'
import type { OutboxEntry } from './outboxEntry'

const MAX_CONCURRENT_REQUESTS = 4
export const MAX_FAILURE_COUNT = 5
const BASE_BACKOFF_MS = 500
const MAX_BACKOFF_MS = 15 * SECOND_MS

export interface OutboxTransport {
  send(entry: OutboxEntry): Promise<CommandOutcome>
  /** Called before the entry is removed, so that screens never see the old value in between. */
  onAcknowledged(entry: OutboxEntry, outcome: CommandOutcome): void
  onRefused(entry: OutboxEntry, refusal: Refusal): void
}

/** Sends the outbox's entries in dependency order, with jittered backoff. */
export class OutboxSender {
  private readonly outbox: Outbox
  private readonly transport: OutboxTransport
  private readonly unsubscribe: () => void
  private readonly requestsById = new Map<string, Promise<CommandOutcome>>()
  private readonly backoffTimersById = new Map<string, ReturnType<typeof setTimeout>>()
  private readonly attemptCountsById = new Map<string, number>()
  private isPaused = true
  private isStopped = false

  /** The sender starts paused. */
  constructor(outbox: Outbox, transport: OutboxTransport) {
    this.outbox = outbox
    this.transport = transport
    this.unsubscribe = outbox.state.subscribe(() => this.sendUnblocked())
  }

  /** Requests in flight are forgotten, because on a lost connection they hang until they time out. */
  pause(): void {
    this.isPaused = true
    this.requestsById.clear()
    this.clearBackoff()
  }

  /** Sends at once, without waiting for any backoff. */
  resume(): void {
    this.isPaused = this.isStopped
    this.clearBackoff()
    this.sendUnblocked()
  }

  stop(): void {
    this.isStopped = true
    this.pause()
    this.unsubscribe()
  }

  private sendUnblocked(): void {
    if (this.isPaused) return
    for (const entry of this.outbox.listUnblocked()) {
      if (this.requestsById.size >= MAX_CONCURRENT_REQUESTS) return
      const isWaiting = this.requestsById.has(entry.id) || this.backoffTimersById.has(entry.id)
      // Uploads leave one slot free for other commands.
      const hasSlot =
        entry.uploads.length === 0 || this.requestsById.size < MAX_CONCURRENT_REQUESTS - 1
      if (!isWaiting && hasSlot) void this.sendEntry(entry)
    }
  }

  private async sendEntry(entry: OutboxEntry): Promise<void> {
    const request = this.transport.send(entry)
    this.requestsById.set(entry.id, request)
    const [result] = await Promise.allSettled([request])
    if (this.isStopped) return
    const isLatestRequest = this.requestsById.get(entry.id) === request
    const current = this.outbox.findEntry(entry.id)

    if (result.status === 'fulfilled') {
      if (current) this.transport.onAcknowledged(current, result.value)
      this.attemptCountsById.delete(entry.id)
      this.outbox.remove(entry.id)
    } else if (current && isLatestRequest) {
      this.handleError(current, result.reason)
    }
    if (isLatestRequest) this.requestsById.delete(entry.id)
    this.sendUnblocked()
  }

  private handleError(entry: OutboxEntry, error: unknown): void {
    if (error instanceof Refusal) {
      this.transport.onRefused(entry, error)
      this.outbox.update(entry.id, { status: 'refused', errorMessage: error.message })
    } else if (error instanceof UnreachableError) {
      this.startBackoff(entry.id)
    } else if (entry.failureCount + 1 < MAX_FAILURE_COUNT) {
      this.startBackoff(entry.id)
      this.outbox.update(entry.id, { failureCount: entry.failureCount + 1 })
    } else {
      const errorMessage = 'The server could not save this change.'
      this.outbox.update(entry.id, { status: 'failed', errorMessage })
    }
  }

  private startBackoff(id: string): void {
    const attemptCount = (this.attemptCountsById.get(id) ?? 0) + 1
    this.attemptCountsById.set(id, attemptCount)
    const endBackoff = (): void => {
      this.backoffTimersById.delete(id)
      this.sendUnblocked()
    }
    const delayMs = calculateBackoff(attemptCount, BASE_BACKOFF_MS, MAX_BACKOFF_MS)
    this.backoffTimersById.set(id, setTimeout(endBackoff, delayMs))
  }

  private clearBackoff(): void {
    for (const timer of this.backoffTimersById.values()) clearTimeout(timer)
    this.backoffTimersById.clear()
    this.attemptCountsById.clear()
  }
}
