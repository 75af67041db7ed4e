import { useStore } from 'zustand'
import { useBusiness } from './useBusiness'
import { useSession } from './useSession'

export function useHasDraft(draftKey: string): boolean {
  const { drafts } = useSession()
  const businessId = useBusiness().id
  return useStore(drafts.state, () => drafts.find(businessId, draftKey) !== undefined)
}
