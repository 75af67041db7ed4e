import { randomInt, randomUUID } from 'node:crypto'
import { parseArgs } from 'node:util'
import { HOUR_MS } from '@domain/core/values/time'
import { runScript, SetupError } from '../backend/runScript'
import { buildRawMail } from '../client/mail'
import { sendWebhook } from '../client/webhooks'
import { DEV_WEBHOOK_SECRET } from '../defaultConnections'
import { SAMPLE_CUSTOMERS, SAMPLE_PROFILES } from '../sampleData/sampleBusinesses'
import { buildSampleCart, buildSampleOrder } from '../sampleData/sampleEvents'

const USAGE = `Usage: npm run storefront -- order|cart|mail|ticket|chat [options]

Sends one signed event to the local backend, as a storefront would.

  --business <id>    The id in the webhook's address (default: ${SAMPLE_PROFILES[0].id})
  --secret <secret>  The connection's secret (default: ${DEV_WEBHOOK_SECRET})
  --email <address>  The customer's address (default: ${SAMPLE_CUSTOMERS.daniel.email})
  --name <name>      The customer's name
  --currency <code>  For an order or a cart
  --to <address>     For a mail
  --subject <text>   For a mail or a ticket
  --text <text>      For a mail, a ticket or a chat`

const OPTIONS = {
  business: { type: 'string', default: SAMPLE_PROFILES[0].id },
  secret: { type: 'string', default: DEV_WEBHOOK_SECRET },
  email: { type: 'string', default: SAMPLE_CUSTOMERS.daniel.email },
  name: { type: 'string' },
  currency: { type: 'string' },
  to: { type: 'string' },
  subject: { type: 'string', default: 'A question about my order' },
  text: { type: 'string', default: 'Hello! Can I still change the delivery address?' },
} as const

const ARGUMENT_CONFIG = { options: OPTIONS, allowPositionals: true } as const
type Arguments = ReturnType<typeof parseArgs<typeof ARGUMENT_CONFIG>>

function parseArguments(): Arguments {
  try {
    return parseArgs(ARGUMENT_CONFIG)
  } catch {
    throw new SetupError(USAGE)
  }
}

async function buildBody({ values, positionals: [kind] }: Arguments): Promise<Buffer | object> {
  const { email, subject, text } = values
  const profile = SAMPLE_PROFILES.find(({ id }) => id === values.business) ?? SAMPLE_PROFILES[0]
  const sampleCustomer = Object.values(SAMPLE_CUSTOMERS).find((sample) => sample.email === email)
  const customer = { email, name: values.name ?? sampleCustomer?.name ?? email }
  const currency = values.currency ?? profile.details.currency
  const number = randomInt(2000, 100_000)
  switch (kind) {
    case 'order':
      return { ...buildSampleOrder(profile, customer, number, Date.now()), currency }
    case 'cart':
      // Backdated, because a cart is listed only after an hour without activity.
      return { ...buildSampleCart(profile, customer, number, Date.now() - 1.1 * HOUR_MS), currency }
    case 'mail': {
      const from = { name: customer.name, address: email }
      return buildRawMail({ from, to: values.to ?? profile.supportAddress, subject, text })
    }
    case 'ticket':
      return { type: 'ticket', id: randomUUID(), customer, subject, body: text }
    case 'chat':
      return { type: 'chatMessage', id: randomUUID(), customer, text }
    default:
      throw new SetupError(USAGE)
  }
}

runScript(async () => {
  const parsedArguments = parseArguments()
  const { business, secret } = parsedArguments.values
  const content = await buildBody(parsedArguments)
  const source = Buffer.isBuffer(content) ? 'email' : 'storefront'
  const { status, body } = await sendWebhook(business, source, content, { secret }).catch(() => {
    throw new SetupError('The local backend did not respond. Start it with `npm run dev`.')
  })
  if (status === 401) {
    throw new SetupError(`Business ${business} has no ${source} connection with that secret.`)
  }
  if (status !== 200) throw new SetupError(`The webhook returned HTTP ${status}: ${body.error}`)
  console.log(`Stored ${body.collection}/${body.id}`)
  return 0
})
