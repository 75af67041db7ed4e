import type { Command } from '../commands/command'

export const inboxCommands: Command[] = []
