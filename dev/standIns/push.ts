import { Router } from 'express'
import { pushMessageSchema, type PushMessage } from '@domain/push/payload'

const messagesByToken = new Map<string, PushMessage[]>()

/** Records the pushes for each token. A token that starts with `dead` is unregistered. */
export const pushStandIn = Router()
  .get('/:token', (request, response) => {
    response.json(messagesByToken.get(request.params.token) ?? [])
  })
  .post('/:token', ({ params: { token }, body }, response) => {
    if (token.startsWith('dead')) return void response.sendStatus(410)
    messagesByToken.set(token, [
      ...(messagesByToken.get(token) ?? []),
      pushMessageSchema.parse(body),
    ])
    response.sendStatus(204)
  })
