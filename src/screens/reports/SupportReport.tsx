import type { ReactElement } from 'react'
import { sumFigures, type Figures } from '@domain/reports/figures'
import type { PeriodReport } from '@domain/reports/records'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { useStaffNames } from '@/components/useStaffNames'
import { FigureItem } from './FigureItem'
import { MetricCards } from './MetricCards'
import { createMetricFigure, SUPPORT_METRICS } from './metrics'
import { useOpenRecords } from './useOpenRecords'
import type { BusinessReport } from './useReports'

export function SupportReport(props: BusinessReport): ReactElement {
  const getStaffName = useStaffNames()
  const { current, comparison } = props.report
  const agentIds = new Set([...current.agents, ...comparison.agents].map(({ agentId }) => agentId))
  const sortedIds = [...agentIds].sort(
    (first, second) =>
      Number(first === null) - Number(second === null) ||
      getStaffName(first).localeCompare(getStaffName(second)),
  )
  return (
    <>
      <MetricCards {...props} metrics={SUPPORT_METRICS} />
      {sortedIds.map((id) => (
        <AgentSection {...props} key={String(id)} agentId={id} name={getStaffName(id)} />
      ))}
      <Text variant="caption" color="secondary">
        A ticket counts for the person it is assigned to, and a first reply for the person who wrote
        it. Reply times include nights and weekends. Spam and merged tickets are left out.
      </Text>
    </>
  )
}

interface AgentSectionProps extends BusinessReport {
  agentId: string | null
  name: string
}

function AgentSection({ business, report, agentId, name }: AgentSectionProps): ReactElement {
  const openRecords = useOpenRecords()
  const selectFigures = ({ agents }: PeriodReport): Figures =>
    sumFigures(agents.filter((agent) => agent.agentId === agentId))
  const figures = selectFigures(report.current)
  const previousFigures = selectFigures(report.comparison)
  return (
    <Section title={name}>
      <ListGroup>
        {SUPPORT_METRICS.map((metric) => (
          <FigureItem
            key={metric.label}
            title={metric.label}
            groupTitle={name}
            figure={createMetricFigure(metric, figures, previousFigures, business.currency)}
            onPress={() =>
              openRecords(business.id, {
                title: `${metric.label} · ${name}`,
                period: report.current.period,
                selection: { ...metric.selection, agentId },
              })
            }
          />
        ))}
      </ListGroup>
    </Section>
  )
}
