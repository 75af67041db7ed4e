import type { Control } from 'react-hook-form'
import type { InvoiceFormOutput, InvoiceFormValues } from './invoiceFormValues'

export interface InvoiceControlProps {
  control: Control<InvoiceFormValues, unknown, InvoiceFormOutput>
}
