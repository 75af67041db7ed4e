import { randomUUID } from 'node:crypto'
import { emailMessageCollection } from '@domain/inbox/records'
import { runCommand } from '../../client/callables'
import { readStoredRecord } from '../../client/database'
import { deliverMail, type RawMailOptions } from '../../client/mail'
import { SAMPLE_CUSTOMERS } from '../sampleBusinesses'
import type { Seeder } from '../seeder'

const { hotel, chloe, marcus } = SAMPLE_CUSTOMERS
const SUPPLIER = { name: 'Ingrid Solheim', address: 'ingrid@solheim-packaging.example' }

const NEWSLETTER_HTML = `
  <img src="https://images.makers-weekly.example/banner.png" alt="Makers Weekly">
  <h1>Five ways to cut shipping damage</h1>
  <p>Paper honeycomb now costs less than bubble wrap. We dropped 200 parcels to compare them.</p>
  <p><a href="https://makers-weekly.example/drop-test">Read the results</a></p>`

export const seed: Seeder = async ({ id, owner, inboxAddress, products: [product] }) => {
  /** Returns the id of the mail's thread. */
  async function receiveMail(options: RawMailOptions): Promise<string | undefined> {
    const messageId = await deliverMail(id, { to: inboxAddress, ...options })
    return (await readStoredRecord(emailMessageCollection, messageId))?.threadId
  }

  async function sendMail(type: 'sendEmail' | 'replyToEmail', fields: object): Promise<void> {
    const mail = { messageId: randomUUID(), from: inboxAddress, cc: [], bcc: [], attachmentIds: [] }
    await runCommand(owner, id, type, { ...mail, ...fields })
  }

  async function markAsRead(threadId: string | undefined, folder = 'inbox'): Promise<void> {
    const changes = { folder, unread: false }
    await runCommand(owner, id, 'updateEmailThreads', { threadIds: [threadId], changes })
  }

  const thanksThreadId = await receiveMail({
    from: { name: chloe.name, address: chloe.email },
    subject: 'It arrived, thank you!',
    text: 'The parcel came this morning, beautifully packed. My sister will love it.\n\nChloé',
  })
  await markAsRead(thanksThreadId, 'archive')

  const newsletterThreadId = await receiveMail({
    from: 'Makers Weekly <news@makers-weekly.example>',
    subject: 'Five ways to cut shipping damage',
    html: NEWSLETTER_HTML,
    text: 'Paper honeycomb now costs less than bubble wrap. We dropped 200 parcels to compare them.\n\nRead the results: https://makers-weekly.example/drop-test',
    list: { unsubscribe: 'https://makers-weekly.example/unsubscribe' },
  })
  await markAsRead(newsletterThreadId)

  const quote = { from: SUPPLIER, cc: 'sales@solheim-packaging.example' }
  const quoteMessageId = '<quote-2231@solheim-packaging.example>'
  const quoteThreadId = await receiveMail({
    ...quote,
    messageId: quoteMessageId,
    subject: 'Quote for printed mailer boxes',
    text: 'Hello,\n\nOur prices for the three box sizes are attached.\n\nIngrid',
    attachments: [{ filename: 'Box prices.csv', content: 'Size,Price\nS,0.62\nM,0.84\nL,1.10\n' }],
  })
  const question = 'Thanks, Ingrid. Could you deliver 1,000 medium boxes by the end of the month?'
  await sendMail('replyToEmail', {
    threadId: quoteThreadId,
    to: [SUPPLIER.address],
    body: question,
  })
  await receiveMail({
    ...quote,
    references: quoteMessageId,
    subject: 'Re: Quote for printed mailer boxes',
    text: `Yes, if we have your artwork by Friday.\n\nOn Monday, ${owner.displayName} <${inboxAddress}> wrote:\n> ${question}`,
  })
  await markAsRead(quoteThreadId)

  await sendMail('sendEmail', {
    threadId: randomUUID(),
    to: [marcus.email],
    subject: `${product.name} is back in stock`,
    body: 'Hi Marcus,\n\nYou asked us to tell you: it is back, and we have put one aside for you.',
  })
  await receiveMail({
    from: 'Lena Brandt <lena@slowliving.example>',
    subject: 'Feature in our spring gift guide',
    text: 'Hi,\n\nWe would love to include you in our spring gift guide. Could you send two photos by the 20th?\n\nLena',
  })
  await receiveMail({
    from: { name: hotel.name, address: hotel.email },
    subject: 'Supplier registration for the refurbishment of our harbour-side restaurant',
    text: 'Dear team,\n\nBefore we can place a larger order, our accounts department needs your tax number and bank details.\n\nPurchasing department',
  })
}
