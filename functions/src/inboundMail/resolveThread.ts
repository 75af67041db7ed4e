import type { ThreadLink } from '@domain/mailThreads/threadMessage'
import type { Transaction } from '@functions/core/database/Transaction'
import { loadCurrentThread } from '@functions/mail/loadCurrentThread'
import { getThreadKeyId, threadKeyCollection } from '@functions/mail/threadKeys'
import type { InboundMail } from './parsing/parseMail'

/*
 * Each Message-ID has two keys. The shared key lets anyone, such as a person on Cc, reply to a
 * stored message. The sender's key comes first, and also covers ids that no stored message has: two
 * customers who reply to the same newsletter, or reuse one Message-ID, stay in separate threads.
 */

function getSenderKeyId(transaction: Transaction, mail: InboundMail, id: string): string {
  return getThreadKeyId(transaction.businessId, id, (mail.replyTo ?? mail.from).address)
}

/** The ids that `mail` refers to, nearest ancestor first. */
function listAncestorIds(mail: InboundMail): string[] {
  return [...(mail.bounce?.messageIds ?? []), ...[...mail.references].reverse()]
}

/** The existing ticket or inbox thread that `mail` joins by its headers. */
export async function resolveThread(
  transaction: Transaction,
  mail: InboundMail,
): Promise<ThreadLink | undefined> {
  const listKeyIds = (id: string): string[] => [
    getSenderKeyId(transaction, mail, id),
    getThreadKeyId(transaction.businessId, id),
  ]
  const keyIds = listAncestorIds(mail).flatMap(listKeyIds)
  const ownKeyIds = mail.internetMessageId === null ? [] : listKeyIds(mail.internetMessageId)
  await transaction.loadAll([...keyIds, ...ownKeyIds].map((id) => [threadKeyCollection, id]))

  // A key without a message means that a reply to `mail` was received before it.
  const awaitedKeyIds = ownKeyIds.filter(
    (id) => transaction.find(threadKeyCollection, id)?.messageId === null,
  )
  for (const keyId of [...keyIds, ...awaitedKeyIds]) {
    const thread = await findKeyedThread(transaction, keyId)
    if (thread) return thread
  }
  return undefined
}

/** Points the keys of `mail` at `thread`, except those that lead to another existing thread. */
export async function claimThreadKeys(
  transaction: Transaction,
  mail: InboundMail,
  thread: ThreadLink,
  messageId: string,
): Promise<void> {
  async function claimKey(keyId: string, keyedMessageId: string | null): Promise<void> {
    if (await findKeyedThread(transaction, keyId)) return
    transaction.upsert(threadKeyCollection, keyId, { thread, messageId: keyedMessageId })
  }

  // The sender's later, real reply must not follow an automatic one into the inbox.
  const ancestorIds = mail.kind === 'normal' ? listAncestorIds(mail) : []
  for (const id of ancestorIds) {
    const sharedKeyId = getThreadKeyId(transaction.businessId, id)
    const isKnown = transaction.find(threadKeyCollection, sharedKeyId) !== undefined
    await claimKey(isKnown ? sharedKeyId : getSenderKeyId(transaction, mail, id), null)
  }
  if (mail.internetMessageId === null) return
  await claimKey(getThreadKeyId(transaction.businessId, mail.internetMessageId), messageId)
  const senderKeyId = getSenderKeyId(transaction, mail, mail.internetMessageId)
  transaction.upsert(threadKeyCollection, senderKeyId, { thread, messageId })
}

/** Follows conversions and merges. Undefined if the key is unset or its thread was deleted. */
async function findKeyedThread(
  transaction: Transaction,
  keyId: string,
): Promise<ThreadLink | undefined> {
  const thread = transaction.find(threadKeyCollection, keyId)?.thread
  return thread && (await loadCurrentThread(transaction, thread))?.link
}
