import { mailMessageSchema } from '@domain/mail/records'
import { createForward } from './forward'

const MESSAGE = mailMessageSchema.parse({
  id: 'message',
  businessId: 'shop',
  createdAt: 0,
  updatedAt: 0,
  direction: 'out',
  from: 'hello@shop.example',
  to: ['ana@example.com'],
  cc: ['bob@example.com'],
  bcc: ['boss@example.com'],
  subject: 'Your order',
  body: 'It has shipped.',
  attachmentIds: ['label'],
  inlineAttachmentIds: ['photo'],
  htmlAttachmentId: 'html',
})

it('quotes To and Cc, but not Bcc', () => {
  expect(createForward(MESSAGE, 'UTC').body.match(/\S+@example\.com/g)).toEqual([
    'ana@example.com',
    'bob@example.com',
  ])
})

it('forwards attached and embedded files', () => {
  expect(createForward(MESSAGE, 'UTC').forwardedAttachmentIds).toEqual(['label', 'photo'])
})

it('adds a truncation notice when the text is too long to quote', () => {
  const { body } = createForward({ ...MESSAGE, body: 'a'.repeat(60_000) }, 'UTC')

  expect(body).toContain('[The message below is shortened.]')
})
