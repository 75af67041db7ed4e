import { getEmulatedFunctionsOrigin } from '@dev/addresses'
import { runSchedule } from '@dev/backend/schedules'
import {
  insertStoredRecords,
  listStoredRecords,
  readStoredRecord,
  updateStoredRecord,
} from '@dev/client/database'
import { fetchLocal } from '@dev/client/fetchLocal'
import { waitUntil } from '@dev/waitUntil'
import { attachmentCollection } from '@domain/attachments/records'
import { ticketMessageCollection } from '@domain/tickets/records'
import { createDownloadLink } from '@functions/attachments/downloadLinks'
import { jobCollection } from '@functions/core/jobs/job'
import { requestAttachment, uploadTestFile } from '../support/attachments'
import { createTestAgent, createTestBusiness } from '../support/builders'
import {
  createTestTicket,
  deleteTestTicket,
  listTicketMessages,
  sendTicketReply,
} from '../support/tickets'

const MEGABYTE = 1024 * 1024

let business
let owner

beforeEach(async () => {
  business = await createTestBusiness()
  owner = business.owner
})

async function uploadFile(overrides) {
  return (await uploadTestFile(owner, business.id, overrides)).id
}

/** Attaches the files to a reply on a new ticket, and returns that ticket. */
async function attachToTicket(attachmentIds, user = owner) {
  const ticket = await createTestTicket(business)
  await sendTicketReply(business, ticket, { attachmentIds }, user)
  return ticket
}

async function deleteTicketWithMessages(ticket) {
  await deleteTestTicket(business, ticket)
  await waitUntil(async () => (await listTicketMessages(ticket.id)).length === 0)
}

async function readDownloadStatus(user, id, businessId = business.id) {
  return (await requestAttachment(user, businessId, id)).status
}

async function waitForFileDeletion(storagePath) {
  const fields = { businessId: business.id, kind: 'deleteFiles', status: 'done' }
  await waitUntil(async () => {
    const jobs = await listStoredRecords(jobCollection, fields)
    return jobs.some(({ payload }) => payload.storagePaths.includes(storagePath))
  })
}

describe('an upload', () => {
  it.each([
    [0, 200],
    [20 * MEGABYTE, 200],
    [20 * MEGABYTE + 1, 413],
  ])('of %d bytes gets status %d', async (sizeBytes, expectedStatus) => {
    const content = Buffer.alloc(sizeBytes)

    expect((await uploadTestFile(owner, business.id, { content })).status).toBe(expectedStatus)
  })

  it('keeps its first content when it is repeated', async () => {
    const id = await uploadFile({ content: 'first' })

    expect((await uploadTestFile(owner, business.id, { id, content: 'second' })).status).toBe(200)
    expect(await (await requestAttachment(owner, business.id, id)).text()).toBe('first')
  })

  it('by a signed-out user gets status 401', async () => {
    expect((await uploadTestFile(null, business.id)).status).toBe(401)
  })

  it('by a user of another business gets status 403', async () => {
    const otherBusiness = await createTestBusiness()

    expect((await uploadTestFile(otherBusiness.owner, business.id)).status).toBe(403)
  })

  it('cannot be downloaded by a colleague while it is unclaimed', async () => {
    const agent = await createTestAgent(business)
    const id = await uploadFile()

    expect(await readDownloadStatus(agent, id)).toBe(403)
  })

  it('cannot be claimed by a colleague', async () => {
    const agent = await createTestAgent(business)
    const id = await uploadFile()

    await expect(attachToTicket([id], agent)).rejects.toMatchObject({ code: 'permission-denied' })
  })

  it('can be downloaded by a colleague once a message claims it', async () => {
    const agent = await createTestAgent(business)
    const id = await uploadFile()

    await attachToTicket([id])

    expect(await readDownloadStatus(agent, id)).toBe(200)
  })

  it('is deleted when no message has claimed it in time', async () => {
    const [expiredId, recentId] = [await uploadFile(), await uploadFile()]
    const { storagePath } = await readStoredRecord(attachmentCollection, expiredId)
    await updateStoredRecord(attachmentCollection, expiredId, { claimDueAt: Date.now() - 1 })

    await runSchedule('deleteUnusedUploads')

    await waitForFileDeletion(storagePath)
    expect(await readDownloadStatus(owner, expiredId)).toBe(404)
    expect(await readDownloadStatus(owner, recentId)).toBe(200)
  })
})

describe('a message', () => {
  it('cannot have 11 attachments', async () => {
    const ids = Array.from({ length: 11 }, (_, index) => `file${index}`)

    await expect(attachToTicket(ids)).rejects.toMatchObject({ code: 'invalid-argument' })
  })

  it('cannot claim the user’s upload to another business', async () => {
    const otherBusiness = await createTestBusiness({ owner })
    const { id } = await uploadTestFile(owner, otherBusiness.id)

    await expect(attachToTicket([id])).rejects.toMatchObject({ code: 'permission-denied' })
  })

  it('cannot forward a file whose readers exclude the user', async () => {
    const id = await uploadFile()
    await updateStoredRecord(attachmentCollection, id, { referenceCount: 1, readerIds: ['other'] })

    await expect(attachToTicket([id])).rejects.toMatchObject({ code: 'permission-denied' })
  })
})

describe('a download', () => {
  it.each(['text/html', 'image/svg+xml'])('of %s cannot run in a browser', async (mime) => {
    const id = await uploadFile({ fileName: 'page', mime })

    const { headers } = await requestAttachment(owner, business.id, id)

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-disposition': 'attachment; filename="page"',
      'content-security-policy': "sandbox; default-src 'none'",
      'x-content-type-options': 'nosniff',
    })
  })

  it('is refused to another business', async () => {
    const id = await uploadFile()
    await attachToTicket([id])
    const otherBusiness = await createTestBusiness()

    expect(await readDownloadStatus(otherBusiness.owner, id)).toBe(403)
    expect(await readDownloadStatus(otherBusiness.owner, id, otherBusiness.id)).toBe(404)
  })

  it.each([
    ['a valid', 'dev-master-key', undefined, 200],
    ['an expired', 'dev-master-key', 1, 410],
    ['a foreign', 'another-key', undefined, 410],
  ])('through %s link', async (_, masterKey, expiresAt, expectedStatus) => {
    const server = { getMasterKey: () => masterKey, getFunctionsOrigin: getEmulatedFunctionsOrigin }
    const attachment = { businessId: business.id, id: await uploadFile() }

    const response = await fetchLocal(createDownloadLink(server, attachment, expiresAt).url)

    expect(response.status).toBe(expectedStatus)
  })
})

describe('deleting a ticket', () => {
  it('deletes every page of its messages, and their files', async () => {
    const id = await uploadFile()
    const { storagePath } = await readStoredRecord(attachmentCollection, id)
    const ticket = await attachToTicket([id])
    const [message] = await listTicketMessages(ticket.id)
    const copies = Array.from({ length: 40 }, (_, index) => ({ ...message, id: `${id}-${index}` }))
    await insertStoredRecords(ticketMessageCollection, copies)

    await deleteTicketWithMessages(ticket)

    await waitForFileDeletion(storagePath)
    expect(await readDownloadStatus(owner, id)).toBe(404)
  })

  it('keeps a file that was forwarded', async () => {
    const id = await uploadFile({ content: 'forwarded' })
    const originalTicket = await attachToTicket([id])
    await attachToTicket([id])

    await deleteTicketWithMessages(originalTicket)

    expect(await (await requestAttachment(owner, business.id, id)).text()).toBe('forwarded')
  })
})
