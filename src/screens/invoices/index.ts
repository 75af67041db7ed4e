import { getDay } from '@domain/core/values/time'
import type { AppArea } from '@/navigation/area'
import { InvoiceDetailScreen } from './InvoiceDetailScreen'
import { InvoiceEditorScreen } from './InvoiceEditorScreen'
import { createInvoiceFilterQuery } from './invoiceFilters'
import { InvoicesScreen } from './InvoicesScreen'
import { SellerDetailsScreen } from './SellerDetailsScreen'

export type InvoicesRoutes = {
  InvoiceDetail: { id: string }
  /** `id` edits a draft. `duplicateOfId` and `memberId` prefill a new invoice. */
  InvoiceEditor: { id?: string; memberId?: string; duplicateOfId?: string }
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
  screens: { InvoiceDetail: InvoiceDetailScreen },
  modals: { InvoiceEditor: InvoiceEditorScreen, SellerDetails: SellerDetailsScreen },
  listPrefetchQueries: ({ business }, now) =>
    (['all', 'unpaid'] as const).map((filter) =>
      createInvoiceFilterQuery(business.id, filter, getDay(now, business.timeZone)),
    ),
}
