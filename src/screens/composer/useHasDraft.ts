import { useStore } from 'zustand'
import { useBusiness } from '@/store/hooks/useBusiness'
import { useSession } from '@/store/hooks/useSession'

export function useHasDraft(draftKey: string): boolean {
  const { drafts } = useSession()
  const businessId = useBusiness().id
  return useStore(drafts.state, () => drafts.find(businessId, draftKey) !== undefined)
}
