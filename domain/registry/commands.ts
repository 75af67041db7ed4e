import { aiCommands } from '@domain/ai/commands'
import { awayCommands } from '@domain/away/commands'
import { blockedSenderCommands } from '@domain/blockedSenders/commands'
import { businessCommands } from '@domain/businesses/commands'
import { cartCommands } from '@domain/carts/commands'
import { chatCommands } from '@domain/chat/commands'
import { connectionCommands } from '@domain/connections/commands'
import type { Command } from '@domain/core/commands/command'
import { dealCommands } from '@domain/deals/commands'
import { eventCommands } from '@domain/events/commands'
import { failureCommands } from '@domain/failures/commands'
import { inboxCommands } from '@domain/inbox/commands'
import { invoiceCommands } from '@domain/invoices/commands'
import { mailCommands } from '@domain/mailThreads/commands'
import { memberCommands } from '@domain/members/commands'
import { orderActionCommands } from '@domain/orderActions/commands'
import { orderThreadCommands } from '@domain/orderThreads/commands'
import { savedReplyCommands } from '@domain/savedReplies/commands'
import { staffCommands } from '@domain/staff/commands'
import { taskCommands } from '@domain/tasks/commands'
import { ticketCommands } from '@domain/tickets/commands'

/** Every command that `runCommand` accepts. */
export const COMMANDS: Command[] = [
  ...aiCommands,
  ...awayCommands,
  ...blockedSenderCommands,
  ...businessCommands,
  ...cartCommands,
  ...chatCommands,
  ...connectionCommands,
  ...dealCommands,
  ...eventCommands,
  ...failureCommands,
  ...inboxCommands,
  ...invoiceCommands,
  ...mailCommands,
  ...memberCommands,
  ...orderActionCommands,
  ...orderThreadCommands,
  ...savedReplyCommands,
  ...staffCommands,
  ...taskCommands,
  ...ticketCommands,
]

export function findCommand(type: string): Command | undefined {
  return COMMANDS.find((command) => command.type === type)
}
