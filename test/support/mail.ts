import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { listStoredRecords, readStoredRecord } from '@dev/client/database'
import { buildRawMail } from '@dev/client/mail'
import { sendWebhook } from '@dev/client/webhooks'
import { waitUntil } from '@dev/waitUntil'
import { connectionCollection, getConnectionId } from '@domain/connections/records'
import { getMessageCollection } from '@domain/mailThreads/threadMessage'
import { getCollection } from '@domain/registry/collections'

export const SUPPORT_ADDRESS = 'support@shop.example'
export const INBOX_ADDRESS = 'hello@shop.example'

/** A mail from Ana to the inbox, unless `overrides` say otherwise. */
export function buildTestMail(overrides = {}) {
  return buildRawMail({
    from: 'Ana Lima <ana@example.com>',
    to: INBOX_ADDRESS,
    subject: 'Broken mug',
    text: 'My mug arrived broken.',
    ...overrides,
  })
}

/** Posts `source` to the email webhook, and returns the stored message. */
export async function receiveRawMail(business, source) {
  const { status, body } = await sendWebhook(business.id, 'email', source)
  if (!body.id) throw new Error(`The webhook returned ${status}: ${JSON.stringify(body)}`)
  return readStoredRecord(getCollection(body.collection), body.id)
}

export async function receiveMail(business, overrides) {
  return receiveRawMail(business, await buildTestMail(overrides))
}

export function runOwnerCommand(business, type, payload) {
  return runCommand(business.owner, business.id, type, payload)
}

/** Runs `sendEmail`, `replyToEmail` or `replyToTicket`, and returns the message that it creates. */
export async function sendTestMail(business, type, overrides) {
  const messageId = randomUUID()
  const { records } = await runOwnerCommand(business, type, {
    threadId: randomUUID(),
    messageId,
    from: INBOX_ADDRESS,
    to: ['ana@example.com'],
    cc: [],
    bcc: [],
    subject: 'Your order',
    body: 'A new one is on its way.',
    attachmentIds: [],
    ...overrides,
  })
  return records.find(({ record }) => record.id === messageId).record
}

export function readMessage(message) {
  return readStoredRecord(getMessageCollection(message), message.id)
}

/** Waits until the message is sent or has failed, and returns it. */
export function waitForDelivery(message) {
  return waitUntil(async () => {
    const stored = await readMessage(message)
    return stored.deliveryStatus !== 'sending' && stored
  })
}

export function listBusinessRecords(business, collectionName) {
  return listStoredRecords(getCollection(collectionName), { businessId: business.id })
}

export function readConnection(business, kind) {
  return readStoredRecord(connectionCollection, getConnectionId(business.id, kind))
}

/** An RFC 3464 report about `recipient` that returns the headers `returnedHeaders`. */
export function buildBounce({ recipient, returnedHeaders, action = 'failed' }) {
  return `From: Mail Delivery System <MAILER-DAEMON@mx.example.com>
To: ${SUPPORT_ADDRESS}
Subject: Delivery report
Content-Type: multipart/report; report-type=delivery-status; boundary=part

--part
Content-Type: text/plain

Your message has not been delivered.
--part
Content-Type: message/delivery-status

Reporting-MTA: dns; mx.example.com

Final-Recipient: rfc822; ${recipient}
Action: ${action}
Diagnostic-Code: smtp; 550 5.1.1 No such
 user

--part
Content-Type: text/rfc822-headers

${returnedHeaders}

--part--
`
}
