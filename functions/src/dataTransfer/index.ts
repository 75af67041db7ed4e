import { exportRecords, importMembers } from '../../../domain/dataTransfer/actions'
import type { ServerArea } from '../area'
import { handleAction } from '../commands/handlers'
import { runTransaction } from '../database/runTransaction'
import { Transaction } from '../database/Transaction'
import { importMemberRows } from './importMemberRows'
import { readExportPage } from './readExportPage'

export const dataTransferArea: ServerArea = {
  actionHandlers: [
    handleAction(importMembers, ({ rows, isPreview }, { server, businessId }) =>
      runTransaction(server.firestore, businessId, (transaction) =>
        importMemberRows(transaction, rows, isPreview),
      ),
    ),
    handleAction(exportRecords, async (request, { server: { firestore }, businessId }) => {
      const business = await new Transaction(firestore, businessId).loadBusiness()
      return readExportPage(firestore, business, request)
    }),
  ],
}
