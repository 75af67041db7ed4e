import { listToolsForRecord } from '@domain/ai/tools'
import { ticketCollection } from '@domain/tickets/records'
import { runAction } from '../../client/callables'
import { listStoredRecords } from '../../client/database'
import type { Seeder } from '../seeder'

export const seed: Seeder = async ({ id, owner }) => {
  const [ticket] = await listStoredRecords(ticketCollection, { businessId: id, status: 'open' })
  if (ticket) {
    for (const tool of listToolsForRecord('ticket')) {
      await runAction(owner, id, 'runAiTool', { tool, link: { kind: 'ticket', id: ticket.id } })
    }
  }
  await runAction(owner, id, 'runAiTool', { tool: 'dailyDigest' })
}
