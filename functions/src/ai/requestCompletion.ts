import { z } from 'zod'
import type { ConnectionSettings } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { SECOND_MS } from '@domain/core/values/time'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { createAiRefusal, createStatusRefusal } from './refusals'

/** Less than the action's own timeout, so that the user gets this module's message. */
const DEFAULT_TIMEOUT_MS = 120 * SECOND_MS
/** The reasoning that some models put before their response. It may be truncated. */
const REASONING_BLOCK = /^\s*<think>[\s\S]*?(<\/think>|$)/

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string().nullish() }) })),
})

export interface Prompt {
  /** The system message. It is a constant, and never holds text from a record. */
  instructions: string
  /** The user message, as JSON, in which customer text cannot leave its string. */
  data: object
}

/** Resolves with the model's text, which is never empty. Every failure is a `Refusal`. */
export async function requestCompletion(
  { baseUrl, model, apiKey }: ConnectionSettings<'ai'>,
  hostPolicy: HostPolicy,
  { instructions, data }: Prompt,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<string> {
  const { OpenAI, APIError } = await import('openai')
  // Each option that is left out would be read from the environment.
  const client = new OpenAI({
    baseURL: baseUrl,
    // The library requires a key even if the header that carries it is removed.
    apiKey: apiKey || 'unused',
    defaultHeaders: apiKey === '' ? { Authorization: null } : {},
    adminAPIKey: null,
    organization: null,
    project: null,
    logLevel: 'off',
    maxRetries: 0,
    fetch: createGuardedFetch(hostPolicy),
  })
  const messages = [
    { role: 'system' as const, content: instructions },
    { role: 'user' as const, content: JSON.stringify(data) },
  ]
  // The library's own timeout ends with the response headers. The signal also covers the body.
  const signal = AbortSignal.timeout(timeoutMs)
  const response: unknown = await client.chat.completions
    .create({ model, messages }, { signal })
    .catch((error: unknown) => {
      if (signal.aborted) throw createAiRefusal('timeout')
      if (!(error instanceof APIError)) throw createAiRefusal('malformed')
      if (error.cause instanceof Refusal) throw error.cause
      throw error.status ? createStatusRefusal(error.status) : createAiRefusal('unreachable')
    })
  return parseResponseText(response)
}

function parseResponseText(response: unknown): string {
  const completion = completionSchema.safeParse(response).data
  if (!completion) throw createAiRefusal('malformed')
  const responseText = completion.choices[0]?.message.content?.replace(REASONING_BLOCK, '').trim()
  if (!responseText) throw createAiRefusal('empty')
  return responseText
}
