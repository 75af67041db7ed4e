import { randomUUID } from 'node:crypto'
import { deleteTicket } from '@domain/tickets/commands'
import { MemoryStorage } from '@test/support/MemoryStorage'
import { Session } from '../session/Session'
import { CLEANUP_DELAY_MS, watchUnusedAttachments } from './watchUnusedAttachments'

const photo = { id: 'photo', fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 1 }

let session
let fileIds

beforeEach(async () => {
  jest.useFakeTimers()
  session = new Session({ userId: 'user', storage: new MemoryStorage(), createId: randomUUID })
  await session.drafts.save('shop', 'reply', { values: { attachments: [photo] } })
  fileIds = ['photo', 'orphan']
  watchUnusedAttachments(session, (isUnused) => {
    fileIds = fileIds.filter((id) => !isUnused(id))
  })
})

afterEach(() => jest.useRealTimers())

it('deletes unreferenced files at the start', () => {
  expect(fileIds).toEqual(['photo'])
})

it('deletes the file of a discarded draft, and spares one that was just picked', async () => {
  fileIds.push('justPicked')

  await session.drafts.remove('shop', 'reply')
  jest.advanceTimersByTime(CLEANUP_DELAY_MS)

  expect(fileIds).toEqual(['justPicked'])
})

it('keeps a file until its outbox entry is removed', async () => {
  await session.drafts.remove('shop', 'reply')
  await session.outbox.enqueue('shop', deleteTicket, { ticketId: 'ticket' }, { uploads: [photo] })
  jest.advanceTimersByTime(CLEANUP_DELAY_MS)
  expect(fileIds).toEqual(['photo'])

  session.outbox.remove(session.outbox.listEntries()[0].id)
  jest.advanceTimersByTime(CLEANUP_DELAY_MS)

  expect(fileIds).toEqual([])
})
