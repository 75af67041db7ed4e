import type { Command } from '../commands/command'

export const chatCommands: Command[] = []
