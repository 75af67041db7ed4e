import type { ReactElement } from 'react'
import { getPrintedInvoice } from '@domain/invoices/parties'
import { invoiceCollection } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import { calculateTaxGroups } from '@domain/invoices/totals'
import { memberCollection } from '@domain/members/records'
import { IconButton } from '@/components/IconButton'
import { ListGroup } from '@/components/ListGroup'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import type { ScreenProps } from '@/navigation/routes'
import { CustomerItem } from '@/screens/members/CustomerItem'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { CreditNotesSection } from './CreditNotesSection'
import { DeliveryBanner } from './DeliveryBanner'
import { getInvoiceTitle } from './invoiceLabels'
import { InvoiceMainActions } from './InvoiceMainActions'
import { InvoiceOrderSection } from './InvoiceOrderSection'
import { InvoiceOtherActions } from './InvoiceOtherActions'
import { InvoiceSummaryCard } from './InvoiceSummaryCard'
import { LinesSection } from './LinesSection'
import { PaymentsSection } from './PaymentsSection'
import { PrintedDetailsSection } from './PrintedDetailsSection'
import { SharePdfButton } from './SharePdfButton'

export function InvoiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceDetail'>): ReactElement {
  const { id } = route.params
  const business = useBusiness()
  const { record, status } = useRecord(invoiceCollection, id)
  const { record: member } = useRecord(memberCollection, record?.memberId)
  if (!record) return <UnsavedRecordScreen title="Invoice" recordId={id} status={status} />

  const invoice = getPrintedInvoice(record, business, member)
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
        <UnsentChangeNotices recordId={id} />
        <InvoiceSummaryCard invoice={invoice} />
        <DeliveryBanner invoice={invoice} member={member} />
        <InvoiceMainActions invoice={invoice} member={member} />
        <Section title="Member">
          <ListGroup>
            <CustomerItem record={invoice} />
          </ListGroup>
        </Section>
        <InvoiceOrderSection invoice={invoice} />
        <LinesSection
          lines={invoice.lines}
          taxGroups={calculateTaxGroups(invoice.lines, invoice.taxPercent)}
        />
        {invoice.payments.length > 0 && <PaymentsSection invoice={invoice} />}
        {invoice.credits.length > 0 && <CreditNotesSection invoice={invoice} />}
        <PrintedDetailsSection invoice={invoice} />
        <InvoiceOtherActions invoice={invoice} member={member} />
      </ScrollContent>
    </Screen>
  )
}
