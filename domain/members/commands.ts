import type { Command } from '../commands/command'

export const memberCommands: Command[] = []
