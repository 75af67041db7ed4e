import type { Mailbox } from './parsing/headers'
import { joinParagraphs, mergeContents } from './parsing/mailContent'
import { parseForward, type Forward } from './parsing/parseForward'
import { normalizeSubject, parseMail, type InboundMail } from './parsing/parseMail'

/** How often staff may have passed a mail on among themselves. */
const MAX_FORWARD_COUNT = 3

export interface ForwardedParts {
  comment: string
  /** The customer's text alone. */
  text: string
}

interface ForwardedMail extends InboundMail {
  originalSender: Mailbox
  forward: ForwardedParts
}

/** Finds the outside mail that staff forwarded in `outerMail`, inline or as its one attached mail. */
export async function unwrapForward(
  outerMail: InboundMail,
  ownAddresses: string[],
): Promise<ForwardedMail | undefined> {
  let mail = outerMail
  let forward = await parseForward(mail.text, mail.subject)
  const [attached, ...otherAttached] = mail.files.filter(({ mime }) => mime === 'message/rfc822')
  if (!forward && attached && otherAttached.length === 0) {
    const innerMail = await parseMail(attached.content)
    forward = describeAttachedMail(innerMail, outerMail.text)
    mail = { ...outerMail, ...mergeContents([outerMail, innerMail]) }
  }

  const comments: string[] = []
  while (forward && comments.length < MAX_FORWARD_COUNT) {
    const { comment, senders, subject = mail.subject, text } = forward
    comments.push(comment)
    const originalSender = senders.find(({ address }) => !ownAddresses.includes(address))
    if (originalSender) {
      const parts = { comment: joinParagraphs(comments), text }
      return { ...mail, subject: normalizeSubject(subject), originalSender, forward: parts }
    }
    forward = await parseForward(text, subject)
  }
  return undefined
}

function describeAttachedMail(
  { kind, replyTo, from, subject, text }: InboundMail,
  comment: string,
): Forward | undefined {
  if (kind !== 'normal' || from.address === '') return undefined
  return { comment, senders: [replyTo ?? from, from], subject, text }
}
