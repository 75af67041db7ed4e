import type { Action } from '@domain/core/commands/action'
import type { ChangeSet } from '@domain/core/commands/ChangeSet'
import type { Command } from '@domain/core/commands/command'
import type { Transaction } from '../database/Transaction'
import type { ServerAdapters } from '../server'

export interface Caller {
  userId: string
  email: string
  isEmailVerified: boolean
  /** When the user last entered their password. */
  authenticatedAt: number
}

export interface CommandHandlerContext {
  /** Already holds the changes of the command's `apply`. */
  transaction: Transaction
  /** The command's targets as they were before `apply`. */
  previous: Pick<ChangeSet, 'find' | 'get'>
  caller: Caller
  server: ServerAdapters
}

/** The part of a command that only the server can do, such as numbering or queueing a job. */
export interface CommandHandler<Payload = unknown> {
  command: Command<Payload>
  handle(payload: Payload, context: CommandHandlerContext): Promise<void> | void
}

export function handleCommand<Payload>(
  command: Command<Payload>,
  handle: CommandHandler<Payload>['handle'],
): CommandHandler<Payload> {
  return { command, handle }
}

export interface ActionHandlerContext {
  /** The business in which the caller has the action's permission. Empty if that is null. */
  businessId: string
  caller: Caller
  server: ServerAdapters
}

export interface ActionHandler<Payload = unknown, Result = unknown> {
  action: Action<Payload, unknown, Result>
  handle(payload: Payload, context: ActionHandlerContext): Promise<Result>
}

export function handleAction<Payload, Result>(
  action: Action<Payload, unknown, Result>,
  handle: ActionHandler<Payload, NoInfer<Result>>['handle'],
): ActionHandler<Payload, Result> {
  return { action, handle }
}
