import type { Command } from '../commands/command'

export const mailCommands: Command[] = []
