import type { ReactElement } from 'react'
import { invoiceCollection } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import { Card } from '@/components/Card'
import { Divider } from '@/components/Divider'
import { IconButton } from '@/components/IconButton'
import { LineItems } from '@/components/LineItems'
import { ListGroup } from '@/components/ListGroup'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { DeliveryBanner } from './DeliveryBanner'
import { getInvoiceTitle } from './invoiceLabels'
import { InvoiceMainActions } from './InvoiceMainActions'
import { InvoiceOtherActions } from './InvoiceOtherActions'
import { InvoiceSummaryCard } from './InvoiceSummaryCard'
import { InvoiceTotalRows } from './InvoiceTotalRows'
import { PrintedDetailsSection } from './PrintedDetailsSection'
import { SharePdfButton } from './SharePdfButton'

export function InvoiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { id } = route.params
  const { currency } = useBusiness()
  const { record: invoice, status } = useRecord(invoiceCollection, id)
  if (!invoice) return <RecordUnavailableScreen title="Invoice" status={status} />

  const actions = (
    <>
      {isOperationAllowed(invoice, 'edit') && (
        <IconButton
          label="Edit invoice"
          icon="create-outline"
          onPress={() => navigation.navigate('InvoiceEditor', { id })}
        />
      )}
      <SharePdfButton invoice={invoice} />
    </>
  )

  return (
    <Screen title={getInvoiceTitle(invoice)} subtitle="Invoice" actions={actions}>
      <ScrollContent>
        <InvoiceSummaryCard invoice={invoice} />
        {invoice.delivery && <DeliveryBanner invoice={invoice} delivery={invoice.delivery} />}
        <InvoiceMainActions invoice={invoice} />
        <Section title="Member">
          <ListGroup>
            <CustomerItem record={invoice} />
          </ListGroup>
        </Section>
        <Section title="Lines">
          <Card>
            <LineItems lines={invoice.lines} currency={currency} />
            <Divider />
            <InvoiceTotalRows totals={invoice} taxLabel={`Tax (${invoice.taxPercent}%)`} />
          </Card>
        </Section>
        <PrintedDetailsSection invoice={invoice} />
        <InvoiceOtherActions invoice={invoice} />
      </ScrollContent>
    </Screen>
  )
}
