import { randomUUID } from 'node:crypto'
import { runCommand } from '../../client/callables'
import type { Seeder } from '../seeder'

export const seed: Seeder = async ({ id, owner }) => {
  const email = 'ingrid.solberg@example.com'
  await runCommand(owner, id, 'inviteStaff', { inviteId: randomUUID(), email })
}
