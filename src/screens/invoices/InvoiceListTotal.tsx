import type { ReactElement } from 'react'
import type { Query } from '@domain/core/query/query'
import { formatMoney } from '@domain/core/values/money'
import { formatCount } from '@domain/core/values/text'
import { Card } from '@/components/Card'
import { DetailRow } from '@/components/DetailRow'
import { useAggregate } from '@/store/hooks/useAggregate'
import { useBusiness } from '@/store/hooks/useBusiness'
import type { InvoiceFilter } from './invoiceFilters'

interface InvoiceListTotalProps {
  filter: InvoiceFilter
  query: Query
}

/** The server's count and sum of the whole list, however much of it is loaded. */
export function InvoiceListTotal({ filter, query }: InvoiceListTotalProps): ReactElement {
  const { currency } = useBusiness()
  const { aggregate } = useAggregate(query)
  return (
    <Card edge={filter === 'overdue' ? 'red' : 'purple'}>
      <DetailRow
        label={aggregate ? formatCount(aggregate.count, 'invoice') : 'Total'}
        value={aggregate ? formatMoney(aggregate.sum, currency) : '–'}
        isEmphasized
      />
    </Card>
  )
}
