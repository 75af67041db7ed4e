import type { PushSender } from '@functions/push/PushSender'
import { STAND_IN_ORIGIN } from '../addresses'
import { fetchLocal } from '../client/fetchLocal'

export const standInPushSender: PushSender = {
  async send(token, message) {
    const response = await fetchLocal(`${STAND_IN_ORIGIN}/push/${encodeURIComponent(token)}`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(message),
    })
    return response.status === 410 ? 'unregistered' : 'sent'
  },
}
