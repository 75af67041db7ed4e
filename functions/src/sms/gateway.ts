import { z } from 'zod'
import type { ConnectionSettings } from '@domain/connections/settings'
import { Refusal } from '@domain/core/refusal'
import { createPreview } from '@domain/core/values/text'
import { SECOND_MS } from '@domain/core/values/time'
import { JobFailure } from '@functions/core/jobs/job'
import { createGuardedFetch } from '@functions/core/network/guardedFetch'
import type { HostPolicy } from '@functions/core/network/hostPolicy'
import { isoTimeSchema } from '@functions/webhooks/eventFields'

const REQUEST_TIMEOUT_MS = 20 * SECOND_MS
const DUPLICATE_ID_STATUS = 409
const NOT_A_GATEWAY_REASON = 'No SMS gateway answers at this address.'

const errorBodySchema = z.object({ message: z.string() })
const deviceSchema = z.object({
  id: z.string(),
  name: z.string().catch(''),
  createdAt: isoTimeSchema.catch(0),
  lastSeen: isoTimeSchema.catch(0),
})
export type GatewayDevice = z.infer<typeof deviceSchema>

export interface SmsSender {
  deviceId?: string
  simNumber?: number
}

interface GatewayResponse {
  status: number
  body: unknown
}

/** A client of the android-sms-gateway server's API. Every method rejects with a `JobFailure`. */
export class SmsGateway {
  private readonly settings: ConnectionSettings<'sms'>
  private readonly fetch: typeof fetch

  constructor(settings: ConnectionSettings<'sms'>, hostPolicy: HostPolicy) {
    this.settings = settings
    this.fetch = createGuardedFetch(hostPolicy)
  }

  /** Safe to repeat: the gateway sends one message for each `id`. */
  async sendMessage(id: string, phone: string, text: string, sender: SmsSender): Promise<void> {
    const message = { id, textMessage: { text }, phoneNumbers: [phone], ...sender }
    const response = await this.sendRequest('messages', message)
    if (response.status === DUPLICATE_ID_STATUS) return
    parseResponse(response, z.object({ id: z.literal(id) }))
  }

  async listDevices(): Promise<GatewayDevice[]> {
    return parseResponse(await this.sendRequest('devices'), z.array(deviceSchema))
  }

  /** Replaces the webhook that has the same `id`. */
  async registerWebhook(webhook: { id: string; url: string; event: string }): Promise<void> {
    parseResponse(await this.sendRequest('webhooks', webhook), z.unknown())
  }

  private async sendRequest(resource: string, content?: object): Promise<GatewayResponse> {
    const { baseUrl, username, password } = this.settings
    const origin = baseUrl.replace(/(\/3rdparty\/v1)?\/*$/, '')
    try {
      const response = await this.fetch(`${origin}/3rdparty/v1/${resource}`, {
        method: content ? 'POST' : 'GET',
        headers: {
          Authorization: `Basic ${Buffer.from(`${username}:${password}`).toString('base64')}`,
          'Content-Type': 'application/json',
        },
        body: content && JSON.stringify(content),
        signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
      })
      return { status: response.status, body: await response.json().catch(() => undefined) }
    } catch (error) {
      if (error instanceof Refusal) throw new JobFailure(error.message, { isTemporary: false })
      throw new JobFailure('The SMS gateway could not be reached.', { isTemporary: true }).setCause(
        error,
      )
    }
  }
}

export function ignorePermanentFailure(error: unknown): undefined {
  if (error instanceof JobFailure && !error.isTemporary) return undefined
  throw error
}

function parseResponse<Body>(response: GatewayResponse, schema: z.ZodType<Body>): Body {
  const { status, body } = response
  const result = schema.safeParse(body)
  if (status < 300 && result.success) return result.data
  throw new JobFailure(describeFailure(response), { isTemporary: status === 429 || status >= 500 })
}

function describeFailure({ status, body }: GatewayResponse): string {
  if (status === 401 || status === 403) return 'The SMS gateway refused the username or password.'
  if (status === 429 || status >= 500) return 'The SMS gateway is not accepting messages right now.'
  const detail = errorBodySchema.safeParse(body).data?.message
  if (status !== 400 || detail === undefined) return NOT_A_GATEWAY_REASON
  return `The SMS gateway refused this: ${createPreview(detail)}`
}
