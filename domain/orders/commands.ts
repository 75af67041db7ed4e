import type { Command } from '../commands/command'

export const orderCommands: Command[] = []
