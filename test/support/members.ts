import { randomUUID } from 'node:crypto'
import { runCommand } from '@dev/client/callables'
import { createTestEmail } from './builders'

/** Creates a member, with a unique address unless one is given, and returns the stored record. */
export async function createTestMember(business, overrides = {}) {
  const { records } = await runCommand(business.owner, business.id, 'createMember', {
    memberId: randomUUID(),
    name: 'Maria Member',
    email: createTestEmail(),
    tags: [],
    notes: '',
    ...overrides,
  })
  return records[0].record
}
