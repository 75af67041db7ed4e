import type { AppArea } from '../../navigation/area'

export type InvoicesRoutes = {
  InvoiceDetail: { id: string }
  InvoiceEditor: { id?: string; memberId?: string }
  SellerDetails: undefined
}

export const invoicesArea: AppArea = {}
