import { blockSender, unblockSender } from '@domain/blockedSenders/commands'
import { blockedSenderCollection } from '@domain/blockedSenders/records'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'
import { unblockAddress } from './blockList'

export const blockedSendersArea: ServerArea = {
  commandHandlers: [
    // The new entry replaces any stored one.
    handleCommand(blockSender, ({ email }, { transaction }) => unblockAddress(transaction, email)),
    handleCommand(unblockSender, async ({ blockedSenderId }, { transaction, previous }) => {
      const sender = previous.find(blockedSenderCollection, blockedSenderId)
      if (sender) await unblockAddress(transaction, sender.email)
    }),
  ],
}
