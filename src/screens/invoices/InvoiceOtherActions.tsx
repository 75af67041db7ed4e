import type { ReactElement } from 'react'
import type { Invoice } from '@domain/invoices/records'
import { isOperationAllowed } from '@domain/invoices/status'
import { deleteInvoice, voidInvoice } from '@domain/invoices/statusCommands'
import { Button } from '@/components/Button'
import { Stack } from '@/components/Stack'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { usePermission } from '@/store/hooks/useBusiness'
import { CONFIRMATIONS } from './confirmations'
import { useConfirmedCommand } from './useConfirmedCommand'

interface InvoiceOtherActionsProps {
  invoice: Invoice
}

export function InvoiceOtherActions({ invoice }: InvoiceOtherActionsProps): ReactElement {
  const navigation = useAppNavigation()
  const confirmAndQueue = useConfirmedCommand(invoice)
  const canDelete = usePermission('deleteInvoices') && isOperationAllowed(invoice, 'delete')

  async function confirmDelete(): Promise<void> {
    if (await confirmAndQueue(deleteInvoice, CONFIRMATIONS.delete)) navigation.goBack()
  }

  return (
    <Stack gap="sm">
      <Button
        variant="secondary"
        label="Duplicate"
        icon="copy-outline"
        onPress={() => navigation.navigate('InvoiceEditor', { duplicateOfId: invoice.id })}
      />
      {isOperationAllowed(invoice, 'void') && (
        <Button
          variant="destructive"
          label="Void invoice"
          onPress={() => confirmAndQueue(voidInvoice, CONFIRMATIONS.void)}
        />
      )}
      {canDelete && <Button variant="destructive" label="Delete invoice" onPress={confirmDelete} />}
    </Stack>
  )
}
