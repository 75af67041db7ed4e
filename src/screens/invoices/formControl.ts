import type { Control } from 'react-hook-form'
import type { InvoiceFormOutput, InvoiceFormValues } from '../../../domain/invoices/form'

export interface InvoiceControlProps {
  control: Control<InvoiceFormValues, unknown, InvoiceFormOutput>
}
