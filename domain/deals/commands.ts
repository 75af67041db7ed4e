import type { Command } from '../commands/command'

export const dealCommands: Command[] = []
