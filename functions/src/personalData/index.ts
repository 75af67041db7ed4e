import { exportPersonalData } from '@domain/members/actions'
import { eraseMember } from '@domain/members/commands'
import { memberCollection } from '@domain/members/records'
import type { ServerArea } from '@functions/core/area'
import { handleAction, handleCommand } from '@functions/core/commands/handlers'
import { Transaction } from '@functions/core/database/Transaction'
import { erasureCollection, erasureJob, startErasure } from './erasureJob'
import { rebuildMessageIndexJob } from './messageMentionSteps'
import { readPersonalDataPage } from './readPersonalDataPage'

export const personalDataArea: ServerArea = {
  collections: [erasureCollection],
  commandHandlers: [
    handleCommand(eraseMember, ({ memberId }, { transaction, previous }) =>
      startErasure(transaction, previous.get(memberCollection, memberId)),
    ),
  ],
  actionHandlers: [
    handleAction(exportPersonalData, ({ memberId, cursor }, { server, businessId }) =>
      readPersonalDataPage(new Transaction(server.firestore, businessId), memberId, cursor),
    ),
  ],
  jobs: [erasureJob, rebuildMessageIndexJob],
}
