import type { ReactElement } from 'react'
import { formatMoney } from '@domain/core/values/money'
import { formatDay } from '@domain/core/values/timeFormat'
import { sendCreditNote } from '@domain/invoices/mailCommands'
import { getPrintedInvoice } from '@domain/invoices/parties'
import { creditNoteCollection, invoiceCollection, type CreditNote } from '@domain/invoices/records'
import { memberCollection } from '@domain/members/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { RecordUnavailableScreen } from '@/components/RecordUnavailableScreen'
import { Screen } from '@/components/Screen'
import { ScrollContent } from '@/components/ScrollContent'
import { Section } from '@/components/Section'
import { Text } from '@/components/Text'
import type { ScreenProps } from '@/navigation/routes'
import { MissingSmtpBanner } from '@/screens/mail/MissingSmtpBanner'
import { UnsavedRecordScreen } from '@/screens/outbox/UnsavedRecordScreen'
import { UnsentChangeNotices } from '@/screens/outbox/UnsentChangeNotices'
import { useBusiness, useToday } from '@/store/hooks/useBusiness'
import { useRecord } from '@/store/hooks/useRecord'
import { DeliveryBanner } from './DeliveryBanner'
import { getInvoiceTitle } from './invoiceLabels'
import { InvoiceRow } from './InvoiceRow'
import { LinesSection } from './LinesSection'
import { SharePdfButton } from './SharePdfButton'
import { useInvoiceMail, type InvoiceProps } from './useInvoiceMail'

export function CreditNoteDetailScreen({ route }: ScreenProps<'CreditNoteDetail'>): ReactElement {
  const business = useBusiness()
  const creditNote = useRecord(creditNoteCollection, route.params.id)
  const invoice = useRecord(invoiceCollection, creditNote.record?.invoiceId)
  const { record: member } = useRecord(memberCollection, invoice.record?.memberId)
  if (creditNote.status !== 'ready')
    return (
      <UnsavedRecordScreen
        title="Credit note"
        recordId={route.params.id}
        status={creditNote.status}
      />
    )
  if (invoice.status !== 'ready')
    return <RecordUnavailableScreen title="Credit note" status={invoice.status} />
  return (
    <CreditNoteDetail
      creditNote={creditNote.record}
      invoice={getPrintedInvoice(invoice.record, business)}
      member={member}
    />
  )
}

interface CreditNoteDetailProps extends InvoiceProps {
  creditNote: CreditNote
}

function CreditNoteDetail({ creditNote, invoice, member }: CreditNoteDetailProps): ReactElement {
  const today = useToday()
  const { recipient, canSendMail, payload, confirmAndSend } = useInvoiceMail({ invoice, member })
  const { id: creditNoteId, issueDate, lines, taxGroups, reason } = creditNote
  const total = formatMoney(creditNote.total, useBusiness().currency)

  function confirmSend(): Promise<boolean> {
    const question = {
      title: 'Send this credit note?',
      message: `${recipient} gets the PDF for ${total}.`,
    }
    return confirmAndSend(sendCreditNote, { ...payload, creditNoteId }, question)
  }

  return (
    <Screen
      title={getInvoiceTitle(creditNote)}
      subtitle="Credit note"
      actions={<SharePdfButton invoice={invoice} creditNoteId={creditNoteId} />}
    >
      <ScrollContent>
        <UnsentChangeNotices recordId={invoice.id} />
        <Card>
          <Text color="secondary">Credited on {formatDay(issueDate)}</Text>
          <Text variant="display" numberOfLines={1} adjustsFontSizeToFit>
            {total}
          </Text>
          {reason !== '' && <Text selectable>{reason}</Text>}
        </Card>
        {invoice.delivery?.creditNoteId === creditNoteId && (
          <DeliveryBanner invoice={invoice} member={member} />
        )}
        <MissingSmtpBanner />
        <Button
          label="Send credit note"
          icon="paper-plane"
          isDisabled={!canSendMail}
          onPress={confirmSend}
        />
        <LinesSection lines={lines} taxGroups={taxGroups} />
        <Section title="Corrects">
          <InvoiceRow invoice={invoice} today={today} />
        </Section>
      </ScrollContent>
    </Screen>
  )
}
