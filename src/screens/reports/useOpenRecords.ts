import { CommonActions } from '@react-navigation/native'
import { createSectionParams } from '@/navigation/links'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'
import type { RecordSelection, ReportRecordsParams } from './recordSelection'

export interface RecordsLink extends Omit<ReportRecordsParams, 'selection'> {
  selection: RecordSelection | 'orderList'
}

/** Returns a function that opens the records behind a figure, after switching to their business. */
export function useOpenRecords(): (businessId: string, link: RecordsLink) => void {
  const navigation = useAppNavigation()
  const session = useSession()
  const openBusinessId = useBusiness().id
  return (businessId, link) => {
    const { firstDay, lastDay } = link.period
    const isOrderList = link.selection === 'orderList'
    const route = isOrderList
      ? { name: 'Tabs', params: createSectionParams('orders', `${firstDay}/${lastDay}`) }
      : { name: 'ReportRecords', params: link }
    if (businessId === openBusinessId) {
      navigation.dispatch(CommonActions.navigate(route.name, route.params))
    } else {
      const reportsRoute = { name: 'Tabs', params: createSectionParams('reports') }
      session.selectBusiness(businessId, isOrderList ? [route] : [reportsRoute, route])
    }
  }
}
