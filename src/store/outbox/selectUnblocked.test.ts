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

  expect(selectUnblocked(entries).map(({ sequence }) => sequence)).toEqual(expectedSequences)
})
