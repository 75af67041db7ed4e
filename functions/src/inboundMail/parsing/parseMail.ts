import { replaceLoneSurrogates } from '@domain/core/values/loneSurrogates'
import { collapseWhitespace, MAX_SUBJECT_LENGTH, truncateText } from '@domain/core/values/text'
import type { MailMessage } from '@domain/mail/records'
import { isValidAddress } from '@domain/mail/replyAddresses'
import { ORIGIN_HEADER } from '@functions/mail/ownHeaders'
import { limitReferences } from '@functions/mail/threadKeys'
import { classifyMail, type MailClassification } from './classifyMail'
import {
  getHeader,
  listAddresses,
  listHeaderMailboxes,
  listMailboxes,
  listMessageIds,
  type Mailbox,
} from './headers'
import type { MailContent } from './mailContent'
import { parseBounce, type Bounce } from './parseBounce'
import { readMime } from './readMime'

export const IDENTIFYING_HEADERS = ['from', 'to', 'subject', 'date', 'message-id']
const DELIVERY_HEADERS = [
  ...['Delivered-To', 'X-Delivered-To', 'X-Original-To', 'Envelope-To', 'X-Envelope-To'],
  ...['X-Forwarded-To', 'Resent-To'],
]

/** What a mail says about itself. Nothing in it depends on the business that received it. */
export interface InboundMail
  extends
    MailContent,
    MailClassification,
    Pick<MailMessage, 'to' | 'cc' | 'subject' | 'internetMessageId' | 'references'> {
  /** False if the source has none of `IDENTIFYING_HEADERS`. */
  hasHeaders: boolean
  from: Mailbox
  /** Set only if it is valid, and is not the list that relayed the mail. */
  replyTo: Mailbox | undefined
  /** The sender whom a Google Group names after it has rewritten From. */
  groupSender: Mailbox | undefined
  /** The envelope recipients, which differ from `to` behind an alias. */
  deliveryAddresses: string[]
  returnPath: string | undefined
  bounce: Bounce | undefined
  originMarker: string | undefined
  fingerprint: string
}

/** Parses one RFC 5322 message. Damaged input sets `isDamaged` instead of throwing. */
export async function parseMail(source: Buffer): Promise<InboundMail> {
  const { parsedMail: mail, ...content } = await readMime(source)
  const [from = { address: '', name: '' }] = listMailboxes(mail.from)
  const references = limitReferences([
    ...listMessageIds(mail.references),
    ...listMessageIds(mail.inReplyTo),
  ])
  const classification = classifyMail(mail)
  const hasHeaders = IDENTIFYING_HEADERS.some((name) => getHeader(mail, name))
  const listPost = getHeader(mail, 'List-Post')?.toLowerCase() ?? ''
  const [groupSender] = await listHeaderMailboxes(mail, ['X-Original-From', 'X-Original-Sender'])
  const [returnPath] = await listHeaderMailboxes(mail, ['Return-Path'])
  const deliveryMailboxes = await listHeaderMailboxes(mail, DELIVERY_HEADERS)
  return replaceLoneSurrogates({
    ...content,
    ...classification,
    isDamaged: content.isDamaged || !hasHeaders,
    hasHeaders,
    from,
    replyTo: listMailboxes(mail.replyTo).find(
      ({ address }) => isValidAddress(address) && listPost !== `<mailto:${address}>`,
    ),
    groupSender: groupSender && { ...groupSender, name: groupSender.name || getRelayedName(from) },
    to: listAddresses(mail.to),
    cc: listAddresses(mail.cc),
    deliveryAddresses: deliveryMailboxes.map(({ address }) => address),
    returnPath: returnPath?.address,
    subject: normalizeSubject(mail.subject ?? ''),
    internetMessageId: listMessageIds(mail.messageId)[0] ?? null,
    references,
    bounce:
      classification.kind === 'bounce' ? parseBounce(mail, content, references.at(-1)) : undefined,
    originMarker: getHeader(mail, ORIGIN_HEADER),
  })
}

export function normalizeSubject(subject: string): string {
  return truncateText(collapseWhitespace(subject), MAX_SUBJECT_LENGTH)
}

/** `'Ana Lima' via Support` gives `Ana Lima`. */
function getRelayedName({ name }: Mailbox): string {
  return /^'?(.+?)'? via /.exec(name)?.[1] ?? ''
}
