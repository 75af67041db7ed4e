import type { ReactElement } from 'react'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { FigureItem } from './FigureItem'
import { createMetricFigure, type Metric } from './metrics'
import { useOpenRecords } from './useOpenRecords'
import type { BusinessReport } from './useReports'

interface BusinessComparisonProps {
  reports: BusinessReport[]
  metrics: Metric[]
}

/** Shows each metric for every business, in that business's own currency. */
export function BusinessComparison({ reports, metrics }: BusinessComparisonProps): ReactElement[] {
  const openRecords = useOpenRecords()
  return metrics.map((metric) => {
    const { label: title, selection } = metric
    return (
      <Section key={title} title={title}>
        <ListGroup>
          {reports.map(({ business: { id, name, currency }, report: { current, comparison } }) => (
            <FigureItem
              key={id}
              title={name}
              groupTitle={title}
              figure={createMetricFigure(metric, current.totals, comparison.totals, currency)}
              onPress={() => openRecords(id, { title, period: current.period, selection })}
            />
          ))}
        </ListGroup>
      </Section>
    )
  })
}
