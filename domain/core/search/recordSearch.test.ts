import { invoiceCollection } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { ticketCollection } from '@domain/tickets/records'
import { findSimilarRecords } from '@/screens/members/findSimilarRecords'
import { defineSearchQuery } from '../query/defineSearchQuery'
import { evaluateQuery } from '../query/evaluateQuery'
import { filterBySearch } from './filterBySearch'
import { parseSearchInput, removeRecordLabel } from './searchInput'
import { splitSearchWords } from './searchText'
import { listSimilarNameTerms } from './similarNameTerms'

const DEFAULT_FIELDS = {
  businessId: 'shop',
  tags: [],
  otherEmails: [],
  shipments: [],
  trackingNumber: null,
}

/** The record `oldest`, behind more than a page of records with `otherFields`. */
function buildRecords(oldestFields, otherFields) {
  return Array.from({ length: 40 }, (_, index) => ({
    ...DEFAULT_FIELDS,
    ...(index === 0 ? { id: 'oldest', ...oldestFields } : { id: `${index}`, ...otherFields }),
    createdAt: index,
  }))
}

function readFirstPages(collection, records, terms) {
  return terms.filter(Boolean).flatMap((term) => {
    const query = defineSearchQuery(collection)({ businessId: 'shop', term })
    return evaluateQuery(query, records).slice(0, query.limit)
  })
}

/** The id of the first result on a phone whose cache is empty. */
function findBestId(collection, records, text) {
  const input = parseSearchInput(removeRecordLabel(text, collection.noun), 'US')
  const terms = [input.phraseTerm, input.wordTerm, input.codeTerm]
  const candidates = readFirstPages(collection, records, terms)
  return filterBySearch(collection, candidates, input.words, input.phoneDigits)[0]?.id
}

it.each([
  ['Order #1042', orderCollection, { reference: '#1042' }, { reference: '#10425' }],
  ['order no. 1042', orderCollection, { reference: '1042' }, { reference: '10425' }],
  ['Order WC-2027-15', orderCollection, { reference: 'WC-2027-15' }, { reference: 'WC-2027-16' }],
  ['Ticket #7', ticketCollection, { number: 7 }, { number: 71 }],
  ['Invoice INV-0012', invoiceCollection, { number: 'INV-0012' }, { number: 'INV-0120' }],
  ['Invoice #12', invoiceCollection, { number: 'INV-0012' }, { number: 'INV-0120' }],
])('finds %s as the app prints it', (text, collection, oldestFields, otherFields) => {
  expect(findBestId(collection, buildRecords(oldestFields, otherFields), text)).toBe('oldest')
})

it('does not take "Order #1042" for the number of a ticket', () => {
  const tickets = buildRecords({ number: 1042 }, { number: 1 })

  expect(findBestId(ticketCollection, tickets, 'Order #1042')).toBeUndefined()
})

it('ranks a ticket’s own number over the same number in a newer subject', () => {
  const tickets = buildRecords({ number: 7 }, { number: 8, subject: '7 mugs' }).slice(0, 2)

  expect(findBestId(ticketCollection, tickets, 'Ticket #7')).toBe('oldest')
})

it.each([
  ['1Z999AA10123456784', '1z999aa10123456784'],
  ['1Z999AA10123456784', '1Z 999 AA1 01 2345 6784'],
  ['1Z 999 AA1 01 2345 6784', '1Z999AA10123456784'],
  ['00340434161094042557', '00340434161094042557'],
  ['00340434161094042557', '0034 0434 1610 9404 2557'],
  ['9400111899223197428490', '9400 1118 9922 3197 4284 90'],
  ['RR123456785GB', 'RR 1234 5678 5 GB'],
])('finds the tracking number %s typed as %s', (trackingNumber, text) => {
  const orders = buildRecords({ trackingNumber }, { trackingNumber: '1Z999AA10123450000' })

  expect(findBestId(orderCollection, orders, text)).toBe('oldest')
})

it('finds the tracking number of an earlier parcel', () => {
  const shipments = [{ trackingNumber: 'JD0146000' }, { trackingNumber: 'JD0146999' }]
  const orders = buildRecords({ shipments, trackingNumber: 'JD0146999' }, {})

  expect(findBestId(orderCollection, orders, 'JD0146000')).toBe('oldest')
})

it.each([
  ['返品', '注文1042の返品について'],
  ['1042', '注文1042の返品について'],
  ['１０４２の返品', '注文1042の返品について'],
  ['返品について', '注文1042の返品について'],
  ['ﾏｸﾞｶｯﾌﾟ', '【至急】青いマグカップが割れました'],
  ['退货', '我想申请退货，谢谢'],
  ['吉', '𠮷田さんと吉野さん'],
  ['คืนสินค้า', 'ต้องการคืนสินค้าครับ'],
])('finds %s inside %s', (text, subject) => {
  const tickets = buildRecords({ subject }, { subject: '注文について' })

  expect(findBestId(ticketCollection, tickets, text)).toBe('oldest')
})

it.each([
  ['Hugo Novack', 'Hugo Nielsen'],
  ['Hugo Nvoak', 'Hugo Berg'],
  ['Hugo Movak', 'Anna Berg'],
  ['Hgo Novak', 'Anna Novak'],
  ['Novack Hugo', 'Hugo Berg'],
  ['Hugho Novack', 'Anna Berg'],
  ['Novack', 'Anna Novotny'],
])('finds Hugo Novak as %s behind a page of members named %s', (text, otherName) => {
  const members = buildRecords({ name: 'Hugo Novak' }, { name: otherName })
  const words = splitSearchWords(text)

  const candidates = readFirstPages(memberCollection, members, listSimilarNameTerms(words))

  expect(findSimilarRecords(memberCollection, candidates, words)[0].name).toBe('Hugo Novak')
})

it.each(['', 'Hug', 'Order 1042'])('looks for no name that is spelled like "%s"', (text) => {
  expect(listSimilarNameTerms(splitSearchWords(text))).toEqual([])
})
