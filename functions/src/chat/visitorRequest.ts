import type { Response } from 'express'
import type { Request } from 'firebase-functions/https'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { memberCollection } from '@domain/members/records'
import { readRecord } from '@functions/core/database/readRecords'
import { HttpError } from '@functions/core/http/httpHandler'
import type { ServerAdapters } from '@functions/core/server'
import { parseVisitorToken, type Visitor } from './visitorToken'

export interface ChatRequest {
  server: ServerAdapters
  businessId: string
  request: Request
  response: Response
}

interface VisitorAccess {
  visitor: Visitor
  /** Undefined until a guest's first message. */
  conversation: Conversation | undefined
}

/** Checks the request's bearer token, or responds with 401. */
export async function authenticateVisitor(chatRequest: ChatRequest): Promise<VisitorAccess> {
  const { server, businessId, request } = chatRequest
  const token = request.get('Authorization')?.replace(/^Bearer /, '') ?? ''
  const visitor = parseVisitorToken(server, businessId, token)
  const access = visitor && (await readAccess(chatRequest, visitor))
  if (!access) throw new HttpError(401, 'This conversation is no longer available.')
  return access
}

async function readAccess(
  { server: { firestore }, businessId }: ChatRequest,
  visitor: Visitor,
): Promise<VisitorAccess | undefined> {
  const { conversationId } = visitor
  const conversation = await readRecord(
    firestore,
    businessId,
    conversationCollection,
    conversationId,
  )
  if (visitor.kind === 'guest') return { visitor, conversation }
  // A mailed link works only while the conversation exists and its member has that address.
  if (!conversation?.memberId) return undefined
  const member = await readRecord(firestore, businessId, memberCollection, conversation.memberId)
  return member?.email === visitor.email ? { visitor, conversation } : undefined
}
