import type { Command } from '../commands/command'

export const eventCommands: Command[] = []
