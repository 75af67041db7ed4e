import type { Command } from '../commands/command'

export const taskCommands: Command[] = []
