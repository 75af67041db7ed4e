import { createBusiness } from '../../../domain/businesses/commands'
import type { ServerArea } from '../area'
import { handleCommand } from '../commands/handlers'
import { storeConnection } from '../connections/connectionSettings'
import { addMembership } from '../staff/addMembership'

export const businessesArea: ServerArea = {
  commandHandlers: [
    handleCommand(createBusiness, async (_, { transaction, caller, server }) => {
      await addMembership(transaction, caller, 'owner')
      for (const settings of server.defaultConnections) {
        await storeConnection(transaction, server.getMasterKey(), settings)
      }
    }),
  ],
}
