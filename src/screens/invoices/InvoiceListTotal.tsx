import type { ReactElement } from 'react'
import type { InvoiceFilter } from '../../../domain/invoices/filters'
import type { Query } from '../../../domain/query/query'
import { formatMoney } from '../../../domain/values/money'
import { formatCount } from '../../../domain/values/text'
import { Card } from '../../components/Card'
import { DetailRow } from '../../components/DetailRow'
import { useAggregate } from '../../store/hooks/useAggregate'
import { useBusiness } from '../../store/hooks/useBusiness'

interface InvoiceListTotalProps {
  filter: InvoiceFilter
  query: Query
}

/** The server's count and sum of the whole list, however much of it is loaded. */
export function InvoiceListTotal({ filter, query }: InvoiceListTotalProps): ReactElement {
  const { currency } = useBusiness()
  const { aggregate } = useAggregate(`${filter}Invoices`, query)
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
