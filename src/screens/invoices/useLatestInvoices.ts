import { invoicesQuery } from '@domain/invoices/queries'
import { invoiceCollection, type Invoice } from '@domain/invoices/records'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useCollectionView } from '@/store/hooks/useCollectionView'
import { selectPage } from '@/store/records/selectRecords'

/** The newest cached invoices, newest first. */
export function useLatestInvoices(): Invoice[] {
  const businessId = useBusiness().id
  const view = useCollectionView(businessId, invoiceCollection)
  return selectPage(view, invoicesQuery({ businessId })).records
}
