import type { ReactElement } from 'react'
import { MetricCard, MetricGrid, type Figure } from '@/components/MetricCard'
import {
  createChange,
  createCountFigure,
  createMoneyFigure,
  getFigurePlaceholder,
} from '@/components/metricFigures'
import { openSection } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import type { OrderPeriod } from '@/screens/orders/orderFilter'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useIsOnline } from '@/store/hooks/useSession'
import type { Dashboard } from './useDashboard'

const CHANGE_SUFFIXES = { today: 'vs yesterday', month: 'vs last month' }
const TICKET_CAPTIONS = { zero: 'Nobody is waiting', other: 'Awaiting a reply' }
const TASK_CAPTIONS = { zero: 'Nothing is late', other: 'Across the team' }

interface DashboardMetricsProps {
  dashboard: Dashboard
}

export function DashboardMetrics({ dashboard }: DashboardMetricsProps): ReactElement {
  const navigation = useAppNavigation()
  const { currency } = useBusiness()
  const placeholder = getFigurePlaceholder(useIsOnline(), dashboard.hasError)

  function createSalesFigure(period: OrderPeriod): Figure | undefined {
    const sales = dashboard.sales?.[period]
    const aggregate = sales && { count: sales.orderCount, sum: sales.revenue }
    const figure = createMoneyFigure(aggregate, currency, 'order')
    const previousRevenue = dashboard.previousRevenue[period]
    const change = createChange(sales?.revenue, previousRevenue, 'up', CHANGE_SUFFIXES[period])
    return figure && { ...figure, change }
  }

  return (
    <MetricGrid>
      <MetricCard
        label="Today"
        icon="cash-outline"
        tone="green"
        figure={createSalesFigure('today')}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'orders', 'today')}
      />
      <MetricCard
        label="This month"
        icon="trending-up"
        tone="green"
        figure={createSalesFigure('month')}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'orders', 'month')}
      />
      <MetricCard
        label="Unpaid invoices"
        icon="document-text-outline"
        tone="purple"
        figure={createMoneyFigure(dashboard.unpaidInvoices, currency, 'invoice')}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'invoices', 'unpaid')}
      />
      <MetricCard
        label="Active carts"
        icon="cart-outline"
        tone="amber"
        figure={createMoneyFigure(dashboard.activeCarts, currency, 'cart')}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'carts', 'active')}
      />
      <MetricCard
        label="Open tickets"
        icon="help-buoy-outline"
        tone="blue"
        figure={createCountFigure(dashboard.openTickets, TICKET_CAPTIONS)}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'tickets', 'open')}
      />
      <MetricCard
        label="Overdue tasks"
        icon="alarm-outline"
        tone="red"
        figure={createCountFigure(dashboard.overdueTasks, TASK_CAPTIONS)}
        placeholder={placeholder}
        onPress={() => openSection(navigation, 'tasks', 'overdue')}
      />
    </MetricGrid>
  )
}
