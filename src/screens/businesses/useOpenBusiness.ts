import { useContext } from 'react'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { BusinessContext } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

interface OpenBusiness {
  openBusinessId: string | undefined
  /** Switches to the business, or goes back if it is already open. */
  openBusiness: (businessId: string) => void
}

export function useOpenBusiness(): OpenBusiness {
  const navigation = useAppNavigation()
  const session = useSession()
  const openBusinessId = useContext(BusinessContext)?.business.id
  return {
    openBusinessId,
    openBusiness(businessId) {
      if (businessId === openBusinessId) navigation.goBack()
      else session.selectBusiness(businessId)
    },
  }
}
