import { randomUUID } from 'node:crypto'
import { runCommand } from '../../client/callables'
import type { Seeder } from '../seeder'

const REPLIES = [
  {
    title: 'Damaged in transit',
    body: 'Hi {{customer}},\n\nI’m sorry your order arrived damaged. A replacement ships today, and there’s no need to send anything back.\n\n{{agent}}\n{{business}}',
    channels: ['ticket', 'chat'],
  },
  {
    title: 'Order on its way',
    body: 'Hi {{customer}}, your order from {{business}} has shipped and should arrive in 2 to 4 days.',
    channels: ['ticket', 'chat', 'sms'],
  },
  {
    title: 'Returns',
    body: 'Hi {{customer}},\n\nYou can return anything unused within 30 days. Reply with your order number and we’ll send a prepaid label.\n\n{{agent}}',
    channels: ['ticket'],
  },
  {
    title: 'Tracking link',
    body: 'Hi {{customer}}, you can follow order {{order}} here: {{tracking_link}}',
    channels: ['ticket', 'chat', 'sms'],
  },
]

export const seed: Seeder = async ({ id, owner }) => {
  for (const reply of REPLIES) {
    await runCommand(owner, id, 'createSavedReply', { savedReplyId: randomUUID(), ...reply })
  }
}
