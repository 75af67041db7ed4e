import type { ReactElement } from 'react'
import { Text } from '@/components/Text'
import { ComparisonChart } from './ComparisonChart'
import { MetricCards } from './MetricCards'
import { SALES_METRICS } from './metrics'
import { ProductRanking } from './ProductRanking'
import type { BusinessReport } from './useReports'

export function SalesReport(props: BusinessReport): ReactElement {
  return (
    <>
      <MetricCards {...props} metrics={SALES_METRICS} />
      <ComparisonChart {...props} key={props.report.current.points.length} />
      <ProductRanking {...props} kind="soldProduct" />
      <ProductRanking {...props} kind="refundedProduct" />
      <Text variant="caption" color="secondary">
        Revenue is the money received less refunds. A refund counts on the day of its order. The
        average leaves out orders without revenue. Products are counted by whole months.
      </Text>
    </>
  )
}
