import { randomUUID } from 'node:crypto'
import { deleteTicket } from '@domain/tickets/commands'
import { MemoryStorage } from '@test/support/MemoryStorage'
import { UnreachableError } from '../Backend'
import { Outbox } from '../outbox/Outbox'
import { UserStorage } from '../UserStorage'
import { AttachmentUploader } from './AttachmentUploader'

let outbox
let entry
let uploadAttachment
let uploader

beforeEach(async () => {
  outbox = new Outbox(new UserStorage(new MemoryStorage(), 'user'), randomUUID)
  const uploads = ['first', 'second'].map((id) => ({ id, fileName: id, mime: '', sizeBytes: 1 }))
  await outbox.enqueue('shop', deleteTicket, { ticketId: 'ticket' }, { uploads })
  entry = outbox.listEntries()[0]
  uploadAttachment = jest.fn().mockResolvedValue()
  uploader = new AttachmentUploader(outbox, { uploadAttachment })
})

it('resumes at the file whose upload failed', async () => {
  uploadAttachment.mockResolvedValueOnce().mockRejectedValueOnce(new UnreachableError())
  await expect(uploader.uploadAll(entry)).rejects.toThrow(UnreachableError)

  await uploader.uploadAll(entry)

  const uploadedIds = uploadAttachment.mock.calls.map(([{ attachment }]) => attachment.id)
  expect(uploadedIds).toEqual(['first', 'second', 'second'])
})

it('rejects when the entry is discarded during an upload', async () => {
  uploadAttachment.mockImplementation(async () => outbox.remove(entry.id))

  await expect(uploader.uploadAll(entry)).rejects.toThrow()
  expect(uploadAttachment).toHaveBeenCalledTimes(1)
})

it('aborts a stalled upload when the entry is sent again', async () => {
  uploadAttachment.mockReturnValueOnce(new Promise(() => undefined))
  void uploader.uploadAll(entry)

  await uploader.uploadAll(entry)

  expect(uploadAttachment.mock.calls[0][0].signal.aborted).toBe(true)
})
