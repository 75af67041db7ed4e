import { Router } from 'express'
import { z } from 'zod'
import { UNDELIVERABLE_PHONE } from '../client/sms'

/** The username and password of the default connection. */
const AUTHORIZATION = `Basic ${btoa('dev:dev')}`

const idSchema = z.string().max(36)
const messageSchema = z.object({
  id: idSchema,
  textMessage: z.object({ text: z.string().min(1) }),
  phoneNumbers: z.array(z.e164()).min(1),
  deviceId: z.string().max(21).optional(),
  simNumber: z.int().min(1).max(3).optional(),
})
const webhookSchema = z.object({ id: idSchema, url: z.url(), event: z.string() })

const messagesById = new Map<string, z.infer<typeof messageSchema>>()
const webhooksById = new Map<string, z.infer<typeof webhookSchema>>()

/** The part of the android-sms-gateway server's API that Tilldesk calls. */
const gatewayApi = Router()
  .use((request, response, next) => {
    if (request.get('Authorization') === AUTHORIZATION) next()
    else response.status(401).json({ message: 'Unauthorized' })
  })
  .get('/devices', (_request, response) => {
    response.json([{ id: 'stand-in-device', name: 'Stand-in phone' }])
  })
  .post('/webhooks', (request, response) => {
    const webhook = webhookSchema.parse(request.body)
    webhooksById.set(webhook.id, webhook)
    response.status(201).json(webhook)
  })
  .post('/messages', (request, response) => {
    const message = messageSchema.safeParse(request.body).data
    if (!message || message.phoneNumbers.includes(UNDELIVERABLE_PHONE)) {
      response.status(400).json({ message: message ? 'invalid phone number' : 'invalid request' })
    } else if (messagesById.has(message.id)) {
      response.status(409).json({ message: 'duplicate id' })
    } else {
      messagesById.set(message.id, message)
      response.status(202).json({ id: message.id, state: 'Pending' })
    }
  })

/** Sends nothing. `GET /messages` and `GET /webhooks` list what it has accepted, oldest first. */
export const smsStandIn = Router()
  .use('/3rdparty/v1', gatewayApi)
  .get('/messages', (_request, response) => {
    response.json([...messagesById.values()])
  })
  .get('/webhooks', (_request, response) => {
    response.json([...webhooksById.values()])
  })
