import type { Outbox } from './Outbox'

const MAX_IMMEDIATE_ENTRY_COUNT = 50
const SCAN_INTERVAL_MS = 250

export interface ScanScheduler {
  requestScan: () => void
  cancelScan: () => void
}

/**
 * Schedules work that visits every entry: at once for a short outbox, and otherwise throttled, so
 * that filling or draining a long one takes linear time.
 */
export function createScanScheduler(outbox: Outbox, scan: () => void): ScanScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined

  function cancelScan(): void {
    clearTimeout(timer)
    timer = undefined
  }

  function runScan(): void {
    cancelScan()
    scan()
  }

  function requestScan(): void {
    if (outbox.listEntries().length <= MAX_IMMEDIATE_ENTRY_COUNT) runScan()
    else timer ??= setTimeout(runScan, SCAN_INTERVAL_MS)
  }

  return { requestScan, cancelScan }
}
