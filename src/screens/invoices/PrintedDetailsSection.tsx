import type { ReactElement } from 'react'
import { listCustomerLines, listSellerLines, getInvoiceSeller } from '@domain/invoices/parties'
import type { Invoice } from '@domain/invoices/records'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness, usePermission } from '@/store/hooks/useBusiness'

interface PrintedDetailsSectionProps {
  invoice: Invoice
}

/** The texts of the PDF, which for a sent invoice can differ from the current ones. */
export function PrintedDetailsSection({ invoice }: PrintedDetailsSectionProps): ReactElement {
  const navigation = useAppNavigation()
  const canEditSeller = usePermission('manageBusiness') && invoice.status === 'draft'
  const seller = getInvoiceSeller(invoice, useBusiness())
  const details = [
    { label: 'Bill to', text: [invoice.customerName, ...listCustomerLines(invoice)].join('\n') },
    { label: 'From', text: [seller.legalName, ...listSellerLines(seller)].join('\n') },
    { label: 'Payment instructions', text: seller.paymentInstructions },
    { label: 'Notes', text: invoice.notes },
  ].filter(({ text }) => text !== '')
  return (
    <Section title="On the PDF">
      <Card>
        <Stack>
          {details.map(({ label, text }) => (
            <Stack key={label} gap="none">
              <Text variant="caption" color="secondary">
                {label}
              </Text>
              <Text selectable>{text}</Text>
            </Stack>
          ))}
          {canEditSeller && (
            <Button
              variant="secondary"
              label="Edit your details"
              onPress={() => navigation.navigate('SellerDetails')}
            />
          )}
        </Stack>
      </Card>
    </Section>
  )
}
