import type { Command } from '@domain/core/commands/command'
import { ACTION_NOTICE_MS, showSuccess, showWarning } from '@/services/notices'
import type { EnqueueOptions } from '../outbox/Outbox'
import { undoEntry } from './repairEntry'
import type { Session } from './Session'

export interface QueueOptions extends Omit<EnqueueOptions, 'holdMs'> {
  /** Shows `message` with Undo, and keeps the command on the phone for as long as it shows. */
  undo?: { message: string; onUndone?: () => void }
}

/** Resolves once the command is in storage. If it rejects, the command has no effect. */
export function queueCommand<Payload, Input>(
  session: Session,
  scope: string,
  command: Command<Payload, Input>,
  payload: NoInfer<Input>,
  options?: QueueOptions,
): Promise<void> {
  return queueCommands(session, scope, command, [payload], options)
}

/** Queues `command` for each of `payloads`, with one Undo for all. */
export async function queueCommands<Payload, Input>(
  session: Session,
  scope: string,
  command: Command<Payload, Input>,
  payloads: NoInfer<Input>[],
  { undo, ...options }: QueueOptions = {},
): Promise<void> {
  const holdMs = undo ? ACTION_NOTICE_MS : 0
  const entryIds: string[] = []
  for (const payload of payloads) {
    entryIds.push(await session.outbox.enqueue(scope, command, payload, { ...options, holdMs }))
  }
  if (!undo) return
  showSuccess(undo.message, {
    label: 'Undo',
    onPress() {
      const sentIds = entryIds.filter((entryId) => !undoEntry(session, entryId))
      if (sentIds.length === 0) undo.onUndone?.()
      else showWarning('This has already left your phone, so it cannot be undone.')
    },
  })
}
