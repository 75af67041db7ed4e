import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { pressControl } from './interactions'

export async function createTestSavedReply(business, overrides = {}) {
  const savedReplyId = randomUUID()
  const fields = { title: 'Thanks', body: 'Thank you!', channels: ['ticket'], ...overrides }
  await runCommand(business.owner, business.id, 'createSavedReply', { savedReplyId, ...fields })
  return savedReplyId
}

export async function openSavedReplies() {
  await pressControl('Settings')
  await pressControl('Saved replies')
}
