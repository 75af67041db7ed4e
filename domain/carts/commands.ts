import type { Command } from '../commands/command'

export const cartCommands: Command[] = []
