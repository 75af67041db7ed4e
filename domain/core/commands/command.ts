import { z } from 'zod'
import type { RecordReference } from '../records/collection'
import type { Permission } from '../tenancy/permissions'
import { newIdSchema } from '../values/ids'
import type { ChangeSet, RecordReader } from './ChangeSet'

export interface CommandContext {
  /** Holds the caller's membership and the command's targets and reads. Any other access throws. */
  records: ChangeSet
  userId: string
}

export interface CommandDescription {
  title: string
  /** What the user typed. It stays readable and copyable if the command is refused. */
  text?: string
}

/** A named change to a business's records. */
export interface Command<Payload = unknown, Input = unknown> {
  type: string
  /** Null if the caller needs no membership. */
  permission: Permission | null
  payloadSchema: z.ZodType<Payload, Input>
  /** How the screen of unsent changes lists the command. */
  describe(payload: Payload): CommandDescription
  /** The records that `apply` creates, updates or deletes. */
  listTargets(payload: Payload, businessId: string, userId: string): RecordReference[]
  /** The records that `apply` only reads. */
  listReads?(payload: Payload, businessId: string, userId: string): RecordReference[]
  /** The paths of records that only the server's queries read. The outbox orders them as reads. */
  listAwaitedPaths?(payload: Payload): string[]
  /**
   * Computes the change, or throws a `Refusal`. It must be deterministic: the phone runs it for the
   * optimistic view, possibly over records that already include it, and the server for the write.
   */
  apply?(payload: Payload, context: CommandContext): void
  /** Marks the command as failed when it is not acknowledged in time, even while offline. */
  deadline?: {
    timeoutMs: number
    /** Whether the server's records show that the command did arrive. */
    isApplied(payload: Payload, findRecord: RecordReader): boolean
  }
}

export function defineCommand<Payload, Input>(
  command: Command<Payload, Input>,
): Command<Payload, Input> {
  return command
}

export const commandRequestSchema = z.object({
  id: z.guid(),
  businessId: newIdSchema,
  type: z.string().max(100),
  payload: z.unknown(),
})
export type CommandRequest = z.infer<typeof commandRequestSchema>

export const commandOutcomeSchema = z.object({
  records: z.array(z.object({ collection: z.string(), record: z.unknown() })),
  deleted: z.array(z.object({ collection: z.string(), id: z.string() })),
})
export type CommandOutcome = z.infer<typeof commandOutcomeSchema>
