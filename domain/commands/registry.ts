import { aiCommands } from '../ai/commands'
import { businessCommands } from '../businesses/commands'
import { cartCommands } from '../carts/commands'
import { chatCommands } from '../chat/commands'
import { connectionCommands } from '../connections/commands'
import { dealCommands } from '../deals/commands'
import { eventCommands } from '../events/commands'
import { inboxCommands } from '../inbox/commands'
import { invoiceCommands } from '../invoices/commands'
import { mailCommands } from '../mail/commands'
import { memberCommands } from '../members/commands'
import { orderCommands } from '../orders/commands'
import { savedReplyCommands } from '../savedReplies/commands'
import { staffCommands } from '../staff/commands'
import { taskCommands } from '../tasks/commands'
import { ticketCommands } from '../tickets/commands'
import type { Command } from './command'

/** Every command that `runCommand` accepts. */
export const COMMANDS: Command[] = [
  ...aiCommands,
  ...businessCommands,
  ...cartCommands,
  ...chatCommands,
  ...connectionCommands,
  ...dealCommands,
  ...eventCommands,
  ...inboxCommands,
  ...invoiceCommands,
  ...mailCommands,
  ...memberCommands,
  ...orderCommands,
  ...savedReplyCommands,
  ...staffCommands,
  ...taskCommands,
  ...ticketCommands,
]

export function findCommand(type: string): Command | undefined {
  return COMMANDS.find((command) => command.type === type)
}
