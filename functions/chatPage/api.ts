import type { VisitorMessage } from '@domain/chat/visitorMessage'
import { basePath, getToken } from './session'

const REQUEST_TIMEOUT_MS = 30_000
const FALLBACK_MESSAGE = 'Something went wrong.'

/** A failed request, with a message for the visitor. `status` is undefined without a response. */
export class RequestError extends Error {
  readonly status: number | undefined

  constructor(message: string, status?: number) {
    super(message)
    this.status = status
  }
}

export function getErrorMessage(error: unknown): string {
  return error instanceof RequestError ? error.message : FALLBACK_MESSAGE
}

interface RequestOptions {
  query?: Record<string, string>
  json?: object
  file?: File
}

async function sendRequest(
  resource: string,
  { query, json, file }: RequestOptions,
): Promise<Response> {
  const body = file ?? (json && JSON.stringify(json))
  const response = await fetch(`${basePath}/${resource}?${new URLSearchParams(query)}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      Authorization: `Bearer ${getToken()}`,
      'Content-Type': file ? 'application/octet-stream' : 'application/json',
    },
    body,
    signal: resource === 'files' ? undefined : AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new RequestError('No connection.')
  })
  if (response.ok) return response
  const { error = FALLBACK_MESSAGE }: { error?: string } =
    response.status < 500 ? await response.json().catch(() => ({})) : {}
  // A validation message starts with the field's name and ends with its value.
  throw new RequestError(error.replace(/^\w+: | \(received .*$/g, ''), response.status)
}

export async function postVisitor(name: string, email: string | null): Promise<{ token: string }> {
  return (await sendRequest('visitors', { json: { name, email } })).json()
}

export async function fetchMessages(
  cursor?: [direction: 'after' | 'before', sentAt: number],
): Promise<{ messages: VisitorMessage[]; hasMore: boolean }> {
  const query = cursor && { [cursor[0]]: String(cursor[1]) }
  return (await sendRequest('messages', { query })).json()
}

/** A repeat of `id` returns the message that the first request stored. */
export async function postMessage(
  id: string,
  content: string | File,
): Promise<{ message: VisitorMessage }> {
  const request =
    typeof content === 'string'
      ? sendRequest('messages', { json: { id, text: content } })
      : sendRequest('files', {
          file: content,
          query: { id, fileName: content.name, mime: content.type },
        })
  return (await request).json()
}

export async function postReadReceipt(sentAt: number): Promise<void> {
  await sendRequest('readReceipts', { json: { sentAt } })
}

export async function fetchFile(messageId: string, attachmentId: string): Promise<Blob> {
  return (await sendRequest('files', { query: { messageId, attachmentId } })).blob()
}
