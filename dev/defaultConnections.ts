import type { ConnectionSettings } from '@domain/connections/settings'
import { BACKEND_PORTS, LOOPBACK_HOST, STAND_IN_ORIGIN } from './addresses'

/** Signs the webhooks of sample and test businesses. */
export const DEV_WEBHOOK_SECRET = 'dev-webhook-secret'

/** Points each new business at the local stand-ins, so that it can send at once. */
export const DEFAULT_CONNECTIONS: ConnectionSettings[] = [
  {
    kind: 'smtp',
    host: LOOPBACK_HOST,
    port: BACKEND_PORTS.smtp,
    security: 'none',
    username: '',
    password: '',
  },
  {
    kind: 'sms',
    baseUrl: `${STAND_IN_ORIGIN}/sms`,
    username: 'dev',
    password: 'dev',
    secret: DEV_WEBHOOK_SECRET,
  },
  { kind: 'ai', baseUrl: `${STAND_IN_ORIGIN}/ai/v1`, model: 'stand-in', apiKey: '' },
]
