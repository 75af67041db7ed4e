import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { invoiceCreditNotesQuery } from '@domain/invoices/queries'
import type { Invoice } from '@domain/invoices/records'
import { IconTile } from '@/components/IconTile'
import { ListGroup } from '@/components/ListGroup'
import { ListItem } from '@/components/ListItem'
import { Section } from '@/components/Section'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecordList } from '@/store/hooks/useRecordList'

interface CreditNotesSectionProps {
  invoice: Invoice
}

export function CreditNotesSection({ invoice }: CreditNotesSectionProps): ReactElement {
  const navigation = useAppNavigation()
  const { id: businessId, currency } = useBusiness()
  const { records } = useRecordList(invoiceCreditNotesQuery({ businessId, invoiceId: invoice.id }))
  return (
    <Section title="Credit notes">
      <ListGroup>
        {invoice.credits.map(({ id, amount, date }) => (
          <ListItem
            key={id}
            title={records.find((creditNote) => creditNote.id === id)?.number ?? 'Credit note'}
            subtitle={`${formatMoney(amount, currency)} on ${formatDay(date)}`}
            leading={<IconTile icon="return-down-back-outline" tone="purple" />}
            onPress={() => navigation.navigate('CreditNoteDetail', { id })}
          />
        ))}
      </ListGroup>
    </Section>
  )
}
