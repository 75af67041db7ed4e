import type { Command } from '../commands/command'

export const ticketCommands: Command[] = []
