import { listStoredRecords, updateStoredRecord } from '@dev/client/database'
import { transferUsageCollection } from '@functions/core/limits/transferQuota'
import { requestAttachment, uploadTestFile } from '../support/attachments'
import { createTestAgent, createTestBusiness } from '../support/builders'

let business
let agent
let attachmentId
let usageRecords

beforeAll(async () => {
  business = await createTestBusiness()
  agent = await createTestAgent(business)
  attachmentId = (await uploadTestFile(agent, business.id, { content: '12345' })).id
  await requestAttachment(agent, business.id, attachmentId)
  usageRecords = (await listStoredRecords(transferUsageCollection, {})).filter(({ id }) =>
    id.startsWith(business.owner.id),
  )
  for (const { id } of usageRecords) {
    await updateStoredRecord(transferUsageCollection, id, { byteCount: 10 * 1024 ** 3 })
  }
})

it('counts an agent’s upload and download against the owner', () => {
  expect(usageRecords.map(({ byteCount }) => byteCount)).toEqual([5, 5])
})

it('responds to an upload beyond the quota with 429', async () => {
  expect((await uploadTestFile(agent, business.id)).status).toBe(429)
})

it('responds to a download beyond the quota with the time until it ends', async () => {
  const response = await requestAttachment(agent, business.id, attachmentId)

  expect(await response.json()).toMatchObject({
    code: 'resource-exhausted',
    retryAfterSeconds: expect.any(Number),
  })
})
