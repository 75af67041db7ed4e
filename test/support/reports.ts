import { runAction } from '@functions/core/commands/runAction'
import { processJob } from '@functions/core/jobs/processJob'
import { reportsArea } from '@functions/reports'
import { OWNER } from './isolatedShop'

export function buildPeriod(firstDay, lastDay = firstDay) {
  return { firstDay, lastDay }
}

export function requestReport(server, businessId, payload) {
  const request = { businessId, type: 'getReport', payload }
  return runAction(server, reportsArea.actionHandlers, OWNER, request)
}

/** Runs the queued summary jobs, and returns how many there were. */
export async function runSummaryJobs(server, businessId) {
  const { docs } = await server.firestore
    .collection('jobs')
    .where('businessId', '==', businessId)
    .where('kind', '==', 'summarizeMonth')
    .where('status', '==', 'pending')
    .get()
  await Promise.all(docs.map(({ id }) => processJob(server, reportsArea.jobs, businessId, id)))
  return docs.length
}

export async function readCurrentReport(server, businessId, payload) {
  const report = await requestReport(server, businessId, payload)
  if (report.pendingMonths.length === 0) return report
  await runSummaryJobs(server, businessId)
  return requestReport(server, businessId, payload)
}
