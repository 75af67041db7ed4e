import { randomUUID } from 'node:crypto'
import { createTestBusiness, createTestEmail } from '../support/builders'
import { createTestCart, sendTestRecovery } from '../support/carts'
import { createTestInvoice, runInvoiceCommand } from '../support/invoices'
import {
  buildBounce,
  listBusinessRecords,
  receiveRawMail,
  runOwnerCommand,
  sendTestMail,
} from '../support/mail'
import { waitForMail } from '../support/mailCatcher'
import { createTestMember } from '../support/members'
import { createTestTicket, sendTicketReply } from '../support/tickets'

let business
let email

beforeEach(async () => {
  business = await createTestBusiness()
  email = createTestEmail()
})

const SENDERS_BY_KIND = {
  ticket: async () => sendTicketReply(business, await createTestTicket(business, { from: email })),
  email: () => sendTestMail(business, 'sendEmail', { to: [email] }),
  cart: async () =>
    sendTestRecovery(business, await createTestCart(business, { customer: { email } })),
  invite: () => runOwnerCommand(business, 'inviteStaff', { inviteId: randomUUID(), email }),
  async invoice() {
    const { id: memberId } = await createTestMember(business, { email })
    await runInvoiceCommand(
      business,
      'sendInvoice',
      await createTestInvoice(business, { memberId }),
    )
  },
}

async function bounceMail(receivingBusiness = business) {
  const { headers } = await waitForMail(email)
  const returnedHeaders = `Message-ID: ${headers['message-id']}`
  await receiveRawMail(receivingBusiness, buildBounce({ recipient: email, returnedHeaders }))
}

it.each(Object.keys(SENDERS_BY_KIND))('reports the bounce of %s mail', async (refKind) => {
  await SENDERS_BY_KIND[refKind]()

  await bounceMail()

  expect(await listBusinessRecords(business, 'failures')).toMatchObject([
    { refKind, reason: `It could not be delivered to ${email}. The server said: “No such user”` },
  ])
})

it('reports nothing for a bounce that another business receives', async () => {
  const otherBusiness = await createTestBusiness()
  await SENDERS_BY_KIND.email()

  await bounceMail(otherBusiness)

  expect(await listBusinessRecords(business, 'failures')).toEqual([])
  expect(await listBusinessRecords(otherBusiness, 'failures')).toEqual([])
})
