import { Router } from 'express'
import { z } from 'zod'
import { composeCompletion } from './aiCompletions'

const MAX_RECORDED_REQUEST_COUNT = 500

const messageSchema = z.object({ role: z.string(), content: z.string() })
const completionRequestSchema = z.object({
  model: z.string(),
  messages: z.tuple([messageSchema, messageSchema]),
})

const scriptSchema = z.object({
  status: z.int().default(200),
  /** Replaces the message content inside a well-formed completion. */
  content: z.string().optional(),
  /** Replaces the whole response body. */
  body: z.string().optional(),
  /** Where the response stops, until the client closes the connection. */
  stallsBefore: z.enum(['headers', 'body']).optional(),
})

type RecordedRequest = z.infer<typeof completionRequestSchema> & { authorization: string | null }

let requests: RecordedRequest[] = []
const scriptsByModel = new Map<string, z.infer<typeof scriptSchema>>()

/**
 * Implements the OpenAI chat-completions API without a model. A test connects its business under
 * a model name of its own, by which it scripts the response and reads the requests back.
 */
export const aiStandIn = Router()

aiStandIn.post('/v1/chat/completions', (request, response) => {
  const { model, messages } = completionRequestSchema.parse(request.body)
  const authorization = request.get('Authorization') ?? null
  requests = [...requests, { model, messages, authorization }].slice(-MAX_RECORDED_REQUEST_COUNT)

  const script = scriptsByModel.get(model) ?? scriptSchema.parse({})
  if (script.stallsBefore === 'headers') return
  response.status(script.status).type('json').flushHeaders()
  if (script.stallsBefore === 'body') return
  const content = script.content ?? composeCompletion(messages[0].content, messages[1].content)
  const choice = { index: 0, message: { role: 'assistant', content }, finish_reason: 'stop' }
  response.end(
    script.body ?? JSON.stringify({ object: 'chat.completion', model, choices: [choice] }),
  )
})

aiStandIn.put('/models/:model/script', (request, response) => {
  scriptsByModel.set(request.params.model, scriptSchema.parse(request.body))
  response.sendStatus(204)
})

aiStandIn.get('/models/:model/requests', (request, response) => {
  response.json(requests.filter(({ model }) => model === request.params.model))
})
