import type { Command } from '@domain/core/commands/command'
import { MAX_THREADS_PER_COMMAND } from '@domain/mail/threadProgress'
import type { MailThread } from '@domain/mailThreads/threadMessage'
import { showError } from '@/services/notices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import { queueCommands, type QueueOptions } from '@/store/session/queueCommand'
import { getSeenCount } from './seenCounts'

/** What a thread's own screen adds to an action. */
export interface ThreadScreenOptions {
  seenCount?: number
  onUndone?: () => void
}

interface Batch<T> {
  threads: T[]
  ids: string[]
  lastSeenMessageCounts: Record<string, number>
}

/** Resolves with whether the commands were queued. */
type QueueBulkCommand<T> = <Payload, Input>(
  command: Command<Payload, Input>,
  createPayload: (batch: Batch<T>) => NoInfer<Input>,
  undo?: QueueOptions['undo'],
) => Promise<boolean>

/** Queues a command for any number of `threads`, in batches. */
export function useBulkCommand<T extends MailThread>(
  threads: T[],
  seenCount?: number,
): QueueBulkCommand<T> {
  const session = useSession()
  const businessId = useBusiness().id

  function createBatch(batchIndex: number): Batch<T> {
    const offset = batchIndex * MAX_THREADS_PER_COMMAND
    const batch = threads.slice(offset, offset + MAX_THREADS_PER_COMMAND)
    return {
      threads: batch,
      ids: batch.map(({ id }) => id),
      lastSeenMessageCounts: Object.fromEntries(
        batch.map((thread) => [thread.id, seenCount ?? getSeenCount(thread, session.userId)]),
      ),
    }
  }

  return async (command, createPayload, undo) => {
    const length = Math.ceil(threads.length / MAX_THREADS_PER_COMMAND)
    const payloads = Array.from({ length }, (_, index) => createPayload(createBatch(index)))
    try {
      await queueCommands(session, businessId, command, payloads, { undo })
      return true
    } catch (error) {
      showError(error)
      return false
    }
  }
}
