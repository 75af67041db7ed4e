import { z } from 'zod'
import { pushMessageSchema } from '@domain/push/payload'
import { showSuccess } from '@/services/notices'
import { BACKEND_PORTS, LOOPBACK_HOST } from './addresses'
import type { FakePushGateway } from './FakePushGateway'

const POLL_INTERVAL_MS = 2000

/** Shows each push that the local backend sends to `gateway` as a toast that can be tapped. */
export function relayPushes(gateway: FakePushGateway, host = LOOPBACK_HOST): void {
  // The first poll skips the pushes from before the app started.
  let relayedCount = Infinity

  async function pollPushes(): Promise<void> {
    const response = await fetch(`http://${host}:${BACKEND_PORTS.standIns}/push/${gateway.token}`)
    const messages = z.array(pushMessageSchema).parse(await response.json())
    for (const { title, body, payload } of messages.slice(relayedCount)) {
      if (!gateway.emitReceive(payload)) continue
      showSuccess(`${title}\n${body}`, { label: 'Open', onPress: () => gateway.emitOpen(payload) })
    }
    relayedCount = messages.length
  }

  // While the backend is unreachable, the next poll tries again.
  setInterval(() => pollPushes().catch(() => undefined), POLL_INTERVAL_MS)
}
