import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { expandToMonths } from '@domain/reports/periods'
import { Card } from '@/components/Card'
import { ListGroup } from '@/components/ListGroup'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import { FigureItem } from './FigureItem'
import { formatMonths } from './reportFormat'
import { useOpenRecords } from './useOpenRecords'
import type { BusinessReport } from './useReports'

const RANKINGS = {
  soldProduct: { field: 'soldProducts', title: 'Best sellers', verb: 'sold' },
  refundedProduct: { field: 'refundedProducts', title: 'Most refunded', verb: 'refunded' },
} as const

interface ProductRankingProps extends BusinessReport {
  kind: keyof typeof RANKINGS
}

export function ProductRanking({ business, report, kind }: ProductRankingProps): ReactElement {
  const openRecords = useOpenRecords()
  const { field, title, verb } = RANKINGS[kind]
  const period = expandToMonths(report.current.period)
  return (
    <Section title={`${title} · ${formatMonths(period)}`}>
      {report[field].length === 0 ? (
        <Card>
          <Text color="secondary">No products were {verb}.</Text>
        </Card>
      ) : (
        <ListGroup>
          {report[field].map(({ key, name, qty, amount }) => (
            <FigureItem
              key={key}
              title={name}
              groupTitle={title}
              figure={{
                value: `${qty.toLocaleString()} ${verb}`,
                caption: formatMoney(amount, business.currency),
              }}
              onPress={() =>
                openRecords(business.id, {
                  title: name,
                  period,
                  selection: { kind, productKey: key },
                })
              }
            />
          ))}
        </ListGroup>
      )}
    </Section>
  )
}
