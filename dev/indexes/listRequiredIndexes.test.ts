import { conversationsQuery } from '@domain/chat/queries'
import { invoicesByDueDateQuery } from '@domain/invoices/queries'
import { SERVER_COLLECTIONS } from '@test/support/collectionNames'
import { fieldOverrides, indexes } from '../../firestore.indexes.json'
import { listQueryIndexes, listRequiredIndexes } from './listRequiredIndexes'

function describeIndexes(query) {
  return listQueryIndexes(query).map(({ fields }) =>
    fields
      .map(({ fieldPath, order, arrayConfig }) => `${fieldPath} ${order ?? arrayConfig}`)
      .join(', '),
  )
}

it('has an index for every query that the app and the server can build (npm run indexes)', () => {
  expect(indexes).toEqual(listRequiredIndexes())
})

it('stays within the 200 composite indexes that every Firestore project may have', () => {
  expect(listRequiredIndexes().length).toBeLessThanOrEqual(200)
})

it('puts equality and array conditions before the sort field', () => {
  expect(
    describeIndexes(conversationsQuery({ businessId: 'b', kind: 'team', participantIds: 'u' })),
  ).toEqual([
    'businessId ASCENDING, kind ASCENDING, participantIds CONTAINS, lastMessageAt DESCENDING',
  ])
})

it('adds an index that covers the summed field', () => {
  expect(describeIndexes(invoicesByDueDateQuery({ businessId: 'b', status: ['sent'] }))).toEqual([
    'businessId ASCENDING, status ASCENDING, dueDate ASCENDING',
    'businessId ASCENDING, status ASCENDING, dueDate ASCENDING, amountDue ASCENDING',
  ])
})

it('has a TTL policy for each server-only collection with an expiry', () => {
  const ttlNames = fieldOverrides
    .filter(({ ttl }) => ttl)
    .map(({ collectionGroup }) => collectionGroup)
  const expiringNames = SERVER_COLLECTIONS.filter(({ timestampFields }) =>
    timestampFields.has('expiresAt'),
  ).map(({ name }) => name)

  expect(ttlNames).toEqual(expect.arrayContaining(expiringNames))
})
