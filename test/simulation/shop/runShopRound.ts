import fc from 'fast-check'
import { buildRawMail } from '@dev/client/mail'
import { waitUntil } from '@dev/waitUntil'
import { defineQuery } from '@domain/core/query/defineQuery'
import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { ticketCollection } from '@domain/tickets/records'
import { ingestMail } from '@functions/inboundMail/ingestMail'
import { createIsolatedShop, OWNER } from '@test/support/isolatedShop'
import { TestSmtpServer } from '@test/support/TestSmtpServer'
import { chooseWeighted, eventArbitrary, sampleFaults } from '../arbitraries'
import { createLocalBackend } from './createLocalBackend'
import { StaffClient } from './StaffClient'

const AGENT = { userId: 'agent', email: 'agent@example.com', isEmailVerified: true }
/** With few visible records, the two people often act on the same ones. */
const VISIBLE_RECORD_COUNT = 4
const MAX_PENDING_COUNT = 6
const STEPS_PER_JOB_RUN = 10

const stepArbitrary = fc.record({
  clientIndex: fc.nat(1),
  operation: chooseWeighted({
    replyToTicket: 4,
    finishTicket: 4,
    addNote: 1,
    correctAddress: 2,
    writeInvoice: 5,
    mailInvoice: 3,
    closeInvoice: 1,
  }),
  recordIndex: fc.nat(VISIBLE_RECORD_COUNT - 1),
  variant: fc.nat(11),
  isInsistent: fc.boolean(),
  customerAction: chooseWeighted({ none: 32, reply: 7, newQuestion: 1 }),
  event: eventArbitrary,
})

/** Returns a function that mails the shop: a new question, or a reply to a recent one. */
function createCustomer(server, businessId) {
  const threadMessageIds = []
  return async function sendCustomerMail(label, { customerAction, variant }) {
    const messageId = `<${label}@example.com>`
    const isReply = customerAction === 'reply'
    const inReplyTo = isReply ? threadMessageIds.slice(-2).at(-(variant % 2)) : undefined
    if (!isReply) threadMessageIds.push(messageId)
    const text = `Question ${label}.`
    const mail = { from: 'casey@example.com', to: 'support@shop.example', subject: text, text }
    await ingestMail(server, businessId, await buildRawMail({ ...mail, messageId, inReplyTo }))
  }
}

async function startClients(server, shop, faults) {
  const queries = [ticketCollection, invoiceCollection, memberCollection].map((collection) =>
    defineQuery(collection, { orderBy: ['createdAt', 'desc'] })({
      businessId: shop.id,
      limit: VISIBLE_RECORD_COUNT,
    }),
  )
  const clients = [OWNER, AGENT].map((caller) => {
    const backend = createLocalBackend(server, ({ id, type, payload }) =>
      shop.runCommand(type, payload, { id, caller }),
    )
    return new StaffClient({ id: caller.userId }, backend, queries, faults)
  })
  for (const client of clients) await client.start()
  return clients
}

/** After a crash, a client may have no cache yet, and then needs its network. */
async function waitForRecords(client) {
  const [ticketsQuery, , membersQuery] = client.queries
  const hasRecords = () =>
    [ticketsQuery, membersQuery].every((query) => client.listRecords(query).length > 0)
  if (hasRecords()) return
  client.network.setConnected(true)
  await waitUntil(hasRecords)
}

/** Runs two staff and a customer in a new business, and returns what they did and what was mailed. */
export async function runShopRound(server, { seed, commandCount }) {
  const smtpServer = new TestSmtpServer()
  await smtpServer.start()
  const shop = await createIsolatedShop(server)
  await shop.runCommand('inviteStaff', { inviteId: 'invite', email: AGENT.email })
  await shop.runCommand('acceptInvite', { inviteId: 'invite' }, { caller: AGENT })
  await shop.runCommand('saveConnection', smtpServer.settings)
  const sendCustomerMail = createCustomer(server, shop.id)
  await sendCustomerMail('first', { customerAction: 'newQuestion' })
  const clients = await startClients(server, shop, sampleFaults(seed, commandCount))
  const runMailJobs = () => Promise.all(['deliverMailMessage', 'deliverInvoice'].map(shop.runJobs))

  let mailJobs
  const steps = fc.sample(fc.noBias(stepArbitrary), { seed, numRuns: commandCount })
  try {
    for (const [stepIndex, step] of steps.entries()) {
      const client = clients[step.clientIndex]
      await waitForRecords(client)
      await client.runStep(step, stepIndex)
      await Promise.all([
        client.applyEvent(step.event, MAX_PENDING_COUNT),
        step.customerAction !== 'none' && sendCustomerMail(stepIndex, step),
      ])
      if (stepIndex % STEPS_PER_JOB_RUN !== 0) continue
      await mailJobs
      // The jobs run beside the next steps.
      mailJobs = runMailJobs()
    }
    for (const client of clients) await client.finishCommands()
    await mailJobs
    await runMailJobs()
  } finally {
    for (const client of clients) await client.kill()
    await smtpServer.stop()
  }
  return { shop, clients, deliveries: smtpServer.deliveries }
}
