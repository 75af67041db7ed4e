import { findCommand } from '@domain/registry/commands'
import { createValidPayload } from '@test/support/commandPayloads'
import { DependencyGraph } from './DependencyGraph'
import { createEntry } from './outboxEntry'

const EDIT_MEMBER = {
  type: 'updateMember',
  payload: { memberId: 'ana', changes: { email: 'ana@example.com' } },
}
const EDIT_BUSINESS = { type: 'updateBusiness', payload: { changes: {} } }
const SEND_INVOICE = { type: 'sendInvoice', payload: { invoiceId: 'invoice', memberId: 'ana' } }
const SEND_OTHER_INVOICE = { type: 'sendInvoice', payload: { invoiceId: 'other', memberId: 'ana' } }

function markRefused(entry) {
  return { ...entry, status: 'refused' }
}

function listUnblockedIndexes(commands) {
  const entries = commands.map((fields, index) =>
    createEntry({ id: String(index), businessId: 'shop', ...fields }),
  )
  return [...new DependencyGraph(entries, 'user').listUnblockedIds()].map(Number)
}

it.each([
  ['a read waits for an earlier write', [EDIT_MEMBER, SEND_INVOICE], [0]],
  ['a write waits for an earlier read', [SEND_INVOICE, EDIT_MEMBER], [0]],
  ['two reads do not wait', [SEND_INVOICE, SEND_OTHER_INVOICE], [0, 1]],
  ['a read waits for a refused write', [markRefused(EDIT_MEMBER), SEND_INVOICE], []],
  ['a write does not wait for a refused read', [markRefused(SEND_INVOICE), EDIT_MEMBER], [1]],
  [
    'nothing waits for a refusal of format version 1',
    [{ ...markRefused(EDIT_MEMBER), formatVersion: 1 }, SEND_INVOICE],
    [1],
  ],
])('of two commands that share a record, %s', (_, commands, expectedIndexes) => {
  expect(listUnblockedIndexes(commands)).toEqual(expectedIndexes)
})

it.each(['createInvoice', 'createDeal', 'createMember', 'replyToTicket'])(
  'sends %s after a queued change to the business',
  (type) => {
    const payload = createValidPayload(findCommand(type))

    expect(listUnblockedIndexes([EDIT_BUSINESS, { type, payload }])).toEqual([0])
  },
)
