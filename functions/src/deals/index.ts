import { lockCurrency } from '@domain/businesses/lockCurrency'
import { createDeal } from '@domain/deals/commands'
import type { ServerArea } from '@functions/core/area'
import { handleCommand } from '@functions/core/commands/handlers'

export const dealsArea: ServerArea = {
  commandHandlers: [handleCommand(createDeal, (_, { transaction }) => lockCurrency(transaction))],
}
