import { exportMonthEnd } from '@domain/monthEnd/actions'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { Transaction } from '@functions/core/database/Transaction'
import { readMonthEndPage } from './readMonthEndPage'

export const monthEndArea: ServerArea = {
  actionHandlers: [
    handleAction(exportMonthEnd, async (request, { server: { firestore }, businessId }) => {
      const business = await new Transaction(firestore, businessId).loadBusiness()
      return readMonthEndPage(firestore, business, request)
    }),
  ],
}
