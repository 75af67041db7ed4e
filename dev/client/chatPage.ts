import { randomUUID } from 'node:crypto'
import { z } from 'zod'
import { getChatPageUrl } from '@domain/chat/chatPageUrl'
import { getEmulatedFunctionsOrigin } from '../addresses'
import { fetchLocal } from './fetchLocal'

export interface ChatVisitor {
  businessId: string
  token: string
}

/** Calls the chat page's API as its script does. An object is posted as JSON. */
export function callChatApi(
  { businessId, token }: ChatVisitor,
  resource: string,
  content?: Buffer<ArrayBuffer> | object,
): Promise<Response> {
  const isFile = Buffer.isBuffer(content)
  return fetchLocal(`${getChatPageUrl(getEmulatedFunctionsOrigin(), businessId)}/${resource}`, {
    method: content ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${token}`,
      'Content-Type': isFile ? 'application/octet-stream' : 'application/json',
    },
    body: isFile ? Buffer.from(content) : JSON.stringify(content),
  })
}

export async function createChatVisitor(
  businessId: string,
  guest: { name: string; email?: string },
): Promise<ChatVisitor> {
  const response = await callChatApi({ businessId, token: '' }, 'visitors', guest)
  return { businessId, ...z.object({ token: z.string() }).parse(await response.json()) }
}

export function sendVisitorMessage(
  visitor: ChatVisitor,
  text: string,
  id: string = randomUUID(),
): Promise<Response> {
  return callChatApi(visitor, 'messages', { id, text })
}
