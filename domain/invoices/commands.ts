import type { Command } from '../commands/command'

export const invoiceCommands: Command[] = []
