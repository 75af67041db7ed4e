import { Platform } from 'react-native'
import { SECOND_MS } from '@domain/core/values/time'
import { expo as appConfig } from '../../app.json'
import { reportError, sendErrorReport, setReportDestination } from './reportError'

/** How long a crash waits for its report to leave. */
const CRASH_REPORT_TIMEOUT_MS = 2 * SECOND_MS

/** React Native's types omit the members. Its own tracker runs in development builds only. */
declare const HermesInternal: {
  enablePromiseRejectionTracker?(options: {
    allRejections: boolean
    onUnhandled(id: number, error: unknown): void
  }): void
}

/** Sends reported errors, uncaught errors and unhandled rejections to the functions' log. */
export function startErrorReporting(functionsOrigin: string): void {
  const client = {
    platform: Platform.OS,
    osVersion: Platform.Version,
    appVersion: appConfig.version,
  }
  setReportDestination({ functionsOrigin, client })

  const defaultHandler = ErrorUtils.getGlobalHandler()
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void Promise.race([
      sendErrorReport('An error was not caught', error),
      new Promise((resolve) => setTimeout(resolve, CRASH_REPORT_TIMEOUT_MS)),
    ]).finally(() => defaultHandler(error, isFatal))
  })

  HermesInternal.enablePromiseRejectionTracker?.({
    allRejections: true,
    onUnhandled: (_, error) => reportError('A rejection was not handled', error),
  })
}
