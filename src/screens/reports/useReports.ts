import { useFocusEffect } from '@react-navigation/native'
import { useCallback, useRef, useState } from 'react'
import { AppState } from 'react-native'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import type { Business } from '@domain/core/tenancy/business'
import { getDay } from '@domain/core/values/time'
import { cachedReportCollection, type Report } from '@domain/reports/records'
import { getListStatus, type ListStatus } from '@/store/hooks/useRecordList'
import { useIsOnline, useSession } from '@/store/hooks/useSession'
import { loadReport } from './loadReport'
import { createReportRequest, getReportId, type ReportSelection } from './reportSelection'

export interface BusinessReport {
  business: Business
  report: Report
}

export interface ReportsState {
  /** Leaves out a business whose report has never been loaded in full on this phone. */
  reports: BusinessReport[]
  pendingMonthCount: number
  status: ListStatus
  /** Never rejects. */
  refresh: () => Promise<void>
}

/**
 * The cached reports, loaded again on focus, on reconnect and when the app returns to the
 * foreground. Both arguments must keep their identity between renders.
 */
export function useReports(businesses: Business[], selection: ReportSelection): ReportsState {
  const session = useSession()
  const isOnline = useIsOnline()
  const [hasError, setHasError] = useState(false)
  const controller = useRef<AbortController>(undefined)
  const reportId = getReportId(selection)
  const records = useStore(
    session.records.state,
    useShallow(() =>
      businesses.map(({ id }) => session.records.findRecord(id, cachedReportCollection, reportId)),
    ),
  )

  const refresh = useCallback(async () => {
    controller.current?.abort()
    controller.current = new AbortController()
    const { signal } = controller.current
    setHasError(false)
    const loads = businesses.map(({ id: businessId, timeZone }) => {
      const request = createReportRequest(selection, getDay(Date.now(), timeZone))
      return loadReport(session, { businessId, reportId, request }, signal)
    })
    await Promise.all(loads).catch(() => signal.aborted || setHasError(true))
  }, [session, businesses, selection, reportId])

  useFocusEffect(
    useCallback(() => {
      if (!isOnline) return undefined
      void refresh()
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') void refresh()
      })
      return () => {
        subscription.remove()
        controller.current?.abort()
      }
    }, [isOnline, refresh]),
  )

  const reports = businesses.flatMap((business, index) => {
    const report = records[index]
    return report?.hasAllMonths ? [{ business, report }] : []
  })
  const isLoaded = reports.length === businesses.length
  const status = getListStatus({ isLoaded, hasError: hasError && isOnline, isOnline })
  const pendingMonths = new Set(records.flatMap((report) => report?.pendingMonths ?? []))
  return { reports, pendingMonthCount: pendingMonths.size, status, refresh }
}
