import type { ReactElement } from 'react'
import { listNoteTexts, listPartyTexts, type PrintedInvoice } from '@domain/invoices/parties'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Section } from '@/components/Section'
import { Stack } from '@/components/Stack'
import { Text } from '@/components/Text'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePermission } from '@/store/hooks/useBusiness'

interface PrintedDetailsSectionProps {
  invoice: PrintedInvoice
}

/** The texts of the PDF, which for a sent invoice can differ from the current ones. */
export function PrintedDetailsSection({ invoice }: PrintedDetailsSectionProps): ReactElement {
  const navigation = useAppNavigation()
  const canEditSeller = usePermission('manageBusiness') && invoice.status === 'draft'
  const details = [...listPartyTexts(invoice), ...listNoteTexts(invoice)]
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
