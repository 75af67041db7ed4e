import { findCommand } from '@domain/registry/commands'
import { createValidPayload } from '@test/support/commandPayloads'
import { createEntry } from './outboxEntry'
import { selectUnblocked } from './selectUnblocked'

const EDIT_MEMBER = ['updateMember', { memberId: 'ana', changes: { email: 'ana@example.com' } }]
const SEND_INVOICE = ['sendInvoice', { invoiceId: 'invoice', memberId: 'ana' }]
const SEND_OTHER_INVOICE = ['sendInvoice', { invoiceId: 'other', memberId: 'ana' }]

it.each([
  ['a read waits for an earlier write', [EDIT_MEMBER, SEND_INVOICE], [0]],
  ['a write waits for an earlier read', [SEND_INVOICE, EDIT_MEMBER], [0]],
  ['two reads do not wait', [SEND_INVOICE, SEND_OTHER_INVOICE], [0, 1]],
])('of two commands that share a record, %s', (_, commands, expectedSequences) => {
  const entries = commands.map(([type, payload], sequence) =>
    createEntry({ businessId: 'shop', sequence, type, payload }),
  )

  expect(selectUnblocked(entries, 'user').map(({ sequence }) => sequence)).toEqual(
    expectedSequences,
  )
})

it.each(['createInvoice', 'createDeal', 'createMember', 'replyToTicket'])(
  'sends %s after a queued change to the business',
  (type) => {
    const entries = [
      createEntry({ businessId: 'shop', type: 'updateBusiness', payload: { changes: {} } }),
      createEntry({ businessId: 'shop', type, payload: createValidPayload(findCommand(type)) }),
    ]

    expect(selectUnblocked(entries, 'user').map((entry) => entry.type)).toEqual(['updateBusiness'])
  },
)
