import { useStore } from 'zustand'
import { useRequiredContext } from '@/store/useRequiredContext'
import { NeedsMeContext } from './NeedsMeProvider'
import type { QueueStore } from './QueueStore'

export function useQueueStore(): QueueStore {
  return useRequiredContext(NeedsMeContext)
}

export function useAttentionCount(): number {
  return useStore(useQueueStore().state, (state) => state.dueCount)
}
