import { getConversationTitle } from '@domain/chat/conversationTitle'
import { chatMessagesQuery } from '@domain/chat/queries'
import { conversationCollection } from '@domain/chat/records'
import { getRecordPath, type Collection, type StoredRecord } from '@domain/core/records/collection'
import type { RecordLink } from '@domain/core/records/recordLink'
import { Refusal } from '@domain/core/refusal'
import { emailMessagesQuery } from '@domain/inbox/queries'
import { emailThreadCollection } from '@domain/inbox/records'
import type { ReplyChannel } from '@domain/savedReplies/records'
import { ticketMessagesQuery } from '@domain/tickets/queries'
import { ticketCollection } from '@domain/tickets/records'
import { readPage, readRecord } from '@functions/core/database/readRecords'
import {
  convertChatMessage,
  convertMailMessage,
  MAX_MESSAGE_COUNT,
  type ThreadMessage,
} from './threadMessages'
import type { ToolContext } from './toolInput'

/** What a ticket, a mail thread and a chat have in common. */
export interface Thread {
  path: string
  channel: ReplyChannel | 'email' | 'team'
  title: string
  customerName: string
  /** Null unless the other party is known to be this member. */
  verifiedMemberId: string | null
  pinnedOrderId?: string | null
  /** Newest first. */
  messages: ThreadMessage[]
}

/** Refuses unless the caller may read the record of `link`. */
export function readThread(context: ToolContext, { kind, id }: RecordLink): Promise<Thread> {
  if (kind === 'ticket') return readTicket(context, id)
  return kind === 'email' ? readEmailThread(context, id) : readConversation(context, id)
}

async function readTicket(context: ToolContext, ticketId: string): Promise<Thread> {
  const ticket = await readExistingRecord(context, ticketCollection, ticketId)
  const { businessId } = ticket
  const query = ticketMessagesQuery({ businessId, ticketId, limit: MAX_MESSAGE_COUNT })
  return {
    path: getRecordPath(ticketCollection, ticketId),
    channel: 'ticket',
    title: ticket.subject,
    customerName: ticket.customerName,
    verifiedMemberId: ticket.memberId,
    pinnedOrderId: ticket.pinnedOrderId,
    messages: (await readPage(context.firestore, query)).map(convertMailMessage),
  }
}

async function readEmailThread(context: ToolContext, threadId: string): Promise<Thread> {
  const thread = await readExistingRecord(context, emailThreadCollection, threadId)
  const { businessId } = thread
  const query = emailMessagesQuery({ businessId, threadId, limit: MAX_MESSAGE_COUNT })
  return {
    path: getRecordPath(emailThreadCollection, threadId),
    channel: 'email',
    title: thread.subject,
    customerName: '',
    verifiedMemberId: thread.memberId,
    messages: (await readPage(context.firestore, query)).map(convertMailMessage),
  }
}

async function readConversation(context: ToolContext, conversationId: string): Promise<Thread> {
  const conversation = await readExistingRecord(context, conversationCollection, conversationId)
  const { businessId, kind, participantIds } = conversation
  const { userId } = context.membership
  if (kind === 'team' && !participantIds.includes(userId)) {
    throw new Refusal('permission-denied', 'You do not have access to this conversation.')
  }
  const query = chatMessagesQuery({ businessId, conversationId, limit: MAX_MESSAGE_COUNT })
  return {
    path: getRecordPath(conversationCollection, conversationId),
    channel: kind === 'member' ? 'chat' : kind,
    title: getConversationTitle(conversation, userId),
    customerName: conversation.customerName,
    verifiedMemberId: conversation.isUnverified ? null : conversation.memberId,
    pinnedOrderId: conversation.pinnedOrderId,
    messages: (await readPage(context.firestore, query)).map(convertChatMessage),
  }
}

async function readExistingRecord<R extends StoredRecord & { businessId: string }>(
  { firestore, business }: ToolContext,
  collection: Collection<R>,
  id: string,
): Promise<R> {
  const record = await readRecord(firestore, business.id, collection, id)
  if (record) return record
  throw new Refusal('not-found', `This ${collection.noun} no longer exists.`)
}
