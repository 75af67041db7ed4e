import { getReport } from '@domain/reports/actions'
import type { ServerArea } from '@functions/core/area'
import { handleAction } from '@functions/core/commands/handlers'
import { monthSummaryCollection } from '@functions/core/database/monthSummaries'
import { readReport } from './readReport'
import { summarizeMonthJob } from './summarizeMonthJob'

export const reportsArea: ServerArea = {
  collections: [monthSummaryCollection],
  actionHandlers: [
    handleAction(getReport, (request, { server, businessId }) =>
      readReport(server.firestore, businessId, request),
    ),
  ],
  jobs: [summarizeMonthJob],
}
