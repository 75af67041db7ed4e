import { Semaphore } from 'async-mutex'
import type { FetchMessageObject } from 'imapflow'
import type { ServerAdapters } from '@functions/core/server'
import { ingestMail, MAX_MAIL_BYTES } from '@functions/inboundMail/ingestMail'
import { getOriginMarker } from '@functions/mail/ownHeaders'
import type { FolderReader } from './FolderReader'
import { getInternalTime, isOldMessage } from './mailAge'
import type { AccountCursor } from './records'

const LARGE_MAIL_BYTES = 1024 * 1024
/** Mailboxes are polled side by side. This many bytes of large mails, parsed, fit in 1 GiB. */
const largeMailBytes = new Semaphore(6 * MAX_MAIL_BYTES)

export interface ImportContext {
  server: ServerAdapters
  businessId: string
  cursor: AccountCursor
  /** The sender addresses and the mailbox's username, in lower case. */
  ownAddresses: string[]
}

/** Whether the message is neither history, a draft, nor a copy of outgoing mail. */
export function shouldImportMessage(
  { businessId, cursor, ownAddresses }: ImportContext,
  { role, cursor: { initialUidNext } }: FolderReader,
  message: FetchMessageObject,
): boolean {
  const { uid, flags, labels, headers, envelope: { from = [], to = [], cc = [] } = {} } = message
  const internalTime = getInternalTime(message)
  if (flags?.has('\\Draft') || labels?.has('\\Draft')) return false
  if (role === 'inbox') return uid >= initialUidNext || internalTime >= cursor.startedAt
  if (internalTime < cursor.foldersStartedAt || isOldMessage(message, cursor)) return false
  if (role === 'sent') return !headers?.includes(getOriginMarker(businessId))

  // A template or a scheduled reply is from the business. A contact form's mail is also to it.
  const isOwn = ({ address = '' }): boolean => ownAddresses.includes(address.toLowerCase())
  return !from.some(isOwn) || [...to, ...cc].some(isOwn)
}

/** Stores one message. If it is too large, or `isNoticeOnly`, its headers get a notice as body. */
export async function importMessage(
  { server, businessId, cursor }: ImportContext,
  reader: FolderReader,
  message: FetchMessageObject,
  { isNoticeOnly = false } = {},
): Promise<void> {
  const { uid, size = 0 } = message
  const isTruncated = isNoticeOnly || size > MAX_MAIL_BYTES

  async function ingestMessage(): Promise<void> {
    const parts = await reader.fetchMessage(uid, isTruncated ? { headers: true } : { source: true })
    const source = isTruncated ? parts?.headers : parts?.source
    // It has been moved since it was listed, and is found again in its new folder.
    if (!source) return
    await ingestMail(server, businessId, source, {
      folder: reader.role === 'sent' ? 'sent' : 'inbox',
      receivedAt: getInternalTime(message),
      isOld: isOldMessage(message, cursor),
      isTruncated,
    })
  }

  if (isTruncated || size < LARGE_MAIL_BYTES) return ingestMessage()
  return largeMailBytes.runExclusive(ingestMessage, size)
}
