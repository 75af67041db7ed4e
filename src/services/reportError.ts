import { describeError, type AppErrorReport } from '@domain/core/errors/describeError'
import { HOUR_MS } from '@domain/core/values/time'

const MAX_REPORTS_PER_HOUR = 10

interface ReportDestination {
  functionsOrigin: string
  client: Pick<AppErrorReport, 'platform' | 'osVersion' | 'appVersion'>
}

let destination: ReportDestination | undefined
const sentAtByBody = new Map<string, number>()

/** From this call on, each reported error is also sent to the functions' log. */
export function setReportDestination(newDestination: ReportDestination): void {
  destination = newDestination
  sentAtByBody.clear()
}

/** Sends each distinct report at most once an hour. It never rejects. */
export async function sendErrorReport(description: string, error: unknown): Promise<void> {
  if (!destination) return
  const report: AppErrorReport = {
    description,
    ...destination.client,
    causes: describeError(error),
  }
  const body = JSON.stringify(report)
  for (const [sentBody, sentAt] of sentAtByBody) {
    if (Date.now() - sentAt >= HOUR_MS) sentAtByBody.delete(sentBody)
  }
  if (sentAtByBody.has(body) || sentAtByBody.size >= MAX_REPORTS_PER_HOUR) return
  sentAtByBody.set(body, Date.now())
  await fetch(`${destination.functionsOrigin}/reportAppError`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body,
  }).catch(() => undefined)
}

/** Reports an unexpected error from which the app recovered. `description` holds no user data. */
export function reportError(description: string, error: unknown): void {
  console.error(description, error)
  void sendErrorReport(description, error)
}
