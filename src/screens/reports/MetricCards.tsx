import type { ReactElement } from 'react'
import { MetricCard, MetricGrid } from '@/components/MetricCard'
import { createMetricFigure, type Metric } from './metrics'
import { useOpenRecords } from './useOpenRecords'
import type { BusinessReport } from './useReports'

interface MetricCardsProps extends BusinessReport {
  metrics: Metric[]
}

export function MetricCards({ business, report, metrics }: MetricCardsProps): ReactElement {
  const openRecords = useOpenRecords()
  const { period, totals } = report.current
  return (
    <MetricGrid>
      {metrics.map((metric) => {
        const { label, icon, tone, selection } = metric
        return (
          <MetricCard
            key={label}
            label={label}
            icon={icon}
            tone={tone}
            figure={createMetricFigure(metric, totals, report.comparison.totals, business.currency)}
            onPress={() => openRecords(business.id, { title: label, period, selection })}
          />
        )
      })}
    </MetricGrid>
  )
}
