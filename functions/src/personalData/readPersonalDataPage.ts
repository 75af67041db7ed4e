import { attachmentCollection } from '@domain/attachments/records'
import { cartCollection } from '@domain/carts/records'
import { chatMessageCollection, conversationCollection } from '@domain/chat/records'
import type { Collection, StoredRecord } from '@domain/core/records/collection'
import { dealCollection } from '@domain/deals/records'
import { emailMessageCollection, emailThreadCollection } from '@domain/inbox/records'
import { creditNoteCollection, invoiceCollection } from '@domain/invoices/records'
import { listVisibleAttachmentIds } from '@domain/mail/records'
import type { PersonalDataCursor, PersonalDataPage } from '@domain/members/actions'
import { activityCollection, memberCollection } from '@domain/members/records'
import { orderCollection } from '@domain/orders/records'
import { taskCollection } from '@domain/tasks/records'
import { ticketCollection, ticketMessageCollection } from '@domain/tickets/records'
import { scanRecords, type RecordScan } from '@functions/core/database/scanRecords'
import type { Transaction } from '@functions/core/database/Transaction'
import {
  createPerson,
  isPersonsRecord,
  listPersonScans,
  type Person,
  type PersonalRecord,
} from './person'

const MAX_PAGE_FILE_COUNT = 200
const MAX_PAGE_TEXT_LENGTH = 1_000_000

const COLLECTIONS: Collection<PersonalRecord>[] = [
  orderCollection,
  cartCollection,
  invoiceCollection,
  dealCollection,
  ticketCollection,
  emailThreadCollection,
  conversationCollection,
  activityCollection,
]

interface Children<R extends StoredRecord = StoredRecord> {
  collection: Collection<R>
  parentField: string
  listAttachmentIds(record: R): string[]
}

function defineChildren<R extends StoredRecord>(
  collection: Collection<R>,
  parentField: keyof R & string,
  listAttachmentIds: (record: R) => string[],
): Children<R> {
  return { collection, parentField, listAttachmentIds }
}

const CHILDREN_BY_PARENT = new Map<Collection, Children>([
  [ticketCollection, defineChildren(ticketMessageCollection, 'ticketId', listVisibleAttachmentIds)],
  [
    emailThreadCollection,
    defineChildren(emailMessageCollection, 'threadId', listVisibleAttachmentIds),
  ],
  [
    conversationCollection,
    defineChildren(chatMessageCollection, 'conversationId', (message) => message.attachmentIds),
  ],
  [invoiceCollection, defineChildren(creditNoteCollection, 'invoiceId', () => [])],
])

interface ExportEntry {
  directory: string
  record: StoredRecord
  attachmentIds: string[]
  cursor: PersonalDataCursor
}

/** One page of a member's records as JSON files. `reader` is never committed. */
export async function readPersonalDataPage(
  reader: Transaction,
  memberId: string,
  start: PersonalDataCursor | null,
): Promise<PersonalDataPage> {
  await reader.load(memberCollection, memberId)
  const member = reader.get(memberCollection, memberId)
  const files = start ? [] : [{ path: 'member.json', text: formatRecord(member) }]
  const attachmentIds: string[] = []
  let textLength = 0
  let cursor: PersonalDataCursor | null = null
  for await (const entry of readEntries(reader, createPerson(member), start)) {
    const text = formatRecord(entry.record)
    files.push({ path: `${entry.directory}/${entry.record.id}.json`, text })
    attachmentIds.push(...entry.attachmentIds)
    textLength += text.length
    if (files.length < MAX_PAGE_FILE_COUNT && textLength < MAX_PAGE_TEXT_LENGTH) continue
    cursor = entry.cursor
    break
  }
  await reader.loadAll(attachmentIds.map((id) => [attachmentCollection, id]))
  const attachments = attachmentIds
    .flatMap((id) => reader.find(attachmentCollection, id) ?? [])
    .map(({ id, fileName, mime, sizeBytes }) => ({ id, fileName, mime, sizeBytes }))
  return { files, attachments, cursor }
}

/** Every time field's name is `at` or ends in `At`. */
function formatRecord(record: StoredRecord): string {
  const formatValue = (key: string, value: unknown): unknown =>
    typeof value === 'number' && /^at$|At$/.test(key) ? new Date(value).toISOString() : value
  return JSON.stringify(record, formatValue, 2)
}

async function* readEntries(
  reader: Transaction,
  person: Person,
  start: PersonalDataCursor | null,
): AsyncGenerator<ExportEntry> {
  const scans: RecordScan<StoredRecord & { memberId?: string | null }>[] = [
    ...COLLECTIONS.flatMap((collection) => listPersonScans(collection, person)),
    { collection: taskCollection, filter: ['link.id', person.memberIds] },
  ]
  for (const [scanIndex, scan] of scans.entries()) {
    if (start && scanIndex < start.scanIndex) continue
    // The scan finds the cursor's record again, so a cursor cannot name another thread.
    const firstId = scanIndex === start?.scanIndex ? start.recordId : undefined
    for await (const records of scanRecords(reader.firestore, reader.businessId, {
      ...scan,
      firstId,
    })) {
      for (const record of records) {
        const { id: recordId, memberId = null } = record
        const isRepeat =
          scan.filter?.[0] !== 'memberId' && person.memberIds.includes(memberId ?? '')
        if (isRepeat || !(await isPersonsRecord(reader, person, { ...record, memberId }))) continue
        const cursor =
          start && recordId === firstId ? start : { scanIndex, recordId, childId: null }
        if (cursor !== start)
          yield { directory: scan.collection.name, record, attachmentIds: [], cursor }
        yield* readChildren(reader, scan.collection, cursor)
      }
    }
  }
}

async function* readChildren(
  { firestore, businessId }: Transaction,
  parent: Collection,
  cursor: PersonalDataCursor,
): AsyncGenerator<ExportEntry> {
  const children = CHILDREN_BY_PARENT.get(parent)
  if (!children) return
  const { collection, parentField, listAttachmentIds } = children
  const scan: RecordScan = {
    collection,
    filter: [parentField, [cursor.recordId]],
    afterId: cursor.childId,
  }
  for await (const records of scanRecords(firestore, businessId, scan)) {
    yield* records.map((record) => ({
      directory: `${parent.name}/${cursor.recordId}`,
      record,
      attachmentIds: listAttachmentIds(record),
      cursor: { ...cursor, childId: record.id },
    }))
  }
}
