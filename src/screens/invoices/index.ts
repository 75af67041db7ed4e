import { getDay } from '@domain/core/values/time'
import type { AppArea } from '@/navigation/area'
import { CreditNoteDetailScreen } from './CreditNoteDetailScreen'
import { CreditNoteEditorScreen } from './CreditNoteEditorScreen'
import { InvoiceDetailScreen } from './InvoiceDetailScreen'
import { InvoiceEditorScreen } from './InvoiceEditorScreen'
import { createInvoiceFilterQuery } from './invoiceFilters'
import { InvoicesScreen } from './InvoicesScreen'
import { PaymentEditorScreen } from './PaymentEditorScreen'
import { RepaymentEditorScreen } from './RepaymentEditorScreen'
import { SellerDetailsScreen } from './SellerDetailsScreen'

export type InvoicesRoutes = {
  InvoiceDetail: { id: string }
  /** `id` edits a draft. The others prefill a new invoice. */
  InvoiceEditor: { id?: string; memberId?: string; duplicateOfId?: string; orderId?: string }
  PaymentEditor: { invoiceId: string; isFinal?: boolean }
  RepaymentEditor: { invoiceId: string }
  CreditNoteDetail: { id: string }
  CreditNoteEditor: { invoiceId: string }
  SellerDetails: undefined
}

export const invoicesArea: AppArea = {
  sections: [
    {
      id: 'invoices',
      label: 'Invoices',
      icon: 'document-text-outline',
      component: InvoicesScreen,
    },
  ],
  screens: { InvoiceDetail: InvoiceDetailScreen, CreditNoteDetail: CreditNoteDetailScreen },
  modals: {
    InvoiceEditor: InvoiceEditorScreen,
    PaymentEditor: PaymentEditorScreen,
    RepaymentEditor: RepaymentEditorScreen,
    CreditNoteEditor: CreditNoteEditorScreen,
    SellerDetails: SellerDetailsScreen,
  },
  listPrefetchQueries: ({ business }, now) =>
    (['all', 'unpaid'] as const).map((filter) =>
      createInvoiceFilterQuery(business.id, filter, getDay(now, business.timeZone)),
    ),
}
