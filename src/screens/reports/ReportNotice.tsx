import type { ReactElement } from 'react'
import { formatCount } from '@domain/core/values/text'
import { formatDateTime } from '@domain/core/values/timeFormat'
import { Banner } from '@/components/Banner'
import { useIsOnline } from '@/store/hooks/useSession'
import type { ReportsState } from './useReports'

interface ReportNoticeProps {
  state: ReportsState
  businessCount: number
}

/** Says why the figures on the screen may be outdated or incomplete. */
export function ReportNotice({ state, businessCount }: ReportNoticeProps): ReactElement | null {
  const isOnline = useIsOnline()
  const { reports, pendingMonthCount, status, refresh } = state
  if (isOnline && status !== 'error' && pendingMonthCount > 0) {
    const message = `Updating ${formatCount(pendingMonthCount, 'month')} of figures…`
    return <Banner tone="blue" icon="sync" message={message} />
  }
  if (reports.length === 0) return null

  const savedAt = Math.min(...reports.map(({ report }) => report.generatedAt))
  const isComplete = pendingMonthCount === 0 && reports.length === businessCount
  const savedText = `${isComplete ? 'Figures' : 'Incomplete figures'} from ${formatDateTime(savedAt)}.`
  if (!isOnline) return <Banner tone="neutral" icon="time-outline" message={savedText} />
  if (status === 'error') {
    const action = { label: 'Try again', onPress: refresh }
    return <Banner tone="red" message={`Could not update. ${savedText}`} action={action} />
  }
  return isComplete ? null : <Banner tone="blue" icon="sync" message="Loading more businesses…" />
}
