import { z } from 'zod'
import { localAttachmentSchema } from '@domain/attachments/records'
import type { CommandCall } from '@domain/core/commands/applyCommand'
import type { Command } from '@domain/core/commands/command'
import { conflictSchema, refusalSchema } from '@domain/core/refusal'
import { findCommand } from '@domain/registry/commands'
import { draftSchema } from '../DraftStore'
import { parseStoredJson } from '../UserStorage'
import { saveOwnDocument } from './saveOwnDocument'

export const OUTBOX_FORMAT_VERSION = 2

const routeSchema = z.object({ name: z.string(), params: z.custom<object>().optional() })
export type ScreenRoute = z.infer<typeof routeSchema>

const outboxEntrySchema = z.object({
  formatVersion: z.literal([1, OUTBOX_FORMAT_VERSION]),
  /** The command id, which the server uses to recognise a repeat. */
  id: z.string(),
  /** The entry's key in storage, if that is not `id`. */
  storageKey: z.string().optional(),
  /** Orders entries without relying on the phone's clock. */
  sequence: z.number(),
  /** A business id, or `ACCOUNT_SCOPE`. */
  businessId: z.string(),
  type: z.string(),
  payload: z.unknown(),
  description: z.object({ title: z.string(), text: z.string().optional() }),
  uploads: z.array(localAttachmentSchema),
  /** The form that issued the command, and the screen that shows it. */
  draft: draftSchema.extend({ key: z.string(), route: routeSchema.optional() }).nullable(),
  createdAt: z.number(),
  /** When the entry was created or last retried by the user. A deadline counts from here. */
  queuedAt: z.number(),
  /** How long after `queuedAt` the command stays on the phone, so that it can be undone. */
  holdMs: z.number().default(0),
  /** A refused entry, or one whose form is open again, has no effect until the user repairs it. */
  status: z.enum(['queued', 'failed', 'refused', 'editing']),
  /** Whether a request may have left whose outcome is unknown. Version 1 did not record it. */
  isInFlight: z.boolean().default(true),
  conflict: conflictSchema.nullable().default(null),
  duplicate: refusalSchema.shape.duplicate,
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
    holdMs: 0,
    status: 'queued',
    isInFlight: false,
    conflict: null,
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
  return entry.status === 'queued' || entry.status === 'failed'
}

/** Whether the server may have applied the entry, so that it cannot be edited or taken back. */
export function isOutcomeUnknown(entry: OutboxEntry): boolean {
  return entry.isInFlight && isPending(entry)
}

/** The absolute value keeps a clock that was set back from postponing a hold or a deadline. */
export function getQueuedDurationMs(entry: OutboxEntry): number {
  return Math.abs(Date.now() - entry.queuedAt)
}

/** The entry with `newId` wherever its payload or its form names the record `oldId`. */
export function replaceRecordId(entry: OutboxEntry, oldId: string, newId: string): OutboxEntry {
  const replaceId = (value: unknown): unknown => (value === oldId ? newId : value)
  const draft = entry.draft && {
    ...entry.draft,
    key: entry.draft.key.split('/').map(replaceId).join('/'),
  }
  return parseEntry(
    entry.id,
    JSON.stringify({ ...entry, draft }, (_, value) => replaceId(value)),
  )
}
