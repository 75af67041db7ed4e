import { evaluateQuery, matchesFilters } from '@domain/core/query/evaluateQuery'
import { taskCollection, type Task } from '@domain/tasks/records'
import { useMembership } from '@/store/hooks/useBusiness'
import { useRecordList, type ListState } from '@/store/hooks/useRecordList'
import { useRecordSearch } from '@/store/hooks/useRecordSearch'
import { concatenateLists } from './concatenateLists'
import { listTaskQueries, type TaskFilter } from './taskFilters'

/** The tasks of `filter`, narrowed to the matches of `searchText` once the user has typed any. */
export function useTaskList(
  filter: TaskFilter,
  searchText: string,
  today: string,
): ListState<Task> {
  const { businessId, userId } = useMembership()
  const queries = listTaskQueries(filter, { businessId, userId, today })
  const [firstQuery, secondQuery] = queries
  const firstList = useRecordList(firstQuery)
  const secondList = useRecordList(secondQuery ?? firstQuery, { isEnabled: Boolean(secondQuery) })
  const search = useRecordSearch(taskCollection, searchText, {
    isIncluded: (task) => queries.some((query) => matchesFilters(query, task)),
  })

  if (searchText.trim() !== '') {
    return { ...search, records: queries.flatMap((query) => evaluateQuery(query, search.records)) }
  }
  return secondQuery ? concatenateLists(firstList, secondList) : firstList
}
