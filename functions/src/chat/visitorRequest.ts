import type { Response } from 'express'
import type { Request } from 'firebase-functions/https'
import type { z } from 'zod'
import { conversationCollection, type Conversation } from '@domain/chat/records'
import { parseOrRefuse } from '@domain/core/refusal'
import { listMemberEmails } from '@domain/members/records'
import { readRecord } from '@functions/core/database/readRecords'
import { getRequestBody, HttpError } from '@functions/core/http/httpHandler'
import { parseJsonBody } from '@functions/core/http/parseJsonBody'
import type { ServerAdapters } from '@functions/core/server'
import { readConversationMember } from './conversationMember'
import { parseVisitorToken, type Visitor } from './visitorToken'

const MAX_JSON_BYTES = 64 * 1024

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

export function parseBody<Body>({ request }: ChatRequest, schema: z.ZodType<Body>): Body {
  return parseOrRefuse(schema, parseJsonBody(getRequestBody(request, MAX_JSON_BYTES)))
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
  { server, businessId }: ChatRequest,
  visitor: Visitor,
): Promise<VisitorAccess | undefined> {
  const { conversationId } = visitor
  const conversation = await readRecord(
    server.firestore,
    businessId,
    conversationCollection,
    conversationId,
  )
  if (visitor.kind === 'guest') return { visitor, conversation }
  // A mailed link works only while the conversation exists and its member has that address.
  const member = conversation && (await readConversationMember(server, conversation))
  return member && listMemberEmails(member).includes(visitor.email)
    ? { visitor, conversation }
    : undefined
}
