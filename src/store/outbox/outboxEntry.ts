import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import type { CommandCall } from '@domain/core/commands/applyCommand'
import type { Command } from '@domain/core/commands/command'
import { findCommand } from '@domain/registry/commands'
import { draftValuesSchema } from '../DraftStore'
import { parseStoredJson } from '../UserStorage'
import { saveOwnDocument } from './saveOwnDocument'

export const OUTBOX_FORMAT_VERSION = 1

const outboxEntrySchema = z.object({
  formatVersion: z.literal(OUTBOX_FORMAT_VERSION),
  /** The command id, which the server uses to recognise a repeat. */
  id: z.string(),
  /** Orders entries without relying on the phone's clock. */
  sequence: z.number(),
  /** A business id, or `ACCOUNT_SCOPE`. */
  businessId: z.string(),
  type: z.string(),
  payload: z.unknown(),
  description: z.object({ title: z.string(), text: z.string().optional() }),
  uploads: z.array(localAttachmentSchema),
  /** The form values that become a draft again if the command is refused. */
  draft: z.object({ key: z.string(), values: draftValuesSchema }).nullable(),
  createdAt: z.number(),
  /** When the entry was created or last retried by the user. A deadline counts from here. */
  queuedAt: z.number(),
  /** A refused entry has no effect any more. It stays until the user has dismissed it. */
  status: z.enum(['queued', 'failed', 'refused']),
  failureCount: z.number(),
  errorMessage: z.string().nullable(),
})
export type OutboxEntry = z.infer<typeof outboxEntrySchema>

type NewEntry = Pick<OutboxEntry, 'id' | 'sequence' | 'businessId' | 'type' | 'description'>

export function createEntry(fields: NewEntry & Partial<OutboxEntry>): OutboxEntry {
  const now = Date.now()
  return {
    formatVersion: OUTBOX_FORMAT_VERSION,
    payload: null,
    uploads: [],
    draft: null,
    createdAt: now,
    queuedAt: now,
    status: 'queued',
    failureCount: 0,
    errorMessage: null,
    ...fields,
  }
}

/** A corrupt entry becomes a refused one, so that the user can still copy text out of it. */
export function parseEntry(id: string, text: string): OutboxEntry {
  return (
    parseStoredJson(outboxEntrySchema, text) ??
    createEntry({
      id,
      sequence: 0,
      businessId: '',
      type: '',
      description: { title: 'Unreadable change', text },
      status: 'refused',
      errorMessage: 'This change was damaged on this phone and could not be sent.',
    })
  )
}

export interface ResolvedCommand {
  command: Command
  payload: unknown
}

const resolvedCommands = new WeakMap<OutboxEntry, ResolvedCommand | undefined>()

/** The entry's command and parsed payload. Undefined if this release does not know them. */
export function resolveCommand(entry: OutboxEntry): ResolvedCommand | undefined {
  if (!resolvedCommands.has(entry)) {
    const command = entry.type === saveOwnDocument.type ? saveOwnDocument : findCommand(entry.type)
    const result = command?.payloadSchema.safeParse(entry.payload)
    const isValid = command !== undefined && result?.success === true
    resolvedCommands.set(entry, isValid ? { command, payload: result.data } : undefined)
  }
  return resolvedCommands.get(entry)
}

/** The entry's command as `userId` issued it. Undefined if this release does not know it. */
export function resolveCall(entry: OutboxEntry, userId: string): CommandCall | undefined {
  const resolved = resolveCommand(entry)
  return resolved && { ...resolved, businessId: entry.businessId, userId }
}

export function isPending(entry: OutboxEntry): boolean {
  return entry.status !== 'refused'
}
