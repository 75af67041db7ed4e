import type { ReactElement } from 'react'
import { Banner } from '@/components/Banner'
import { Deferred } from '@/components/Deferred'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { useRefreshControl } from '@/components/useRefreshControl'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'
import { useIsOnline } from '@/store/hooks/useSession'
import { DashboardMetrics } from './DashboardMetrics'
import { Greeting } from './Greeting'
import { QuickActions } from './QuickActions'
import { RecentActivity } from './RecentActivity'
import { RevenueChart } from './RevenueChart'
import { SetupChecklist } from './SetupChecklist'
import { StorefrontNotices } from './StorefrontNotices'
import { useDashboard } from './useDashboard'

export function DashboardScreen(): ReactElement {
  const { currency } = useBusiness()
  const canSetUp = usePermission('manageConnections')
  const isOnline = useIsOnline()
  const dashboard = useDashboard()
  const refreshControl = useRefreshControl(dashboard.refresh)
  return (
    <ScrollContent refreshControl={refreshControl}>
      <Greeting />
      {dashboard.hasError && isOnline && (
        <Banner
          tone="red"
          message="Some figures could not be updated."
          action={{ label: 'Try again', onPress: dashboard.refresh }}
        />
      )}
      {canSetUp && <SetupChecklist />}
      {canSetUp && <StorefrontNotices />}
      <DashboardMetrics dashboard={dashboard} />
      {dashboard.sales && <RevenueChart days={dashboard.sales.days} currency={currency} />}
      <Deferred>
        <Section title="Recent activity">
          <RecentActivity list={dashboard.activities} />
        </Section>
        <Section title="Quick actions">
          <QuickActions />
        </Section>
      </Deferred>
    </ScrollContent>
  )
}
