import { aiRunCollection } from '@domain/ai/records'
import { cartCollection } from '@domain/carts/records'
import { conversationCollection } from '@domain/chat/records'
import { listDeclaredRecords } from '@domain/core/commands/applyCommand'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { Refusal } from '@domain/core/refusal'
import { emailThreadCollection } from '@domain/inbox/records'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'
import type { Backend, Unsubscribe } from '../Backend'
import { resolveCall, type OutboxEntry } from '../outbox/outboxEntry'
import type { Session } from './Session'

/** The forms that start from a customer's details. Their draft keys are `<form>/<record id>`. */
const COLLECTIONS_BY_FORM: Record<string, Collection> = {
  aiRun: aiRunCollection,
  cartRecovery: cartCollection,
  chat: conversationCollection,
  emailReply: emailThreadCollection,
  invoice: invoiceCollection,
  member: memberCollection,
  orderAddress: orderCollection,
  ticket: ticketCollection,
}

/** Removes the drafts of deleted and anonymous records, unless an unsent change names the record. */
export async function removeOrphanedDrafts(
  { backend, drafts, outbox }: Session,
  businessId: string,
): Promise<void> {
  for (const storageKey of drafts.state.getState().drafts.keys()) {
    const [scope, ...keyParts] = storageKey.split('/')
    const [form = '', id = 'new'] = keyParts
    const collection = COLLECTIONS_BY_FORM[form]
    if (scope !== businessId || !collection || id === 'new') continue
    if (outbox.listEntries().some((entry) => isTarget(entry, id))) continue
    const record = await fetchRecord(backend, collection, id)
    if (!record || Reflect.get(record, 'isAnonymous'))
      await drafts.remove(scope, keyParts.join('/'))
  }
}

function isTarget(entry: OutboxEntry, id: string): boolean {
  const call = resolveCall(entry, '')
  return (
    call !== undefined && listDeclaredRecords(call).targets.some(([, targetId]) => targetId === id)
  )
}

function fetchRecord(
  backend: Backend,
  collection: Collection,
  id: string,
): Promise<StoredRecord | undefined> {
  let unsubscribe: Unsubscribe | undefined
  return new Promise<StoredRecord | undefined>((resolve, reject) => {
    // A refusal means that the user has left that team chat.
    const error = (cause: unknown): void =>
      cause instanceof Refusal ? resolve(undefined) : reject(cause)
    unsubscribe = backend.watchRecord(collection, id, { next: resolve, error })
  }).finally(() => unsubscribe?.())
}
