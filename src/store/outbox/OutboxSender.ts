import type { CommandOutcome } from '@domain/core/commands/command'
import { Refusal } from '@domain/core/refusal'
import { calculateBackoff } from '@domain/core/values/backoff'
import { SECOND_MS } from '@domain/core/values/time'
import { UnreachableError } from '../Backend'
import type { Outbox } from './Outbox'
import { getQueuedDurationMs, type OutboxEntry } from './outboxEntry'

const MAX_CONCURRENT_REQUESTS = 4
export const MAX_FAILURE_COUNT = 5
const BASE_BACKOFF_MS = 500
const MAX_BACKOFF_MS = 15 * SECOND_MS

export interface OutboxTransport {
  send(entry: OutboxEntry): Promise<CommandOutcome>
  /**
   * Called before the entry is removed, so that screens never see the old value in between. Resolves
   * once the outcome is in storage, so that a restart shows either the entry or its outcome.
   */
  onAcknowledged(entry: OutboxEntry, outcome: CommandOutcome): Promise<void>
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
  private holdTimer: ReturnType<typeof setTimeout> | undefined
  private isPaused = true
  private isStopped = false

  /** The sender starts paused. */
  constructor(outbox: Outbox, transport: OutboxTransport) {
    this.outbox = outbox
    this.transport = transport
    // Deferred, so that nothing is sent in the middle of a change to several entries.
    this.unsubscribe = outbox.state.subscribe(() =>
      Promise.resolve().then(() => this.sendUnblocked()),
    )
  }

  /** Requests in flight are abandoned, because on a lost connection they hang until they time out. */
  pause(): void {
    this.isPaused = true
    this.requestsById.clear()
    this.clearHoldTimer()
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
    this.clearHoldTimer()
    if (this.isPaused) return
    for (const entry of this.outbox.listUnblocked()) {
      if (this.requestsById.size >= MAX_CONCURRENT_REQUESTS) return
      const isWaiting = this.requestsById.has(entry.id) || this.backoffTimersById.has(entry.id)
      // Uploads leave one slot free for other commands.
      const hasSlot =
        entry.uploads.length === 0 || this.requestsById.size < MAX_CONCURRENT_REQUESTS - 1
      if (isWaiting || !hasSlot) continue
      const remainingHoldMs = entry.holdMs - getQueuedDurationMs(entry)
      if (remainingHoldMs <= 0) void this.sendEntry(entry)
      else this.holdTimer ??= setTimeout(() => this.sendUnblocked(), remainingHoldMs)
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
      this.attemptCountsById.delete(entry.id)
      if (current)
        this.outbox.remove(entry.id, this.transport.onAcknowledged(current, result.value))
    } else if (current && isLatestRequest) {
      this.handleError(current, result.reason)
    }
    if (isLatestRequest) this.requestsById.delete(entry.id)
    this.sendUnblocked()
  }

  private handleError(entry: OutboxEntry, error: unknown): void {
    if (error instanceof Refusal) {
      this.transport.onRefused(entry, error)
      const { conflict = null, duplicate } = error.repair
      this.outbox.update(entry.id, {
        status: 'refused',
        isInFlight: false,
        errorMessage: error.message,
        conflict,
        duplicate,
      })
      if (duplicate) this.outbox.redirectDependents(entry, duplicate.newId, duplicate.existingId)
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

  private clearHoldTimer(): void {
    clearTimeout(this.holdTimer)
    this.holdTimer = undefined
  }

  private clearBackoff(): void {
    for (const timer of this.backoffTimersById.values()) clearTimeout(timer)
    this.backoffTimersById.clear()
    this.attemptCountsById.clear()
  }
}
