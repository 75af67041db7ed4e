import { randomUUID } from 'node:crypto'
import { isQuotable } from '@domain/mail/quoting'
import { createMessagesQuery } from '@domain/mailThreads/messageQueries'
import {
  getMessageCollection,
  getMessageLink,
  getThreadLink,
  type ThreadMessage,
} from '@domain/mailThreads/threadMessage'
import { readPages } from '@functions/core/database/readRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import { queueJob } from '@functions/core/jobs/job'
import { deliverMessageJob } from './deliverMessageJob'
import { loadMessage } from './loadMessage'
import { createMessageId } from './mailDelivery'
import { getBackupMessageId, limitReferences, saveThreadKey } from './threadKeys'

const PARENT_PAGE_SIZE = 5
/** How many mails are searched for one that the reply's recipients know. */
const MAX_PARENT_CANDIDATE_COUNT = 20

/** Gives a new outbound message its headers and its quote, and sends it after the commit. */
export async function queueMessageDelivery(
  transaction: Transaction,
  message: ThreadMessage,
): Promise<void> {
  const internetMessageId = createMessageId(randomUUID(), message.from)
  const [parent] = await Promise.all([
    findParent(transaction, message),
    saveThreadKey(transaction, internetMessageId, message),
    saveThreadKey(transaction, getBackupMessageId(internetMessageId), message),
  ])
  const parentIds = parent?.internetMessageId ? [parent.internetMessageId] : []
  transaction.update(getMessageCollection(message), message.id, {
    internetMessageId,
    references: limitReferences([...(parent?.references ?? []), ...parentIds]),
    parentMessageId: parent?.id ?? null,
  })
  queueJob(transaction, deliverMessageJob, getMessageLink(message))
}

/** The mail that the author chose, else the newest that the recipients know, else the newest. */
async function findParent(
  transaction: Transaction,
  message: ThreadMessage,
): Promise<ThreadMessage | undefined> {
  const link = getThreadLink(message)
  const isCandidate = (other: ThreadMessage): boolean =>
    other.id !== message.id &&
    other.kind === 'normal' &&
    other.direction !== 'note' &&
    getThreadLink(other).id === link.id
  if (message.parentMessageId !== null) {
    const messageId = message.parentMessageId
    const chosen = await loadMessage(transaction, { threadKind: link.kind, messageId })
    if (chosen && isCandidate(chosen)) return chosen
  }

  const query = createMessagesQuery(message.businessId, link, { limit: PARENT_PAGE_SIZE })
  const candidates: ThreadMessage[] = []
  for await (const page of readPages(transaction.firestore, query)) {
    candidates.push(...page.filter(isCandidate))
    const known = candidates.find((candidate) => isQuotable(candidate, message))
    if (known) return known
    if (candidates.length >= MAX_PARENT_CANDIDATE_COUNT) break
  }
  return candidates[0]
}
