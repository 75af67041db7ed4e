import isEqual from 'fast-deep-equal'
import { InternalError } from '@domain/core/errors/InternalError'
import { pickChanges } from '@domain/core/records/pickChanges'
import type { Conflict } from '@domain/core/refusal'
import type { Draft } from '../DraftStore'
import {
  isOutcomeUnknown,
  isPending,
  resolveCommand,
  type OutboxEntry,
} from '../outbox/outboxEntry'
import type { Session } from './Session'

type Stores = Pick<Session, 'drafts' | 'outbox'>

/** Puts the entry's form back into the drafts, in place of any draft of that form. */
export function returnDraft({ drafts }: Stores, entry: OutboxEntry): void {
  if (!entry.draft) return
  const { key, values, initialValues, seenAt } = entry.draft
  const draft = acceptConflict({ values, initialValues, seenAt }, entry.conflict)
  // If storage is full, the draft is still in memory.
  drafts.save(entry.businessId, key, { ...draft, entryId: entry.id }).catch(() => undefined)
}

/** Moves the draft on to the state that its author saw in the conflict. */
function acceptConflict(draft: Draft, conflict: Conflict | null): Draft {
  const { previous, ...seenValues } = conflict?.override ?? {}
  // An edit opens on the current record, with only the author's own changes on top.
  if (previous) return { values: pickChanges(draft.initialValues ?? {}, draft.values) }
  const formFields = Object.entries(seenValues).filter(([field]) => field in draft.values)
  return { ...draft, values: { ...draft.values, ...Object.fromEntries(formFields) } }
}

/** Keeps the entry from being sent and returns its draft. False if it may have been sent. */
export function withdrawForEditing(stores: Stores, entryId: string): boolean {
  const entry = stores.outbox.findEntry(entryId)
  if (!entry || isOutcomeUnknown(entry)) return false
  if (isPending(entry)) stores.outbox.update(entryId, { status: 'editing', errorMessage: null })
  const isReturned = findReturnedDraft(stores, entry) !== undefined
  if (!isReturned) returnDraft(stores, entry)
  return true
}

/** Removes the entry and returns its draft. False if it may have been sent. */
export function undoEntry(stores: Stores, entryId: string): boolean {
  const isWithdrawn = withdrawForEditing(stores, entryId)
  if (isWithdrawn) stores.outbox.remove(entryId)
  return isWithdrawn
}

/** Queues a refused or withdrawn entry under a new command id, accepting what its conflict showed. */
export async function resendEntry(stores: Stores, entry: OutboxEntry): Promise<void> {
  const { id, businessId, draft, uploads, conflict } = entry
  const command = resolveCommand(entry)?.command
  if (!command) throw new InternalError(`Unknown command type: ${entry.type}`)
  const payload = Object.assign({}, entry.payload, conflict?.override)
  await stores.outbox.enqueue(businessId, command, payload, { draft, uploads, replacedId: id })
  removeReturnedDraft(stores, entry)
}

export function discardEntry(stores: Stores, entry: OutboxEntry): void {
  stores.outbox.remove(entry.id)
  removeReturnedDraft(stores, entry)
}

function findReturnedDraft({ drafts }: Stores, entry: OutboxEntry): Draft | undefined {
  const draft = entry.draft ? drafts.find(entry.businessId, entry.draft.key) : undefined
  return draft?.entryId === entry.id ? draft : undefined
}

/** A draft that the user has changed since it was returned stays. */
function removeReturnedDraft(stores: Stores, entry: OutboxEntry): void {
  if (!entry.draft || !isEqual(findReturnedDraft(stores, entry)?.values, entry.draft.values)) return
  stores.drafts.remove(entry.businessId, entry.draft.key).catch(() => undefined)
}
