import { exportRecords, importMembers } from '@domain/dataTransfer/actions'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { runTransaction } from '@functions/core/database/runTransaction'
import { Transaction } from '@functions/core/database/Transaction'
import { importMemberRows } from './importMemberRows'
import { readExportPage } from './readExportPage'

export const dataTransferArea: ServerArea = {
  actionHandlers: [
    handleAction(importMembers, ({ rows, ...options }, { server, businessId }) =>
      runTransaction(server.firestore, businessId, (transaction) =>
        importMemberRows(transaction, rows, options),
      ),
    ),
    handleAction(exportRecords, async (request, { server: { firestore }, businessId }) => {
      const business = await new Transaction(firestore, businessId).loadBusiness()
      return readExportPage(firestore, business, request)
    }),
  ],
}
