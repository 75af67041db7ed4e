import type { ListState } from '@/store/hooks/useRecordList'

/** Pages through `first` to its end, and then through `second`. */
export function concatenateLists<R>(first: ListState<R>, second: ListState<R>): ListState<R> {
  async function refresh(): Promise<void> {
    await Promise.all([first.refresh(), second.refresh()])
  }

  if (first.hasMore || first.status === 'loading') return { ...first, refresh }
  return {
    ...second,
    records: [...first.records, ...second.records],
    status: first.status === 'ready' ? second.status : first.status,
    refresh,
  }
}
